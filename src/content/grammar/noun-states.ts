import {
  EXAMPLE_HEADINGS,
  HEADINGS,
  PLURAL_HEADINGS,
  STATE_HEADINGS,
} from "@/content/paradigms/headings";
import {
  CONSTRUCT_ROWS,
  listIrregularNouns,
  UNMARKED_FEMININES,
} from "@/content/paradigms/noun-states";
import { getNumeral } from "@/content/paradigms/numbers";
import {
  getNoun,
  getPlural,
  getWord,
  listNounExamples,
  listPluralExamples,
  type NounKey,
} from "@/content/paradigms/words";
import { joinWords, prose } from "@/lib/course/course-text";
import type { CardDefinition, TableContent } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";
import { localizeParse } from "@/lib/morphology/describe-parse";
import { STATES } from "@/lib/morphology/parse";

function createStateTable(noun: NounKey): TableContent {
  return {
    headings: [HEADINGS.state, HEADINGS.singular, HEADINGS.plural],
    rows: STATES.map((state) => [
      { en: state, ar: localizeParse({ state }).ar },
      getNoun(noun, { state }),
      getPlural(noun, { state }),
    ]),
  };
}

export const NOUN_STATE_CARDS: CardDefinition[] = [
  {
    id: "gender",
    title: { en: "Masculine and feminine", ar: "المذكر والمؤنث" },
    build: () => ({
      body: {
        en: prose`Every noun is masculine or feminine. In the dictionary form, most masculine nouns end in *-ā* and most feminine nouns in *-tā*.\n\nBut a taw may belong to the word itself: ${getNoun("house")} “house” is masculine.`,
        ar: prose`كل اسم إما مذكر وإما مؤنث. في الصيغة المعجمية ينتهي أكثر المذكر بألف *-ā*، وأكثر المؤنث بتاء وألف *-tā*.\n\nوقد تكون التاء من أصل الكلمة، فكلمة ${getNoun("house")} «بيت» مذكرة.`,
      },
      table: {
        headings: EXAMPLE_HEADINGS,
        rows: listNounExamples(["king", "queen", "book", "city"]),
      },
    }),
  },
  {
    id: "unmarked-feminine",
    title: { en: "Feminine without the ending", ar: "المؤنث بلا علامة" },
    build: () => ({
      body: {
        en: "Some common nouns look masculine but are feminine. They include words for females, most parts of the body that come in pairs, and a few others that you must learn one by one.",
        ar: "بعض الأسماء الشائعة مؤنث وإن خلا من التاء، كما في العربية. ومنها ما دلّ على أنثى، وأكثر أعضاء الجسم المزدوجة، وأسماء أخرى تُحفظ سماعًا.",
      },
      table: {
        headings: EXAMPLE_HEADINGS,
        rows: listNounExamples(UNMARKED_FEMININES),
      },
    }),
  },
  {
    id: "plural",
    title: { en: "The plural", ar: "الجمع" },
    build: () => ({
      body: {
        en: "To make a noun plural, change masculine *-ā* to *-ē*, and feminine *-tā* to *-ātā*. A plural noun is also written with seyame, the two dots.",
        ar: "يُجمع المذكر بتحويل النهاية *-ā* إلى *-ē*، والمؤنث بتحويل *-tā* إلى *-ātā*، وتوضع على الجمع نقطتا السيامي. فالقياس في الجمع تغيير النهاية، لا التكسير.",
      },
      table: {
        headings: PLURAL_HEADINGS,
        rows: listPluralExamples(["king", "servant", "queen", "virgin"]),
      },
    }),
  },
  {
    id: "irregular-plurals",
    title: { en: "Irregular plurals", ar: "جموع على غير قياس" },
    build: () => ({
      body: {
        en: "Several everyday nouns change their stem in the plural, or take the ending of the other gender. Their gender stays the same: “women”, “years” and “words” are still feminine.",
        ar: "بعض الأسماء الشائعة يتغيّر بناؤه في الجمع، أو يأخذ نهاية الجنس الآخر. ويبقى جنسه على حاله، فجموع «امرأة» و«سنة» و«كلمة» مؤنثة وإن أشبهت جمع المذكر.",
      },
      table: {
        headings: PLURAL_HEADINGS,
        rows: listPluralExamples(listIrregularNouns()),
      },
    }),
  },
  {
    id: "states",
    title: { en: "The three states", ar: "الحالات الثلاث" },
    build: () => ({
      body: {
        en: prose`A noun has three forms, called states. The emphatic is the everyday form and the one in dictionaries. Syriac has no articles, so ${getNoun("city")} is “a city” or “the city”.\n\nThe absolute is kept for a few special uses. The construct means “city of”, and needs another noun after it.`,
        ar: prose`للاسم ثلاث صيغ تسمّى حالات. حالة الإطلاق هي الصيغة المعتادة وبها يرد الاسم في المعاجم. وليس في السريانية أداة تعريف، فكلمة ${getNoun("city")} تعني «مدينة» أو «المدينة».\n\nأما حالة الجزم فلها مواضع محدودة، وحالة الإضافة هي صيغة المضاف.`,
      },
      table: {
        headings: STATE_HEADINGS,
        rows: STATES.map((state) => [
          localizeParse({ state }),
          getNoun("city", { state }),
        ]),
      },
    }),
  },
  {
    id: "masculine",
    title: { en: "Masculine endings", ar: "نهايات المذكر" },
    build: () => ({
      body: {
        en: prose`Here is “book” in all three states. In the singular, the absolute and the construct simply drop the *-ā*. In the plural, they end in *-in* and *-ay*.\n\nSome nouns change a vowel when they lose the ending: ${getNoun("king")} “king” becomes ${getNoun("king", { state: "construct" })}.`,
        ar: prose`هذه كلمة «كتاب» في حالاتها الثلاث. تُحذف ألف المفرد في حالتَي الجزم والإضافة. وينتهي الجمع في الجزم بياء ونون *-in*، وفي الإضافة بياء *-ay*.\n\nوقد تتغيّر حركات الاسم بحذف الألف، فتصير ${getNoun("king")} «ملك» ${getNoun("king", { state: "construct" })}.`,
      },
      table: createStateTable("book"),
    }),
  },
  {
    id: "feminine",
    title: { en: "Feminine endings", ar: "نهايات المؤنث" },
    build: () => ({
      body: {
        en: "Here is “queen”. The absolute has no taw: it ends in *-ā*, plural *-ān*. The construct ends in *-at*, plural *-āt*.\n\nThe feminine absolute singular looks just like a masculine emphatic, here “king”. The context tells them apart.",
        ar: "هذه كلمة «ملكة». تسقط التاء في حالة الجزم، فنهاية المفرد *-ā* ونهاية الجمع *-ān*. وتثبت في الإضافة، فنهاية المفرد *-at* ونهاية الجمع *-āt*.\n\nالمفرد المؤنث في الجزم يطابق في صورته المذكر في الإطلاق، وهو هنا «ملك»، والسياق يفرّق بينهما.",
      },
      table: createStateTable("queen"),
    }),
  },
  {
    id: "abstract",
    title: { en: "Abstract nouns", ar: "أسماء المعاني" },
    build: () => ({
      body: {
        en: prose`The ending *-utā* makes an abstract noun, like English “-dom” or “-ness”: ${getNoun("king")} “king” gives ${getNoun("kingdom")} “kingdom”.\n\nThese nouns are feminine. In the plural, their waw is the consonant *w*.`,
        ar: prose`يُصاغ اسم المعنى بالنهاية *-utā*، ومنها جاءت في العربية «ملكوت» و«لاهوت». فمن ${getNoun("king")} «ملك» يُصاغ ${getNoun("kingdom")} «مملكة».\n\nهذه الأسماء مؤنثة، وتتحرّك واوها في الجمع.`,
      },
      table: createStateTable("kingdom"),
    }),
  },
  {
    id: "absolute",
    title: { en: "Using the absolute", ar: "مواضع حالة الجزم" },
    build: () => {
      const every = getWord("ܟܽܠ", "particle");
      return {
        body: {
          en: prose`A noun is often absolute after ${every} “every” and after a number. It is also the state of an adjective that makes a statement, as in “the king is good”.`,
          ar: prose`يكثر مجيء الاسم في حالة الجزم بعد ${every} «كل» وبعد العدد. وهي أيضًا حالة الصفة إذا وقعت خبرًا، كما في «الملك صالح».`,
        },
        table: {
          headings: EXAMPLE_HEADINGS,
          rows: [
            [
              { en: "every book", ar: "كل كتاب" },
              joinWords(every, getNoun("book", { state: "absolute" })),
            ],
            [
              { en: "every kingdom", ar: "كل مملكة" },
              joinWords(every, getNoun("kingdom", { state: "absolute" })),
            ],
            [
              { en: "three days", ar: "ثلاثة أيام" },
              joinWords(
                getNumeral(3, "masculine"),
                getPlural("day", { state: "absolute" })
              ),
            ],
          ],
        },
      };
    },
  },
  {
    id: "construct",
    title: { en: "Using the construct", ar: "مواضع حالة الإضافة" },
    build: () => ({
      body: {
        en: "A noun in the construct stands right before another noun, with no word for “of”: “son king” means “the son of the king”. Only the first noun changes.\n\nThe construct is mostly found in set phrases. Elsewhere, Syriac says “of” with the letter dalath.",
        ar: "يأتي المضاف في حالة الإضافة ويليه المضاف إليه مباشرةً، كما في العربية. ولا يتغيّر إلا المضاف.\n\nيغلب هذا التركيب في العبارات الثابتة. أما في غيرها فالأكثر أن تكون الإضافة بحرف الدال.",
      },
      table: buildParadigmTable(CONSTRUCT_ROWS, EXAMPLE_HEADINGS),
    }),
  },
];
