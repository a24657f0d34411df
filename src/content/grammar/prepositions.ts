import {
  getExistential,
  listCopulaRows,
  listExistenceRows,
  listPossessionRows,
} from "@/content/paradigms/existence";
import { EXAMPLE_HEADINGS } from "@/content/paradigms/headings";
import { ALL_PERSONS } from "@/content/paradigms/persons";
import {
  createProcliticRow,
  getPreposition,
  listProcliticRows,
  listSeparatePrepositionRows,
  listSuffixedRows,
} from "@/content/paradigms/prepositions";
import { getWord } from "@/content/paradigms/words";
import { prose } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";

export const PREPOSITION_CARDS: CardDefinition[] = [
  {
    id: "proclitics",
    title: { en: "Four one-letter words", ar: "حروف بدول" },
    build: () => ({
      body: {
        en: "Four letters, called proclitics, are joined to the front of a word. Beth is “in” or “by”, dalath “of” or “that”, waw “and”, and lamadh “to” or “for”. Lamadh can also mark the object of a verb.\n\nTake them off before you look a word up.",
        ar: "أربعة حروف تجمعها كلمة «بدول» تتصل بأول الكلمة: الباء بمعنى «في» أو «بِـ»، والدال للإضافة والوصل، والواو للعطف، واللام بمعنى «إلى» أو «لِـ». وقد تدخل اللام على المفعول به أيضًا.\n\nاحذف هذه الحروف قبل البحث عن الكلمة في المعجم.",
      },
      table: buildParadigmTable(listProcliticRows("house"), EXAMPLE_HEADINGS),
    }),
  },
  {
    id: "proclitic-vowels",
    title: { en: "When a proclitic has a vowel", ar: "حركة حروف بدول" },
    build: () => ({
      body: {
        en: "A proclitic has no vowel of its own, but it takes *a* when the next letter has none. That letter may be another proclitic.\n\nBefore alaph, the proclitic takes over the alaph’s vowel, and the alaph falls silent.",
        ar: "الأصل في حروف بدول السكون، وتُفتح إذا كان الحرف الذي بعدها ساكنًا، ولو كان حرفًا آخر منها.\n\nوإذا دخلت على «أولف» انتقلت إليها حركته وسقط هو من اللفظ.",
      },
      table: buildParadigmTable(
        [
          createProcliticRow("king", ["lamadh"]),
          createProcliticRow("city", ["lamadh"]),
          createProcliticRow("king", ["waw", "lamadh"]),
          createProcliticRow("earth", ["lamadh"]),
          createProcliticRow("mother", ["lamadh"]),
        ],
        EXAMPLE_HEADINGS
      ),
    }),
  },
  {
    id: "separate",
    title: { en: "Common prepositions", ar: "حروف الجر والظروف" },
    build: () => ({
      body: {
        en: prose`The other prepositions are separate words, and the noun after them does not change. Most have more than one meaning: ${getPreposition("on")} “on” is also “about” and “against”.`,
        ar: prose`بقية حروف الجر والظروف كلمات منفصلة. ولا يتغيّر الاسم بعدها، إذ لا إعراب في السريانية. ولأكثرها غير معنى، فكلمة ${getPreposition("on")} تعني «على» و«عن» و«ضد».`,
      },
      table: buildParadigmTable(listSeparatePrepositionRows()),
    }),
  },
  {
    id: "singular-suffixes",
    title: { en: "To me, to you, to him", ar: "لي ولك وله" },
    build: () => {
      const inMe = getWord("ܒ", "preposition", { suffix: "1cs" });
      const fromHim = getPreposition("from", "3ms");
      const withUs = getPreposition("with", "1cp");
      return {
        body: {
          en: prose`A pronoun after a preposition is a suffix. Most prepositions take the suffixes of a singular noun: ${fromHim} “from him”, ${withUs} “with us”.\n\nThe yudh of “me” is usually silent, but it sounds as *i* in “to me” and in ${inMe} “in me”.`,
          ar: prose`تتصل الضمائر بحروف الجر كما في العربية. وأكثر الحروف يأخذ ضمائر الاسم المفرد: ${fromHim} «منه»، و${withUs} «معنا».\n\nياء المتكلم لا تُلفظ عادةً، لكنها تُلفظ في «لي» وفي ${inMe} «بي».`,
        },
        table: buildParadigmTable(listSuffixedRows("to", ALL_PERSONS)),
      };
    },
  },
  {
    id: "plural-suffixes",
    title: { en: "On me, on you, on him", ar: "عليّ وعليك وعليه" },
    build: () => ({
      body: {
        en: prose`A few prepositions take the suffixes of a plural noun, though nothing about them is plural. The commonest are ${getPreposition("on")} “on” and ${getPreposition("before")} “before”.`,
        ar: prose`بعض الحروف والظروف يأخذ ضمائر جمع المذكر من غير أن يدل على جمع، فتظهر فيه الياء كما في «عليك». وأشيعها ${getPreposition("on")} «على» و${getPreposition("before")} «أمام».`,
      },
      table: buildParadigmTable(listSuffixedRows("on", ALL_PERSONS)),
    }),
  },
  {
    id: "existence",
    title: { en: "There is, there is not", ar: "يوجد ولا يوجد" },
    build: () => ({
      body: {
        en: prose`The word ${getExistential("positive")} means “there is” or “there are”. Its opposite is ${getExistential("negative")}. Neither is a verb, and neither changes for gender or number.`,
        ar: prose`كلمة ${getExistential("positive")} معناها «يوجد»، ونفيها ${getExistential("negative")} وهي أخت «ليس» العربية. وليستا فعلين، فلا تتغيّران بتغيّر الجنس والعدد.`,
      },
      table: buildParadigmTable(listExistenceRows(), EXAMPLE_HEADINGS),
    }),
  },
  {
    id: "possession",
    title: { en: "Saying “have”", ar: "التعبير عن الملكية" },
    build: () => ({
      body: {
        en: "Syriac has no everyday verb “to have”. It says “there is to me”, with lamadh before the owner.",
        ar: "يُعبَّر عن «عندي» بعبارة معناها الحرفي «يوجد لي»، فتدخل اللام على المالك.",
      },
      table: buildParadigmTable(
        listPossessionRows(["1cs", "3ms", "1cp"]),
        EXAMPLE_HEADINGS
      ),
    }),
  },
  {
    id: "it-suffixes",
    title: { en: "Another way to say “is”", ar: "رابط آخر للجملة الاسمية" },
    build: () => ({
      body: {
        en: prose`With the suffixes of a plural noun, ${getExistential("positive")} means “am”, “is” or “are”. The suffix is the subject. It does the same job as the enclitic pronoun.`,
        ar: prose`إذا اتصلت بكلمة ${getExistential("positive")} ضمائر جمع المذكر ربطت المبتدأ بالخبر، كما يفعل الضمير الرابط. ونترجمها هنا بالفعل «يكون»، وإن كانت العربية تستغني عنه غالبًا.`,
      },
      table: buildParadigmTable(listCopulaRows(ALL_PERSONS)),
    }),
  },
];
