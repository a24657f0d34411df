import {
  ALL_PERSONS,
  PLURAL_PERSONS,
  SINGULAR_PERSONS,
} from "@/content/paradigms/persons";
import {
  getPossessiveWord,
  listPossessiveRows,
  listPossessiveWordRows,
} from "@/content/paradigms/suffixes";
import { getNoun, getPlural } from "@/content/paradigms/words";
import { joinWords, prose } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";

export const SUFFIX_CARDS: CardDefinition[] = [
  {
    id: "singular-noun",
    title: { en: "On a singular noun", ar: "مع الاسم المفرد" },
    build: () => ({
      body: {
        en: prose`“My”, “your”, “his” and “her” are suffixes. Drop the final *-ā* of ${getNoun("king")} “king” and add the suffix. A final yudh is written but not pronounced.`,
        ar: prose`تتصل ضمائر الملكية بآخر الاسم كما في العربية. احذف الألف من آخر ${getNoun("king")} «ملك» ثم أضف الضمير. والياء الأخيرة تُكتب ولا تُلفظ.`,
      },
      table: buildParadigmTable(listPossessiveRows("king", SINGULAR_PERSONS)),
    }),
  },
  {
    id: "plural-owners",
    title: { en: "Our, your, their", ar: "ضمائر الجمع مع المفرد" },
    build: () => ({
      body: {
        en: "“Our” is *-an*. The others keep the *k* of “your” and the *h* of “his”, and add *-on* for masculine owners or *-ēn* for feminine ones.",
        ar: "ضمير المتكلمين نون قبلها فتاح. وفي البقية تدل الكاف على الخطاب والهاء على الغيبة، وبعدهما *-on* لجمع المذكر أو *-ēn* لجمع المؤنث.",
      },
      table: buildParadigmTable(listPossessiveRows("king", PLURAL_PERSONS)),
    }),
  },
  {
    id: "plural-noun",
    title: { en: "On a plural noun", ar: "مع جمع المذكر" },
    build: () => ({
      body: {
        en: prose`A plural in *-ē*, such as ${getPlural("king")} “kings”, takes a second set of suffixes. Most begin with *-ay*.\n\nLearn two by heart. “His” is pronounced *-aw*, with two silent letters after it, and “her” is *-ēh*.`,
        ar: prose`للجمع المنتهي بالرباص والألف، مثل ${getPlural("king")} «ملوك»، مجموعة ثانية من الضمائر يبدأ أكثرها بفتاح وياء *-ay*.\n\nاحفظ اثنين منها: ضمير الغائب يُلفظ *-aw* وبعده حرفان لا يُلفظان، وضمير الغائبة يُلفظ *-ēh*.`,
      },
      table: buildParadigmTable(listPossessiveRows("kings", SINGULAR_PERSONS)),
    }),
  },
  {
    id: "plural-noun-plural-owners",
    title: { en: "Our kings, their kings", ar: "ضمائر الجمع مع جمع المذكر" },
    build: () => {
      const theirKing = getNoun("king", { suffix: "3mp" });
      const theirKings = getPlural("king", { suffix: "3mp" });
      return {
        body: {
          en: prose`Read these in two steps. The *-ay-* says that the noun is plural, and the rest names the owners. Compare ${theirKing} “their king” with ${theirKings} “their kings”.`,
          ar: prose`اقرأ هذه الصيغ على خطوتين: الياء *-ay-* تدل على أن الاسم جمع، وما بعدها يدل على المالك. قارن ${theirKing} «مَلِكهم» بكلمة ${theirKings} «ملوكهم».`,
        },
        table: buildParadigmTable(listPossessiveRows("kings", PLURAL_PERSONS)),
      };
    },
  },
  {
    id: "feminine-noun",
    title: { en: "On a feminine noun", ar: "مع المفرد المؤنث" },
    build: () => ({
      body: {
        en: prose`A feminine noun keeps its taw and takes the same suffixes as a masculine singular.\n\nIn ${getNoun("queen")} “queen”, three consonants meet. So a helping *a* appears before the taw whenever the suffix does not begin with a vowel.`,
        ar: prose`يحتفظ الاسم المؤنث بتائه، وتتصل به ضمائر الاسم المفرد.\n\nوفي مثل ${getNoun("queen")} «ملكة» يُفتح ما قبل التاء إذا لم يبدأ الضمير بحركة، تخلّصًا من توالي السواكن.`,
      },
      table: buildParadigmTable(listPossessiveRows("queen", ALL_PERSONS)),
    }),
  },
  {
    id: "feminine-plural",
    title: { en: "On a feminine plural", ar: "مع جمع المؤنث" },
    build: () => ({
      body: {
        en: prose`A plural in *-ātā*, such as ${getPlural("queen")} “queens”, takes the same suffixes as a singular noun. The long vowel of *-āt-* and the seyame show that it is plural.`,
        ar: prose`الجمع المنتهي بالنهاية *-ātā*، مثل ${getPlural("queen")} «ملكات»، تتصل به ضمائر الاسم المفرد نفسها. ويدل على الجمع الزقافُ قبل التاء ونقطتا السيامي.`,
      },
      table: buildParadigmTable(listPossessiveRows("queens", ALL_PERSONS)),
    }),
  },
  {
    id: "family",
    title: { en: "Father and brother", ar: "أب وأخ" },
    build: () => {
      const myBrother = getNoun("brother", { suffix: "1cs" });
      return {
        body: {
          en: prose`The nouns ${getNoun("father")} “father” and ${getNoun("brother")} “brother” add *u* before every suffix except “my”.\n\nBefore “my”, their *a* becomes *ā* instead, as in ${myBrother} “my brother”.`,
          ar: prose`تُزاد واو في ${getNoun("father")} «أب» و${getNoun("brother")} «أخ» قبل كل ضمير إلا ياء المتكلم، كما في «أبوك» و«أخوك».\n\nومع ياء المتكلم يصير الفتاح فيهما زقافًا، كما في ${myBrother} «أخي».`,
        },
        table: buildParadigmTable(listPossessiveRows("father", ALL_PERSONS)),
      };
    },
  },
  {
    id: "dil",
    title: { en: "Mine, yours, his", ar: "أداة الملكية" },
    build: () => {
      const myOwnHouse = joinWords(
        getNoun("house", { suffix: "1cs" }),
        getPossessiveWord("1cs")
      );
      return {
        body: {
          en: prose`The word ${getPossessiveWord()} “belonging to” takes the suffixes of a singular noun, and gives “mine”, “yours” and so on. After a noun with the same suffix, it stresses the owner: ${myOwnHouse} “my own house”.`,
          ar: prose`تتصل ضمائر الاسم المفرد بكلمة ${getPossessiveWord()} فتفيد معنى «خاصّتي» و«خاصّتك». وإذا جاءت بعد اسم فيه الضمير نفسه أكّدت المالك: ${myOwnHouse} «بيتي أنا».`,
        },
        table: buildParadigmTable(listPossessiveWordRows(ALL_PERSONS)),
      };
    },
  },
];
