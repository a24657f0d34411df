import {
  buildClauseCells,
  buildTenseTable,
  getNegation,
} from "@/content/paradigms/clauses";
import {
  PLURAL_VERB_PERSONS,
  SINGULAR_VERB_PERSONS,
} from "@/content/paradigms/conjugation";
import { EXAMPLE_HEADINGS } from "@/content/paradigms/headings";
import {
  listNegativeRows,
  listSubjectRows,
} from "@/content/paradigms/verb-sentences";
import { buildPersonTable } from "@/content/paradigms/verb-tables";
import {
  getPerfect,
  getVerb,
  inflectCourseVerb,
  type TranslatedVerbKey,
} from "@/content/paradigms/verbs";
import { getNoun } from "@/content/paradigms/words";
import { prose, removeMarks } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";
import { getGloss } from "@/lib/morphology/entry";

const FIRST_VERBS: TranslatedVerbKey[] = [
  "write",
  "kill",
  "leave",
  "hear",
  "make",
];

export const PEAL_PERFECT_CARDS: CardDefinition[] = [
  {
    id: "root",
    title: { en: "Roots and the Peal", ar: "الجذر ووزن فْعَل" },
    build: () => ({
      body: {
        en: prose`Most words grow from a root of three consonants, called radicals. The root *k-t-b* gives both ${getVerb("write")} “he wrote” and ${getNoun("book")} “book”.\n\nThe simplest verb pattern is the Peal. Its “he” form in the past is just the radicals and one vowel, the stem vowel. Dictionaries list a verb under that form.`,
        ar: prose`تُبنى أكثر الكلمات على جذر من ثلاثة أحرف أصلية، هي فاء الفعل وعينه ولامه كما في العربية. فمن جذر واحد يأتي ${getVerb("write")} «كتب» والاسم ${getNoun("book")} «كتاب».\n\nأبسط الأوزان فْعَل، وهو الثلاثي المجرد، وفاؤه ساكنة بخلاف العربية. وبماضيه للغائب يرد الفعل في المعجم.`,
      },
      table: {
        headings: EXAMPLE_HEADINGS,
        rows: FIRST_VERBS.map((verb) =>
          buildClauseCells(verb, { tense: "perfect", person: "3ms" })
        ),
      },
    }),
  },
  {
    id: "singular",
    title: { en: "The perfect: singular", ar: "الماضي مع المفرد" },
    build: () => ({
      body: {
        en: "The perfect tells of a completed action: “wrote” or “has written”. An ending shows who acted, so no pronoun is needed.\n\n“She” adds *-at*, “you” adds *-t* and “I” adds *-et*. The feminine “you” is written with an extra yudh, which is silent.",
        ar: "يدل الماضي على حدث تمّ، وتبيّن اللاحقة فاعله فلا حاجة إلى ضمير منفصل.\n\nللغائبة *-at*، وللمخاطَب *-t*، وللمتكلم *-et*. وتُزاد للمخاطَبة يوذ تُكتب ولا تُلفظ.",
      },
      table: buildTenseTable("write", "perfect", SINGULAR_VERB_PERSONS),
    }),
  },
  {
    id: "vowel-shift",
    title: { en: "The vowel in “she” and “I”", ar: "الحركة مع «هي» و«أنا»" },
    build: () => ({
      body: {
        en: prose`Two endings begin with a vowel, *-at* and *-et*. Before them *ktab-* changes to *ketb-*.\n\nIn a text without vowels, ${removeMarks(getPerfect("write", "3fs"))} can be “she wrote”, “you wrote” or “I wrote”. The context decides.`,
        ar: prose`لاحقتان تبدآن بحركة، هما *-at* و*-et*. وقبلهما تسكن عين الفعل وتُحرَّك فاؤه بالرباص، فيصير *ktab-* إلى *ketb-*.\n\nوفي نص غير مشكول تحتمل ${removeMarks(getPerfect("write", "3fs"))} ثلاث قراءات، يفصل بينها السياق: كتبَتْ وكتبْتَ وكتبْتُ.`,
      },
      table: buildPersonTable(
        [getGloss(getVerb("write")), getGloss(getVerb("kill"))],
        (person) => [getPerfect("write", person), getPerfect("kill", person)],
        ["3ms", "2ms", "3fs", "1cs"]
      ),
    }),
  },
  {
    id: "plural",
    title: { en: "The perfect: plural", ar: "الماضي مع الجمع" },
    build: () => ({
      body: {
        en: "“They” is written with a waw in the masculine and a yudh in the feminine. Both letters are silent, so these forms sound just like “he wrote”.\n\n“You” adds *-ton* or *-tēn*, and “we” adds *-n*. A mixed group takes the masculine.",
        ar: "تُزاد للغائبين واو وللغائبات يوذ، وكلتاهما تُكتب ولا تُلفظ، فتُنطق الصيغتان كصيغة الغائب المفرد.\n\nوللمخاطَبين *-ton*، وللمخاطَبات *-tēn*، وللمتكلمين *-n*. ويُغلَّب المذكر في الجمع المختلط.",
      },
      table: buildTenseTable("write", "perfect", PLURAL_VERB_PERSONS),
    }),
  },
  {
    id: "feminine-plural",
    title: { en: "Two forms with variants", ar: "صيغتان لكل منهما وجهان" },
    build: () => ({
      body: {
        en: "Older texts, the Peshitta among them, usually write “they (f.)” with no yudh, exactly like “he”. A feminine plural subject tells you which is meant.\n\n“We” often has the longer ending *-nan*. The meaning is the same.",
        ar: "تكتب النصوص القديمة، ومنها الترجمة البسيطة (البشيطتا)، صيغة الغائبات بلا يوذ غالبًا، فتطابق صيغة الغائب، ويُعرف المراد من الفاعل.\n\nوكثيرًا ما تأتي للمتكلمين اللاحقة الأطول *-nan*، والمعنى واحد.",
      },
      table: buildPersonTable(
        [
          { en: "Textbook", ar: "القياسية" },
          { en: "Variant", ar: "الوجه الآخر" },
        ],
        (person) => {
          const { form, variants } = inflectCourseVerb("write", "perfect", {
            person,
          });
          return [form, ...variants.slice(0, 1)];
        },
        ["3fp", "1cp"]
      ),
    }),
  },
  {
    id: "e-verbs",
    title: { en: "Verbs with e", ar: "أفعال عينها بالرباص" },
    build: () => ({
      body: {
        en: prose`Many verbs that describe a state or take no object have *e* in place of *a*, such as ${getVerb("fear")} “he feared” and ${getVerb("sleep")} “he slept”.\n\nThe endings are the same, and “she” and “I” look like those of any other verb.`,
        ar: prose`كثير من الأفعال اللازمة والدالة على حال تُحرَّك عينها بالرباص بدل الفتاح، وهي نظير «فَعِلَ» في العربية، مثل ${getVerb("fear")} «خاف» ومثل ${getVerb("sleep")} «نام».\n\nلواحقها هي اللواحق نفسها، ولا تختلف عن غيرها مع «هي» و«أنا».`,
      },
      table: buildTenseTable("worship", "perfect", [
        "3ms",
        "3fs",
        "2ms",
        "1cs",
        "3mp",
      ]),
    }),
  },
  {
    id: "usage",
    title: { en: "The verb in a sentence", ar: "الفعل في الجملة" },
    build: () => ({
      body: {
        en: prose`A verb agrees with its subject in gender and number. It may stand before the subject or after it.\n\nTo make it negative, put ${getNegation()} directly before it.`,
        ar: prose`يطابق الفعل فاعله في الجنس والعدد، تقدّم عليه أو تأخر. فيُجمع مع الفاعل الجمع ولو سبقه، بخلاف العربية الفصحى.\n\nويُنفى بوضع ${getNegation()} قبله مباشرة.`,
      },
      table: buildParadigmTable(
        [...listSubjectRows(), ...listNegativeRows()],
        EXAMPLE_HEADINGS
      ),
    }),
  },
];
