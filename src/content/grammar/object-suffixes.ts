import { buildClauseCells } from "@/content/paradigms/clauses";
import { HEADINGS } from "@/content/paradigms/headings";
import {
  listObjectSuffixRows,
  listPluralObjectRows,
  listSuffixedInfinitiveRows,
} from "@/content/paradigms/object-suffixes";
import { getEnclitic } from "@/content/paradigms/pronouns";
import { getVerb } from "@/content/paradigms/verbs";
import { prose } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";
import type { PersonKey } from "@/lib/morphology/parse";

/** Includes the 2fs, 2mp and 2fp, which are unattested on this form and so not drilled. */
const SUFFIX_PERSONS: PersonKey[] = [
  "3ms",
  "3fs",
  "2ms",
  "2fs",
  "1cs",
  "2mp",
  "2fp",
  "1cp",
];

export const OBJECT_SUFFIX_CARDS: CardDefinition[] = [
  {
    id: "suffixes",
    title: { en: "“He left him”", ar: "ضمير المفعول المتصل" },
    build: () => ({
      body: {
        en: "A pronoun object is attached to the verb. The suffixes are nearly those of a singular noun, but “me” is *-an(y)*, with a nun.\n\nBefore a suffix that begins with a vowel, *šbaq* becomes *šabq-*.",
        ar: "يتصل ضمير المفعول بالفعل كما في العربية. وهذه الضمائر تكاد تطابق ضمائر الاسم المفرد، إلا أن ضمير المتكلم *-an(y)* فيه نون كنون الوقاية.\n\nوقبل الضمير المبدوء بحركة يصير *šbaq* إلى *šabq-*.",
      },
      table: {
        headings: [HEADINGS.meaning, HEADINGS.form],
        rows: SUFFIX_PERSONS.map((object) =>
          buildClauseCells("leave", { tense: "perfect", person: "3ms", object })
        ),
      },
    }),
  },
  {
    id: "them",
    title: { en: "“Them” is a separate word", ar: "ضمير الغائبين كلمة منفصلة" },
    build: () => ({
      body: {
        en: prose`There is no object suffix for “them”. Put ${getEnclitic("3mp")} for the masculine or ${getEnclitic("3fp")} for the feminine directly after the verb, which does not change.`,
        ar: prose`لا يتصل بالفعل ضمير مفعول للغائبين ولا للغائبات، بخلاف «تركهم» و«تركهنّ». بل تأتي بعده مباشرة ${getEnclitic("3mp")} للمذكر أو ${getEnclitic("3fp")} للمؤنث، ويبقى الفعل على حاله.`,
      },
      table: buildParadigmTable(listPluralObjectRows()),
    }),
  },
  {
    id: "after-she-and-i",
    title: { en: "After “she” and “I”", ar: "مع «هي» و«أنا»" },
    build: () => ({
      body: {
        en: "Before most suffixes, *šebqat* “she left” and *šebqet* “I left” both become *šbaqt-*.\n\nSo “she left him” and “I left him” have the same letters and vowels. They differ only in sound: the taw is soft in “she” and hard in “I”.",
        ar: "قبل أكثر الضمائر تصير *šebqat* «تركَتْ» و*šebqet* «تركْتُ» كلتاهما إلى *šbaqt-*.\n\nفتتفق «تركَتْه» و«تركْتُه» في الحروف والحركات، وتفترقان في النطق: فالتاء مركَّخة مع «هي» ومقشّاة مع «أنا».",
      },
      table: buildParadigmTable(
        listObjectSuffixRows("leave", "after-she-and-i")
      ),
    }),
  },
  {
    id: "after-you-and-we",
    title: { en: "After “you” and “we”", ar: "مع «أنتَ» و«نحن»" },
    build: () => {
      const youLeftMe = getVerb("leave", "perfect", {
        person: "2ms",
        suffix: "1cs",
      });
      const sheLeftMe = getVerb("leave", "perfect", {
        person: "3fs",
        suffix: "1cs",
      });
      return {
        body: {
          en: prose`These forms join the suffix with a long *ā*, and “him” becomes *-āy(hy)*.\n\nIn writing, only that vowel separates ${youLeftMe} “you left me”, the cry from the cross, from ${sheLeftMe} “she left me”.`,
          ar: prose`يتصل الضمير بهاتين الصيغتين بعد زقاف، ويصير ضمير الغائب *-āy(hy)*.\n\nوهذه الحركة هي الفارق في الكتابة بين ${youLeftMe} «تركْتَني»، وهي صرخة المسيح على الصليب، وبين ${sheLeftMe} «تركَتْني».`,
        },
        table: buildParadigmTable(
          listObjectSuffixRows("leave", "after-you-and-we")
        ),
      };
    },
  },
  {
    id: "after-plural",
    title: { en: "After “they” and plural “you”", ar: "مع «هم» و«أنتم»" },
    build: () => ({
      body: {
        en: "Before a suffix the silent waw of “they” is heard again: *šabqu-*. The suffix then needs no vowel of its own, and “him” is written but not pronounced.\n\nThe ending *-ton* joins its suffix with a long *ā*.",
        ar: "تُلفظ واو الجماعة إذا اتصل بها ضمير: *šabqu-*. فلا يحتاج الضمير إلى حركة قبله، ويُكتب ضمير الغائب ولا يُلفظ.\n\nأما اللاحقة *-ton* فيتصل بها الضمير بعد زقاف.",
      },
      table: buildParadigmTable(listObjectSuffixRows("leave", "after-plural")),
    }),
  },
  {
    id: "imperfect",
    title: { en: "On the imperfect", ar: "مع المضارع" },
    build: () => ({
      body: {
        en: "On an imperfect with no ending, “him” is usually *-iw(hy)* and “her” is *-ih*. The stem vowel drops out unless the suffix begins with a consonant.\n\nForms in *-un* join the suffix with a long *ā*.",
        ar: "إذا خلا المضارع من اللاحقة كان ضمير الغائب *-iw(hy)* غالبًا وضمير الغائبة *-ih*. وتسقط حركة عين الفعل قبل الضمير المبدوء بحركة.\n\nأما المنتهي باللاحقة *-un* فيتصل به الضمير بعد زقاف.",
      },
      table: buildParadigmTable(listObjectSuffixRows("leave", "imperfect")),
    }),
  },
  {
    id: "imperative",
    title: { en: "On the imperative", ar: "مع الأمر" },
    build: () => ({
      body: {
        en: "The masculine singular keeps its shape and takes suffixes that all contain a yudh. These forms are common in prayers.\n\nIn the plural the vowel moves to the first radical and the waw is pronounced: *šubqu-*.",
        ar: "يبقى أمر المخاطَب على صورته، وتفصل يوذ بينه وبين الضمير. وهذه الصيغ كثيرة في الصلوات.\n\nوفي أمر الجمع تنتقل الحركة إلى فاء الفعل وتُلفظ الواو: *šubqu-*.",
      },
      table: buildParadigmTable(listObjectSuffixRows("leave", "imperative")),
    }),
  },
  {
    id: "infinitive",
    title: { en: "On the infinitive", ar: "مع المصدر الميمي" },
    build: () => ({
      body: {
        en: "The Peal infinitive takes the same suffixes as “he left”, and loses its *a* before a vowel.\n\nA participle used as a verb takes no object suffix. A pronoun object follows it as a separate word: lamadh with a suffix.",
        ar: "تتصل بمصدر فْعَل الضمائر التي تتصل بماضي الغائب، ويسقط فتاح عينه قبل الحركة.\n\nأما اسم الفاعل العامل عمل الفعل فلا يتصل به ضمير المفعول، بل يأتي بعده متصلًا باللومذ.",
      },
      table: buildParadigmTable(listSuffixedInfinitiveRows()),
    }),
  },
];
