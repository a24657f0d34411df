import { EXAMPLE_HEADINGS } from "@/content/paradigms/headings";
import { PLURAL_PERSONS, SINGULAR_PERSONS } from "@/content/paradigms/persons";
import {
  getEnclitic,
  getPronoun,
  listEncliticRows,
  listPronounRows,
} from "@/content/paradigms/pronouns";
import { getNoun } from "@/content/paradigms/words";
import { joinWords, prose } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";

export const PRONOUN_CARDS: CardDefinition[] = [
  {
    id: "singular",
    title: { en: "I, you, he, she", ar: "ضمائر المفرد" },
    build: () => ({
      body: {
        en: "Syriac has one “you” for a man and another for a woman. They sound alike: the nun is silent, and so is the final yudh of the feminine. There is no “it”; a thing is “he” or “she”.\n\nIn this course, m. is masculine, f. feminine, sg. singular and pl. plural.",
        ar: "الضمائر المنفصلة قريبة جدًا من نظائرها العربية. ضميرا المخاطَب والمخاطَبة يُلفظان لفظًا واحدًا: النون فيهما لا تُلفظ، وكذلك الياء التي تميّز المؤنث في الكتابة.",
      },
      table: buildParadigmTable(listPronounRows(SINGULAR_PERSONS)),
    }),
  },
  {
    id: "plural",
    title: { en: "We, you, they", ar: "ضمائر الجمع" },
    build: () => ({
      body: {
        en: "In “you” and “they”, the masculine ends in *-on* and the feminine in *-ēn*. You will meet this pair again in suffixes and verbs. A mixed group takes the masculine.",
        ar: "في الخطاب والغيبة ينتهي ضمير جمع المذكر بواو ونون، وضمير جمع المؤنث بياء ونون. وستجد هذا الفرق نفسه في الضمائر المتصلة وفي الأفعال.\n\nليس للمثنى ضمائر خاصة، فيُستعمل له الجمع.",
      },
      table: buildParadigmTable(listPronounRows(PLURAL_PERSONS)),
    }),
  },
  {
    id: "enclitic",
    title: { en: "Saying “am” and “is”", ar: "الضمير الرابط" },
    build: () => ({
      body: {
        en: "Syriac needs no verb for “am”, “is” or “are”. For “I am there” it says “there I”, with a short pronoun that is called an enclitic because it leans on the word before it.\n\nRead the two as one word, without the *h*: *tammānu*, *tammāni*. After *ā*, “he is” gives *-aw* and “she is” gives *-āy*.",
        ar: "الجملة الاسمية لا تحتاج إلى فعل، كما في العربية. غير أن الخبر يتقدّم، ويليه ضمير مخفَّف يسمّى الضمير الرابط.\n\nتُقرأ الكلمتان كأنهما كلمة واحدة، وتسقط الهاء من لفظ ضميرَي الغائب والغائبة، فيُقال *tammānu* و*tammāni*. وإذا انتهى الخبر بزقاف لُفظ آخره *-aw* مع الغائب و*-āy* مع الغائبة.",
      },
      table: buildParadigmTable(
        listEncliticRows(SINGULAR_PERSONS),
        EXAMPLE_HEADINGS
      ),
    }),
  },
  {
    id: "enclitic-plural",
    title: { en: "Enclitics in the plural", ar: "الضمير الرابط في الجمع" },
    build: () => ({
      body: {
        en: prose`The enclitics for “we” and “you” have the same letters as the full pronouns, but their first letter falls silent. Those for “they” begin with alaph: ${getEnclitic("3mp")} for the masculine and ${getEnclitic("3fp")} for the feminine.`,
        ar: prose`حروف الضمير الرابط للمتكلمين وللمخاطَبين هي حروف الضمير المنفصل نفسها، غير أن أولها لا يُلفظ. أما في الغيبة فتحل الألف محل الهاء: ${getEnclitic("3mp")} للمذكر، و${getEnclitic("3fp")} للمؤنث.`,
      },
      table: buildParadigmTable(
        listEncliticRows(PLURAL_PERSONS),
        EXAMPLE_HEADINGS
      ),
    }),
  },
  {
    id: "emphasis",
    title: { en: "Stressing the subject", ar: "توكيد المبتدأ" },
    build: () => {
      const copula = getEnclitic("3ms");
      return {
        body: {
          en: prose`An enclitic stresses the word before it. To stress the subject, start with the full pronoun and put the enclitic right after it. That enclitic is often ${copula}, even when the subject is not “he”.`,
          ar: prose`يُبرز الضمير الرابط الكلمة التي قبله. فإذا أردت توكيد المبتدأ فابدأ بالضمير المنفصل وأتبعه بالرابط. وكثيرًا ما يكون الرابط ${copula} ولو لم يكن المبتدأ غائبًا، كما تقول «أنتَ هو الملك».`,
        },
        table: {
          headings: EXAMPLE_HEADINGS,
          rows: [
            [
              { en: "I (and no other) am the light", ar: "أنا هو النور" },
              joinWords(
                getPronoun("1cs"),
                getEnclitic("1cs"),
                getNoun("light")
              ),
            ],
            [
              { en: "you (and no other) are the king", ar: "أنتَ هو الملك" },
              joinWords(getPronoun("2ms"), copula, getNoun("king")),
            ],
            [
              {
                en: "you are a king",
                ar: "أنتَ ملك",
              },
              joinWords(getNoun("king"), getEnclitic("2ms")),
            ],
          ],
        },
      };
    },
  },
];
