import { EXAMPLE_HEADINGS, HEADINGS } from "@/content/paradigms/headings";
import {
  COUNTED_NOUNS,
  getCountedPhrase,
  getNumeral,
  listLargerNumberRows,
  listLetterValueRows,
  listOrdinalRows,
  listTenRows,
} from "@/content/paradigms/numbers";
import { getNoun } from "@/content/paradigms/words";
import { joinWords, prose } from "@/lib/course/course-text";
import type { CardDefinition, TableContent } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";

function createCardinalTable(values: number[]): TableContent {
  return {
    headings: [HEADINGS.number, HEADINGS.masculine, HEADINGS.feminine],
    rows: values.map((value) => [
      String(value),
      getNumeral(value, "masculine"),
      getNumeral(value, "feminine"),
    ]),
  };
}

export const NUMBER_CARDS: CardDefinition[] = [
  {
    id: "one-two",
    title: { en: "One and two", ar: "الواحد والاثنان" },
    build: () => {
      const oneMan = joinWords(getNoun("man"), getNumeral(1, "masculine"));
      return {
        body: {
          en: prose`Each number up to nineteen has one form for masculine nouns and another for feminine nouns.\n\n“One” often follows its noun, and can mean “a certain”: ${oneMan} “a certain man”.`,
          ar: prose`يوافق الواحد والاثنان المعدود في التذكير والتأنيث. ويُعبَّر عن المثنى بالعدد «اثنان» مع الجمع.\n\nوكثيرًا ما يأتي «واحد» بعد الاسم فيفيد التنكير: ${oneMan} «رجلٌ ما».`,
        },
        table: createCardinalTable([1, 2]),
      };
    },
  },
  {
    id: "three-to-ten",
    title: { en: "Three to ten", ar: "من الثلاثة إلى العشرة" },
    build: () => ({
      body: {
        en: "These numbers seem to have their genders the wrong way around. The form in *-ā*, which looks like a feminine absolute, goes with masculine nouns. The other form goes with feminine nouns.",
        ar: "تخالف هذه الأعداد المعدود، كما في «ثلاثة رجال» و«ثلاث نساء». فالصيغة المنتهية بعلامة التأنيث *-ā* للمعدود المذكر، والأخرى للمعدود المؤنث.",
      },
      table: createCardinalTable([3, 4, 5, 6, 7, 8, 9, 10]),
    }),
  },
  {
    id: "counting",
    title: { en: "Counting things", ar: "العدد والمعدود" },
    build: () => ({
      body: {
        en: "The number usually comes first. The noun is plural, and often in the absolute state.\n\nChoose the number by the noun’s real gender. “Years” and “words” have masculine-looking plurals, but are feminine.",
        ar: "يتقدّم العدد عادةً، ويأتي المعدود جمعًا، وكثيرًا ما يكون في حالة الجزم.\n\nوالعبرة بجنس المفرد، فكلمتا «سنة» و«كلمة» مؤنثتان وإن جُمعتا جمع المذكر.",
      },
      table: {
        headings: EXAMPLE_HEADINGS,
        rows: COUNTED_NOUNS.map((counted) => [
          counted.meaning,
          getCountedPhrase(counted),
        ]),
      },
    }),
  },
  {
    id: "teens",
    title: { en: "The teens", ar: "الأعداد المركّبة" },
    build: () => ({
      body: {
        en: "From eleven to nineteen, the unit and “ten” are joined in one word. It ends in *-ʿsar* with masculine nouns and in *-ʿesrē* with feminine nouns. The feminine is often written with seyame.\n\nSpellings vary from text to text, so recognize them by these endings.",
        ar: "من أحد عشر إلى تسعة عشر تُركَّب الآحاد مع العشرة في كلمة واحدة، نهايتها *-ʿsar* مع المذكر و*-ʿesrē* مع المؤنث، وكثيرًا ما تُكتب صيغة المؤنث بالسيامي.\n\nويختلف رسمها من نص إلى آخر، فتعرَّف إليها بهاتين النهايتين.",
      },
      table: createCardinalTable([11, 12, 13, 14]),
    }),
  },
  {
    id: "tens",
    title: { en: "The tens", ar: "ألفاظ العقود" },
    build: () => ({
      body: {
        en: "Add the plural ending *-in* to a unit, and “three” becomes “thirty”. Twenty is the plural of ten. The tens are the same for both genders.",
        ar: "تُصاغ العقود من الآحاد بزيادة ياء ونون، والعشرون من العشرة، كما في العربية. وهي بلفظ واحد للمذكر والمؤنث.",
      },
      table: buildParadigmTable(listTenRows()),
    }),
  },
  {
    id: "larger",
    title: { en: "Larger numbers", ar: "المئات والأعداد المعطوفة" },
    build: () => ({
      body: {
        en: "Two hundred has a word of its own. From three hundred on, the feminine unit is joined to “hundred”.\n\nIn a compound number the largest part comes first, and waw “and” joins the parts.",
        ar: "للمئتين لفظ خاص. ومن الثلاثمئة فصاعدًا تُركَّب المئة مع صيغة الآحاد التي للمعدود المؤنث.\n\nوفي العدد المعطوف يتقدّم الأكبر، فيقال «عشرون وخمسة».",
      },
      table: buildParadigmTable(listLargerNumberRows(), [
        HEADINGS.number,
        HEADINGS.form,
      ]),
    }),
  },
  {
    id: "ordinals",
    title: { en: "First, second, third", ar: "الأعداد الترتيبية" },
    build: () => ({
      body: {
        en: "Ordinals are adjectives: they follow their noun and agree with it. From “third” to “tenth” they share one pattern, with *i* in the middle and the ending *-āyā*.",
        ar: "الأعداد الترتيبية صفات تتبع الموصوف وتطابقه. ومن الثالث إلى العاشر تأتي على وزن واحد، في وسطه حباص وفي آخره النهاية *-āyā*.",
      },
      table: buildParadigmTable(listOrdinalRows()),
    }),
  },
  {
    id: "letters",
    title: { en: "Letters as numerals", ar: "حساب الجُمَّل" },
    build: () => ({
      body: {
        en: "Chapters, pages and dates are numbered with letters. Alaph to teth are 1 to 9, yudh to sadhe are 10 to 90, and qoph to taw are 100 to 400.\n\nAdd the letters up: yudh followed by beth is 12.",
        ar: "تُرقَّم الفصول والصفحات والتواريخ بالحروف، وقيمها هي قيم حساب الجُمَّل: من «أولف» إلى «طيث» للآحاد، ومن «يوذ» إلى «صودي» للعشرات، ومن «قوف» إلى «تاو» للمئات حتى 400.\n\nوتُجمع قيم الحروف، فحرف «يوذ» وبعده «بيث» يساويان 12.",
      },
      table: buildParadigmTable(
        listLetterValueRows([
          "alaph",
          "beth",
          "teth",
          "yudh",
          "kaph",
          "sadhe",
          "qoph",
          "taw",
        ]),
        [HEADINGS.number, HEADINGS.letter]
      ),
    }),
  },
];
