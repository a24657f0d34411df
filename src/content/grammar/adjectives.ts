import {
  COMPARISON_ROWS,
  GENITIVE_ROWS,
  getAdjective,
  listPhraseRows,
  RULERS,
} from "@/content/paradigms/adjectives";
import { AGREEMENTS } from "@/content/paradigms/agreement";
import { EXAMPLE_HEADINGS, HEADINGS } from "@/content/paradigms/headings";
import { getNoun, getWord } from "@/content/paradigms/words";
import { joinWords, prose } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";
import { localizeParse } from "@/lib/morphology/describe-parse";

export const ADJECTIVE_CARDS: CardDefinition[] = [
  {
    id: "forms",
    title: { en: "Adjective endings", ar: "نهايات الصفة" },
    build: () => ({
      body: {
        en: "An adjective takes the regular endings of the noun, in both genders. Here is “good”. You need two states, the emphatic and the absolute; the construct is much rarer.\n\nThe masculine plural in *-in* is usually written without seyame.",
        ar: "تأخذ الصفة نهايات الاسم القياسية في التذكير والتأنيث. وهذه صيغ كلمة «صالح». تحتاج منها إلى حالتَي الإطلاق والجزم، أما حالة الإضافة فأقل ورودًا بكثير.\n\nويُكتب جمع المذكر في حالة الجزم بلا سيامي عادةً.",
      },
      table: {
        headings: [
          HEADINGS.form,
          { en: "Emphatic", ar: "الإطلاق" },
          { en: "Absolute", ar: "الجزم" },
        ],
        rows: AGREEMENTS.map((agreement) => [
          localizeParse(agreement),
          getAdjective("good", agreement, "emphatic"),
          getAdjective("good", agreement, "absolute"),
        ]),
      },
    }),
  },
  {
    id: "attributive",
    title: { en: "“The good king”", ar: "النعت" },
    build: () => {
      const goodEarth = joinWords(
        getNoun("earth"),
        getAdjective(
          "good",
          { gender: "feminine", number: "singular" },
          "emphatic"
        )
      );
      return {
        body: {
          en: prose`An adjective that describes a noun comes after it, and agrees with it in gender, number and state.\n\nIt follows the noun’s real gender, whatever the ending: ${goodEarth} “good earth”.`,
          ar: prose`يأتي النعت بعد المنعوت ويطابقه في الجنس والعدد والحالة. وجمع غير العاقل يُنعت بالجمع، بخلاف العربية.\n\nوالعبرة بجنس الاسم لا بنهايته: ${goodEarth} «الأرض الصالحة».`,
        },
        table: buildParadigmTable(
          listPhraseRows("attributive", RULERS),
          EXAMPLE_HEADINGS
        ),
      };
    },
  },
  {
    id: "predicate",
    title: { en: "“The king is good”", ar: "الصفة خبرًا" },
    build: () => ({
      body: {
        en: "To make a statement, put the adjective in the absolute state. It still agrees with its subject in gender and number.\n\nIt often comes first, followed by the enclitic pronoun for “is” or “are”.",
        ar: "إذا وقعت الصفة خبرًا جاءت في حالة الجزم، كما يأتي الخبر نكرةً في العربية. وتطابق المبتدأ في الجنس والعدد.\n\nوكثيرًا ما تتقدّم على المبتدأ، ويليها الضمير الرابط.",
      },
      table: buildParadigmTable(
        listPhraseRows("predicate", RULERS),
        EXAMPLE_HEADINGS
      ),
    }),
  },
  {
    id: "comparison",
    title: { en: "Comparing", ar: "التفضيل" },
    build: () => {
      const from = getWord("ܡܶܢ", "preposition");
      return {
        body: {
          en: prose`Syriac has no ending like English “-er”. It uses the plain adjective and adds ${from} “from”, which here means “than”.`,
          ar: prose`ليس في السريانية صيغة «أفعل» للتفضيل، بل تبقى الصفة على حالها وتليها ${from} «مِن».`,
        },
        table: buildParadigmTable(COMPARISON_ROWS, EXAMPLE_HEADINGS),
      };
    },
  },
  {
    id: "genitive",
    title: { en: "“Of” with dalath", ar: "الإضافة بالدال" },
    build: () => ({
      body: {
        en: "The usual way to say “of” is to join dalath to the second noun. Both nouns stay in the emphatic state.\n\nThe dalath is read *d-*, or *da-* when the next letter has no vowel.",
        ar: "أشيع طرق الإضافة أن تتصل الدال بأول المضاف إليه، ويبقى الاسمان في حالة الإطلاق.\n\nتُلفظ الدال ساكنة، وتُفتح إذا كان الحرف الذي بعدها ساكنًا.",
      },
      table: buildParadigmTable(GENITIVE_ROWS, EXAMPLE_HEADINGS),
    }),
  },
  {
    id: "anticipation",
    title: { en: "“His house, of the king”", ar: "الإضافة بالضمير والدال" },
    build: () => ({
      body: {
        en: "When the owner is someone definite, the first noun often takes the suffix “his”, “her” or “their” as well. The suffix agrees with the owner, who follows with dalath. Leave it out when you translate.",
        ar: "إذا كان المضاف إليه معرفةً فكثيرًا ما يتصل بالمضاف ضمير يعود عليه ويطابقه، ثم يأتي المضاف إليه مسبوقًا بالدال. وهذا كقول أهل الشام «بيته للملك». ولا يُترجم هذا الضمير.",
      },
      table: buildParadigmTable(
        listPhraseRows("anticipation", RULERS),
        EXAMPLE_HEADINGS
      ),
    }),
  },
];
