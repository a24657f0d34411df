import { MASCULINE_SINGULAR } from "@/content/paradigms/agreement";
import {
  getDeterminer,
  listDemonstrativePhraseRows,
  listDeterminerRows,
  listQuestionAdverbRows,
  listWhoAndWhatRows,
  RELATIVE_ROWS,
} from "@/content/paradigms/demonstratives";
import { EXAMPLE_HEADINGS } from "@/content/paradigms/headings";
import { getEnclitic, getPronoun } from "@/content/paradigms/pronouns";
import { getNoun, getWord } from "@/content/paradigms/words";
import { joinWords, prose } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";

export const DEMONSTRATIVE_CARDS: CardDefinition[] = [
  {
    id: "near",
    title: { en: "This and these", ar: "الإشارة إلى القريب" },
    build: () => ({
      body: {
        en: "“This” has a masculine and a feminine form, chosen to match the noun. One word for “these” serves both genders.",
        ar: "للمفرد القريب اسمان: واحد للمذكر وآخر للمؤنث. وللجمع اسم واحد يشترك فيه المذكر والمؤنث، والعاقل وغير العاقل.",
      },
      table: buildParadigmTable(listDeterminerRows(["near"])),
    }),
  },
  {
    id: "far",
    title: { en: "That and those", ar: "الإشارة إلى البعيد" },
    build: () => {
      const that = getDeterminer("far", MASCULINE_SINGULAR);
      return {
        body: {
          en: prose`These four words have the same letters as “he”, “she” and “they”. Only the first vowel differs: ${that} is “that”, but ${getPronoun("3ms")} is “he”.`,
          ar: prose`حروف هذه الأسماء الأربعة هي حروف ضمائر الغيبة نفسها، ولا تختلف عنها إلا في الحركة الأولى: ${that} «ذلك»، و${getPronoun("3ms")} «هو».`,
        },
        table: buildParadigmTable(listDeterminerRows(["far"])),
      };
    },
  },
  {
    id: "with-nouns",
    title: { en: "With a noun", ar: "اسم الإشارة مع المشار إليه" },
    build: () => {
      const phrase = joinWords(
        getNoun("king"),
        getDeterminer("near", MASCULINE_SINGULAR)
      );
      return {
        body: {
          en: prose`A demonstrative agrees with its noun in gender and number. It may stand before the noun, as in the table, or after it: ${phrase} “this king”.`,
          ar: prose`يطابق اسم الإشارة المشار إليه في الجنس والعدد، فيُشار إلى جمع غير العاقل بالجمع، بخلاف العربية. ويجوز أن يتقدّم كما في الجدول، أو أن يتأخر: ${phrase} «هذا الملك».`,
        },
        table: buildParadigmTable(
          listDemonstrativePhraseRows("feminine"),
          EXAMPLE_HEADINGS
        ),
      };
    },
  },
  {
    id: "who-what",
    title: { en: "Who and what", ar: "مَن وماذا" },
    build: () => {
      const from = getWord("ܡܶܢ", "preposition");
      return {
        body: {
          en: prose`“Who” and “what” do not change for gender or number. Both often merge with the enclitic ${getEnclitic("3ms")} “is” into one word.\n\nWatch the vowel: “who” has the same letters as ${from} “from”.`,
          ar: prose`لا يتغيّر هذان الاسمان بتغيّر الجنس والعدد. وكثيرًا ما يُدمجان مع الضمير الرابط ${getEnclitic("3ms")} في كلمة واحدة.\n\nوكما في العربية، لا يفرّق بين «مَن» وحرف الجر ${from} «مِن» إلا الحركة.`,
        },
        table: buildParadigmTable(listWhoAndWhatRows()),
      };
    },
  },
  {
    id: "which",
    title: { en: "Which", ar: "أيّ" },
    build: () => {
      const phrase = joinWords(
        getDeterminer("which", MASCULINE_SINGULAR),
        getNoun("king")
      );
      return {
        body: {
          en: prose`“Which” agrees with its noun and usually comes first: ${phrase} “which king?”\n\nLike “this”, it has nun in the masculine, dalath in the feminine and lamadh in the plural.`,
          ar: prose`تطابق «أيّ» الاسم بعدها في الجنس والعدد: ${phrase} «أيّ ملك؟»\n\nوهي كاسم الإشارة للقريب: النون للمذكر، والدال للمؤنث، واللام للجمع.`,
        },
        table: buildParadigmTable(listDeterminerRows(["which"])),
      };
    },
  },
  {
    id: "question-words",
    title: { en: "Where, when, how, why", ar: "بقية أدوات الاستفهام" },
    build: () => ({
      body: {
        en: "These words never change, and usually open the question. A yes-or-no question needs no special word: it looks like a statement, and the context tells you.",
        ar: "هذه الأدوات لا تتصرّف، وتأتي عادةً في صدر السؤال. أما السؤال الذي جوابه «نعم» أو «لا» فلا يحتاج إلى أداة مثل «هل»، ويُعرف من السياق.",
      },
      table: buildParadigmTable(listQuestionAdverbRows()),
    }),
  },
  {
    id: "relative",
    title: { en: "The relative: who, which, that", ar: "الاسم الموصول" },
    build: () => ({
      body: {
        en: "One letter, dalath, does the work of “who”, “which” and “that”. It is joined to the front of the next word, and is the same for every gender and number. Before a letter with no vowel, it is *da-*.\n\nFor “he who” or “those who”, put a word for “that” or “which” before it.",
        ar: "حرف واحد هو الدال يقوم مقام «الذي» و«التي» و«الذين». يتصل بأول الكلمة التالية، ولا يتغيّر بتغيّر الجنس والعدد، ويُفتح إذا تلاه ساكن.\n\nوإذا لم يسبقه اسم جاء قبله غالبًا اسم إشارة أو صيغة من صيغ «أيّ».",
      },
      table: buildParadigmTable(RELATIVE_ROWS, EXAMPLE_HEADINGS),
    }),
  },
];
