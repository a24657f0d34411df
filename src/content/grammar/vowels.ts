import {
  EASTERN_VOWELS,
  type VowelSign,
  WESTERN_VOWELS,
} from "@/content/alphabet";
import {
  EXAMPLE_HEADINGS,
  HEADINGS,
  PLURAL_HEADINGS,
} from "@/content/paradigms/headings";
import {
  addHardSoftDots,
  getSyllable,
  listTwoSoundLetters,
} from "@/content/paradigms/vowels";
import {
  getNoun,
  getPlural,
  listNounExamples,
  listPluralExamples,
} from "@/content/paradigms/words";
import { prose, removeMarks } from "@/lib/course/course-text";
import type { CardDefinition, TableContent } from "@/lib/course/definitions";
import { QUSHSHAYA, RUKKAKHA } from "@/lib/syriac/characters";

function createVowelTable(vowels: VowelSign[]): TableContent {
  return {
    headings: [
      HEADINGS.name,
      HEADINGS.sound,
      { en: "On beth", ar: "مع «بيث»" },
    ],
    rows: vowels.map((vowel) => [vowel.name, vowel.sound, getSyllable(vowel)]),
  };
}

export const VOWEL_CARDS: CardDefinition[] = [
  {
    id: "western",
    title: { en: "The five western vowels", ar: "الحركات الغربية الخمس" },
    build: () => ({
      body: {
        en: "A vowel is written as a small sign on a consonant, and is pronounced after it. The five western signs began as Greek letters. They may stand above or below the line; this course writes them above.\n\nWestern readers pronounce zqapha, *ā*, as *o*. In some words, rbasa or hbasa stands for an older *ē*, and ʿsasa for an older *o*. The transliteration shows the older vowel.",
        ar: "الحركة علامة صغيرة على الحرف تُلفظ بعده، كما في العربية. والحركات الغربية خمس أصلها حروف يونانية. تُكتب فوق الحرف أو تحته بلا فرق، ونحن نكتبها فوقه.\n\nيلفظ الغربيون الزقاف *ā* ضمةً مفخّمة *o*. وأصل الرباص أو الحباص في بعض الكلمات *ē*، وأصل العصاص في بعضها *o*، والنقل اللاتيني يبيّن ذلك.",
      },
      table: createVowelTable(WESTERN_VOWELS),
    }),
  },
  {
    id: "vowel-letters",
    title: { en: "Letters that spell vowels", ar: "حروف المد" },
    build: () => ({
      body: {
        en: "Three consonants also help to spell vowels, and then add no sound of their own. Yudh follows *i* or *ē*, waw follows *u* or *o*, and alaph follows *ā* or *ē*, mostly at the end of a word.\n\nMost books leave the vowel signs out, but these letters stay.",
        ar: "ثلاثة حروف تأتي للمد فلا يكون لها لفظ مستقل: «يوذ» بعد الحباص أو الرباص، و«واو» بعد العصاص، و«أولف» وأكثر ما يأتي في آخر الكلمة بعد الزقاف أو الرباص.\n\nتبقى هذه الحروف حين تُحذف الحركات، كما هي الحال في أكثر الكتب.",
      },
      table: {
        headings: EXAMPLE_HEADINGS,
        rows: [
          ...listNounExamples(["voice", "judgment", "mountain"]),
          [
            { en: "the same, without signs", ar: "الكلمة نفسها بلا حركات" },
            removeMarks(getNoun("mountain")),
          ],
        ],
      },
    }),
  },
  {
    id: "syllables",
    title: { en: "Reading a word", ar: "قراءة الكلمة" },
    build: () => ({
      body: {
        en: "Read each consonant, then its vowel. A consonant with no sign has no vowel, and a word may begin with two consonants.\n\nAfter *a*, yudh and waw keep their sound: *ay* as in “my”, and *aw* as in “now”.",
        ar: "اقرأ الحرف ثم حركته. ليس للسكون علامة، فالحرف الخالي من الحركة ساكن. ويجوز الابتداء بالساكن، بخلاف العربية.\n\nبعد الفتاح يُلفظ «يوذ» و«واو» حرفَي لين، كما في «بَيْت» و«يَوْم».",
      },
      table: {
        headings: EXAMPLE_HEADINGS,
        rows: listNounExamples(["king", "book", "house", "day"]),
      },
    }),
  },
  {
    id: "eastern",
    title: { en: "The eastern vowels", ar: "الحركات الشرقية" },
    build: () => ({
      body: {
        en: "The eastern tradition writes vowels with dots, and you will meet them in dictionaries. It has seven, because it tells *ē* from *e* and *o* from *u*.\n\nThe dot for *i* goes under the yudh. On waw, a dot above is *o* and a dot below is *u*. Note that rbasa names *u* here, but *e* in the west.",
        ar: "يكتب الشرقيون الحركات نقاطًا، وستصادفها في المعاجم. وهي عندهم سبع، لأنهم يميّزون *ē* من *e* ويميّزون *o* من *u*.\n\nتوضع نقطة *i* تحت «يوذ». والنقطة فوق «واو» تُقرأ *o*، وتحته تُقرأ *u*. ولاحظ أن الرباص عندهم *u*، وعند الغربيين *e*.",
      },
      table: createVowelTable(EASTERN_VOWELS),
    }),
  },
  {
    id: "seyame",
    title: { en: "Seyame, the plural dots", ar: "السيامي: نقطتا الجمع" },
    build: () => ({
      body: {
        en: prose`Two dots above a word, called seyame, mark it as plural. They are not pronounced. Without vowels they may be the only difference, since ${getNoun("king")} and ${getPlural("king")} have the same letters.\n\nSeyame can stand on any letter. On rish, they replace its own dot.`,
        ar: prose`السيامي نقطتان فوق الكلمة تدلّان على الجمع ولا تُلفظان. وقد تكونان الفارق الوحيد في النص غير المشكول، فحروف ${getNoun("king")} هي نفسها حروف ${getPlural("king")}.\n\nتوضعان على أي حرف، وإذا وقعتا على «ريش» حلّتا محل نقطته.`,
      },
      table: {
        headings: PLURAL_HEADINGS,
        rows: listPluralExamples(["king", "book", "man"]),
      },
    }),
  },
  {
    id: "hard-soft",
    title: { en: "Hard and soft letters", ar: "التقشية والتركيخ" },
    build: () => ({
      body: {
        en: `Six letters have two sounds. A small dot above, qushshaya, marks the hard one: ܒ${QUSHSHAYA}. A small dot below, rukkakha, marks the soft one: ܒ${RUKKAKHA}.\n\nSay *dh* as in “this”, *th* as in “thin” and *kh* as in Scottish “loch”. The sound *gh* is a voiced *kh*.`,
        ar: `لستة حروف، تجمعها عبارة «بجد كفت»، لفظان: قاسٍ وليّن. تدل على القاسي نقطة صغيرة فوق الحرف هي التقشية: ܒ${QUSHSHAYA}. وتدل على الليّن نقطة تحته هي التركيخ: ܒ${RUKKAKHA}.\n\nالمقصود بالڤاء صوت *v*، وبالپاء صوت *p*.`,
      },
      table: {
        headings: [
          HEADINGS.letter,
          { en: "Hard", ar: "مقشّى" },
          { en: "Soft", ar: "مركَّخ" },
        ],
        rows: listTwoSoundLetters().map(({ character, hard, soft }) => [
          character,
          hard,
          soft,
        ]),
      },
    }),
  },
  {
    id: "softening",
    title: { en: "When a letter is soft", ar: "متى يُركَّخ الحرف" },
    build: () => ({
      body: {
        en: "The six letters are soft after a vowel, unless they are doubled, and after a first letter with no vowel, like the taw of *ktābā*. They are usually hard at the start of a word, and after a syllable that ends in a consonant.\n\nMost books leave these dots out, and so does the rest of this course. The transliteration does not show the difference.",
        ar: "تُركَّخ الحروف الستة بعد الحركة ما لم تكن مشدّدة في الأصل، وبعد ساكن تبدأ به الكلمة، كالتاء في *ktābā*. وتُقشّى عادةً في أول الكلمة، وبعد مقطع ينتهي بساكن.\n\nتُغفل أكثر الكتب هاتين النقطتين، وكذلك نفعل في بقية الدروس. ولا يُظهر النقل اللاتيني هذا الفرق.",
      },
      table: {
        headings: [HEADINGS.sound, HEADINGS.example],
        rows: [
          [
            { en: "“father”: soft beth", ar: "«أب»: بيث مركَّخ" },
            addHardSoftDots(getNoun("father"), [RUKKAKHA]),
          ],
          [
            { en: "“king”: hard kaph", ar: "«ملك»: كوف مقشّى" },
            addHardSoftDots(getNoun("king"), [QUSHSHAYA]),
          ],
          [
            { en: "“soul”: soft pe", ar: "«نفس»: حرف «في» مركَّخ" },
            addHardSoftDots(getNoun("soul"), [RUKKAKHA]),
          ],
          [
            {
              en: "“man”: hard gamal, soft beth",
              ar: "«رجل»: جومل مقشّى وبيث مركَّخ",
            },
            addHardSoftDots(getNoun("man"), [QUSHSHAYA, RUKKAKHA]),
          ],
        ],
      },
    }),
  },
  {
    id: "silent-letters",
    title: { en: "Silent letters", ar: "حروف تُكتب ولا تُلفظ" },
    build: () => ({
      body: {
        en: "Spelling keeps some letters that speech has lost. A short line, the linea occultans or “hiding line”, marks such a letter.\n\nA final yudh or waw is also silent when the letter before it has no vowel. It needs no line.",
        ar: "يحتفظ الإملاء بحروف سقطت من اللفظ، ويدل عليها خط قصير يسمّى المبطِّل.\n\nوكذلك لا يُلفظ «يوذ» ولا «واو» في آخر الكلمة بعد حرف ساكن، ولا يحتاجان إلى الخط.",
      },
      table: {
        headings: EXAMPLE_HEADINGS,
        rows: [
          ...listNounExamples(["city", "year", "woman"]),
          [{ en: "my house", ar: "بيتي" }, getNoun("house", { suffix: "1cs" })],
        ],
      },
    }),
  },
  {
    id: "feminine-dot",
    title: { en: "The dot for “her”", ar: "نقطة ضمير الغائبة" },
    build: () => ({
      body: {
        en: "The endings for “his” and “her” are both spelled with the letter he. A dot above it marks “her”, so the two can be told apart without vowels.",
        ar: "يُكتب ضمير الغائب وضمير الغائبة المتصلان كلاهما بحرف «هي». وتوضع فوقه نقطة للغائبة، فيُفرَّق بينهما ولو غابت الحركات.",
      },
      table: {
        headings: EXAMPLE_HEADINGS,
        rows: [
          [
            { en: "his house", ar: "بيته" },
            getNoun("house", { suffix: "3ms" }),
          ],
          [
            { en: "her house", ar: "بيتها" },
            getNoun("house", { suffix: "3fs" }),
          ],
          [{ en: "his name", ar: "اسمه" }, getNoun("name", { suffix: "3ms" })],
          [{ en: "her name", ar: "اسمها" }, getNoun("name", { suffix: "3fs" })],
        ],
      },
    }),
  },
];
