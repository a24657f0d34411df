import { LETTERS, type Letter } from "@/content/alphabet";
import {
  getFinalShape,
  getLetters,
  getMedialShape,
  NON_JOINING_LETTER_IDS,
} from "@/content/paradigms/alphabet";
import { EXAMPLE_HEADINGS, HEADINGS } from "@/content/paradigms/headings";
import { getNoun, listNounExamples } from "@/content/paradigms/words";
import { joinTexts, prose, removeMarks } from "@/lib/course/course-text";
import type { CardDefinition, TableContent } from "@/lib/course/definitions";
import type { LocalizedText } from "@/lib/locale";

const LOOK_ALIKE_PAIRS = [
  ["dalath", "rish"],
  ["beth", "kaph"],
  ["lamadh", "e"],
  ["yudh", "nun"],
  ["waw", "qoph"],
];

function createSoundTable(letters: Letter[]): TableContent {
  return {
    headings: [HEADINGS.name, HEADINGS.sound, HEADINGS.letter],
    rows: letters.map(({ name, sound, character }) => [name, sound, character]),
  };
}

function createShapeTable(
  letterIds: string[],
  heading: LocalizedText,
  getShape: (letter: Letter) => string
): TableContent {
  return {
    headings: [HEADINGS.name, { en: "Alone", ar: "منفردًا" }, heading],
    rows: getLetters(letterIds).map((letter) => [
      letter.name,
      letter.character,
      getShape(letter),
    ]),
  };
}

export const ALPHABET_CARDS: CardDefinition[] = [
  {
    id: "alaph-to-zayn",
    title: { en: "The first seven letters", ar: "الحروف السبعة الأولى" },
    build: () => ({
      body: {
        en: "Syriac is written from right to left with 22 letters. All of them are consonants, and there are no capitals.\n\nEach name begins with the letter’s own sound. Alaph, written *ʾ*, is the catch in “uh-oh”, and is often silent.",
        ar: "تُكتب السريانية من اليمين إلى اليسار باثنين وعشرين حرفًا كلها صوامت، وترتيبها هو ترتيب «أبجد هوّز حطّي كلمن سعفص قرشت».\n\nهذه حروف «أبجد هوّز»، ويبدأ اسم كل حرف بصوته. يُلفظ «جومل» كالجيم المصرية، ويُلفظ «أولف» همزةً أو يسقط من اللفظ.",
      },
      table: createSoundTable(LETTERS.slice(0, 7)),
    }),
  },
  {
    id: "heth-to-nun",
    title: { en: "From heth to nun", ar: "حروف «حطّي كلمن»" },
    build: () => ({
      body: {
        en: "Two of these sounds are new to English speakers. Heth, *ḥ*, is a rough *h* from deep in the throat. Teth, *ṭ*, is a *t* said with the tongue drawn back.\n\nThe dot below tells them from plain *h* and *t*, which are different letters.",
        ar: "تُلفظ هذه الحروف السبعة كنظائرها العربية: الحاء والطاء والياء والكاف واللام والميم والنون.\n\nفي النقل إلى الحروف اللاتينية توضع نقطة تحت رمز الحاء *ḥ* ورمز الطاء *ṭ* تمييزًا لهما من الهاء والتاء.",
      },
      table: createSoundTable(LETTERS.slice(7, 14)),
    }),
  },
  {
    id: "semkath-to-taw",
    title: { en: "From semkath to taw", ar: "حروف «سعفص قرشت»" },
    build: () => ({
      body: {
        en: "The letter ʿe, written *ʿ*, is a voiced squeeze of the throat. Sadhe, *ṣ*, is an *s* said with the tongue drawn back. Qoph, *q*, is a *k* made far back in the mouth. Shin, *š*, is the *sh* of “ship”.",
        ar: "تقابل هذه الحروف السين والعين والفاء والصاد والقاف والراء والشين والتاء. ولحرف «في» لفظان: باء مهموسة *p* وفاء.\n\nليس في السريانية حروف مستقلة تقابل «ثخذ ضظغ».",
      },
      table: createSoundTable(LETTERS.slice(14)),
    }),
  },
  {
    id: "scripts",
    title: { en: "Estrangela and Serto", ar: "الإسطرنجيلي والسرطو" },
    build: () => ({
      body: {
        en: "Estrangela is the oldest script, and the usual one in scholarly editions. Serto is the flowing script of the western tradition. The letters and the spelling are the same in both; only the shapes differ.\n\nThese letters differ most. The button at the top switches the whole app between them.",
        ar: "الإسطرنجيلي أقدم الخطوط السريانية، وهو الشائع في الطبعات العلمية. والسرطو هو الخط الليّن المستعمل في التقليد الغربي. ويتفق الخطان في الحروف والإملاء، ولا يختلفان إلا في الرسم.\n\nهذه أكثر الحروف اختلافًا. والزر الذي في الأعلى يبدّل الخط في التطبيق كله.",
      },
      table: {
        headings: [
          HEADINGS.name,
          { en: "Estrangela", ar: "الإسطرنجيلي" },
          { en: "Serto", ar: "السرطو" },
        ],
        rows: getLetters([
          "alaph",
          "dalath",
          "he",
          "waw",
          "mim",
          "rish",
          "taw",
        ]).map(({ name, character }) => [name, character, character]),
      },
      columnScriptStyles: [null, "estrangela", "serto"],
    }),
  },
  {
    id: "joining",
    title: { en: "Letters join", ar: "اتصال الحروف" },
    build: () => {
      const king = removeMarks(getNoun("king"));
      return {
        body: {
          en: prose`The letters of a word are joined along the line, even in print. Mim, lamadh, kaph and alaph together make ${king} “king”.\n\nA joined letter keeps its main shape, but may lose its tail.`,
          ar: prose`تتصل حروف الكلمة على السطر كما في العربية. فمن «ميم» و«لومذ» و«كوف» و«أولف» تتألف كلمة ${king} «ملك».\n\nيحتفظ الحرف المتصل بهيكله، وقد يسقط ذيله.`,
        },
        table: createShapeTable(
          ["beth", "gamal", "heth", "yudh", "semkath", "pe", "qoph", "shin"],
          { en: "Mid-word", ar: "في الوسط" },
          getMedialShape
        ),
      };
    },
  },
  {
    id: "non-joining",
    title: {
      en: "Eight letters leave a gap",
      ar: "ثمانية حروف لا تتصل بما بعدها",
    },
    build: () => {
      const earth = removeMarks(getNoun("earth"));
      return {
        body: {
          en: prose`These eight letters join the letter before them, but never the letter after. So a small gap does not always end a word: ${earth} “earth” is one word, with gaps after its first alaph and its rish.`,
          ar: prose`تتصل هذه الحروف الثمانية بما قبلها ولا تتصل بما بعدها، كما في ${earth} «أرض».\n\nخمسة منها كنظائرها العربية. فانتبه إلى الثلاثة الباقية: «هي» و«صودي» و«تاو».`,
        },
        table: createShapeTable(
          NON_JOINING_LETTER_IDS,
          { en: "Joined", ar: "متصلًا" },
          getFinalShape
        ),
      };
    },
  },
  {
    id: "final-shapes",
    title: { en: "At the end of a word", ar: "في آخر الكلمة" },
    build: () => ({
      body: {
        en: "Kaph, mim and nun change most at the end of a word, where each has a stroke that drops below the line. They have that stroke when they stand alone, too. In Serto, lamadh and ʿe also gain a closing stroke.",
        ar: "أكثر الحروف تغيّرًا في آخر الكلمة «كوف» و«ميم» و«نون»، إذ ينزل من كل منها ذيل تحت السطر، وكذلك إذا كُتبت منفردة. وفي السرطو يُزاد على «لومذ» و«عي» أيضًا خط يختمهما.",
      },
      table: {
        headings: [
          HEADINGS.name,
          { en: "Mid-word", ar: "في الوسط" },
          { en: "Final", ar: "في الآخر" },
        ],
        rows: getLetters(["kaph", "lamadh", "mim", "nun", "e"]).map(
          (letter) => [
            letter.name,
            getMedialShape(letter),
            getFinalShape(letter),
          ]
        ),
      },
    }),
  },
  {
    id: "look-alikes",
    title: { en: "Look-alikes", ar: "الحروف المتشابهة" },
    build: () => ({
      body: {
        en: "Dalath has its dot below, and rish above. Lamadh is taller than ʿe. Inside a word, kaph is rounder than beth, and nun is taller than yudh. Qoph joins the next letter, and waw never does.",
        ar: "نقطة «دولث» تحته ونقطة «ريش» فوقه. و«لومذ» أطول من «عي». وفي وسط الكلمة يكون «كوف» أكثر استدارة من «بيث»، و«نون» أطول من «يوذ». ويتصل «قوف» بما بعده، بخلاف «واو».",
      },
      table: {
        headings: [
          { en: "Pair", ar: "الحرفان" },
          { en: "First", ar: "الأول" },
          { en: "Second", ar: "الثاني" },
        ],
        rows: LOOK_ALIKE_PAIRS.map(getLetters).map((pair) => [
          joinTexts(
            pair.map((letter) => letter.name),
            { en: ", ", ar: "، " }
          ),
          ...pair.map(getMedialShape),
        ]),
      },
    }),
  },
  {
    id: "transliteration",
    title: { en: "Reading the transliteration", ar: "قراءة النقل اللاتيني" },
    build: () => ({
      body: {
        en: "Examples carry the transliteration that scholars use. The sign *ʾ* is alaph and *ʿ* is ʿe; *ā* and *ē* are long vowels. A letter in parentheses is written but not pronounced, and a doubled consonant is written once in Syriac.\n\nIt follows the older pronunciation. Western readers say *o* for *ā*, as in *malko* and *šlomo*, and *u* for *o*. They also pronounce a doubled consonant as a single one.",
        ar: "تحت الأمثلة نقلٌ بالحروف اللاتينية على طريقة الباحثين: الرمز *ʾ* للهمزة، و*ʿ* للعين، و*š* للشين، و*ā* و*ē* حركتان طويلتان. والحرف بين قوسين يُكتب ولا يُلفظ، والحرف المكرّر مشدّد.\n\nيتبع هذا النقل اللفظ الأقدم. أما الغربيون فيلفظون *ā* ضمةً مفخّمة، فيقولون *malko* و*šlomo*، ويلفظون *o* ضمةً خالصة، ولا يشدّدون الحروف.",
      },
      table: {
        headings: EXAMPLE_HEADINGS,
        rows: listNounExamples(["king", "peace", "earth", "bread", "city"]),
      },
    }),
  },
];
