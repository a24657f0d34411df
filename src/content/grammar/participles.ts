import { buildTenseTable, getAuxiliary } from "@/content/paradigms/clauses";
import { COMMON_PERSONS } from "@/content/paradigms/conjugation";
import { HEADINGS } from "@/content/paradigms/headings";
import { listContractedRows } from "@/content/paradigms/participles";
import { getEnclitic } from "@/content/paradigms/pronouns";
import {
  buildPersonTable,
  buildVerbListTable,
} from "@/content/paradigms/verb-tables";
import { getImperfect, getPerfect, getVerb } from "@/content/paradigms/verbs";
import { joinWords, prose, removeMarks } from "@/lib/course/course-text";
import type { CardDefinition, TableContent } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";
import { localizeParse } from "@/lib/morphology/describe-parse";
import { NUMBERS, type Tense } from "@/lib/morphology/parse";

function buildParticipleTable(tense: Tense): TableContent {
  return {
    headings: [HEADINGS.number, HEADINGS.masculine, HEADINGS.feminine],
    rows: NUMBERS.map((number) => [
      HEADINGS[number],
      getVerb("write", tense, { number }),
      getVerb("write", tense, { number, gender: "feminine" }),
    ]),
  };
}

export const PARTICIPLE_CARDS: CardDefinition[] = [
  {
    id: "active",
    title: { en: "The active participle", ar: "اسم الفاعل" },
    build: () => ({
      body: {
        en: prose`The active participle, “writing”, has *ā* after the first radical. It shows gender and number with the endings of the absolute state, and its *e* drops out before them. Only the feminine plural takes seyame.\n\nWithout vowels, ${removeMarks(getVerb("write", "activeParticiple"))} can be the participle or the perfect.`,
        ar: prose`اسم الفاعل نظير «كاتِب»، غير أن مدّه زقاف على الفاء لا يُكتب ألفًا. يؤنَّث ويُجمع بلواحق حالة الجزم، فتسقط حركة عينه. ولا يأخذ السيامي إلا جمع المؤنث.\n\nوفي نص غير مشكول تحتمل ${removeMarks(getVerb("write", "activeParticiple"))} اسم الفاعل والماضي.`,
      },
      table: buildParticipleTable("activeParticiple"),
    }),
  },
  {
    id: "gutturals",
    title: { en: "Before a guttural or rish", ar: "قبل حرف الحلق والريش" },
    build: () => ({
      body: {
        en: "When the last radical is rish or a guttural (the letters he, heth and ʿe), the *e* of the participle becomes *a*. You will meet this change in other verb patterns too.\n\nThe long *ā* after the first radical still tells the participle from the perfect.",
        ar: "إذا كانت لام الفعل حرفًا حلقيًا (هاء أو حاء أو عينًا) أو راء، قُلب رباص اسم الفاعل فتاحًا. وهذا مطّرد في الأوزان كلها.\n\nويبقى الزقاف على الفاء فارقًا بين اسم الفاعل والماضي.",
      },
      table: buildVerbListTable(
        ["hear", "open", "say"],
        ["perfect", "activeParticiple"]
      ),
    }),
  },
  {
    id: "present",
    title: { en: "The present tense", ar: "الزمن الحاضر" },
    build: () => {
      const femininePresent = joinWords(
        getVerb("write", "activeParticiple", { gender: "feminine" }),
        getEnclitic("1cs")
      );
      return {
        body: {
          en: prose`The participle with an enclitic pronoun is the present: “I write” or “I am writing”. In the third person the participle is enough.\n\nIt agrees with the subject, so a woman says ${femininePresent}.`,
          ar: prose`يُعبَّر عن الحاضر باسم الفاعل وبعده الضمير الرابط، كأنك تقول «كاتبٌ أنا» وتريد «أكتبُ». ويكفي اسم الفاعل وحده مع الغائب.\n\nوهو يطابق الفاعل، فتقول المرأة ${femininePresent}.`,
        },
        table: buildTenseTable("write", "present"),
      };
    },
  },
  {
    id: "contracted",
    title: { en: "The present in one word", ar: "الحاضر في كلمة واحدة" },
    build: () => ({
      body: {
        en: "The participle and its pronoun are spoken as one word, and are often written as one. The silent letters are then left out, and so is the nun of the plural *-in*.\n\nThese endings resemble those of the perfect. The long *ā* after the first radical shows that the form is a present.",
        ar: "يُنطق اسم الفاعل وضميره كلمة واحدة، وكثيرًا ما يُكتبان كذلك فتُحذف الحروف التي لا تُلفظ، ومعها نون الجمع.\n\nوهذه النهايات تشبه لواحق الماضي، لكن الزقاف على فاء الفعل يدل على أن الصيغة للحاضر.",
      },
      table: buildParadigmTable(listContractedRows("make")),
    }),
  },
  {
    id: "passive",
    title: { en: "The passive participle", ar: "اسم المفعول" },
    build: () => ({
      body: {
        en: prose`The passive participle has *i* after the second radical and keeps it before every ending.\n\nIt describes the result of an action: ${getVerb("write", "passiveParticiple")} is “written” or “it is written”, the usual way to introduce a quotation from Scripture.`,
        ar: prose`اسم المفعول على وزن «فْعِيل»، نظير «قتيل» بمعنى «مقتول»، وتبقى يوذه مع كل لاحقة.\n\nوهو يصف نتيجة الحدث: ${getVerb("write", "passiveParticiple")} «مكتوب»، وبها يُمهَّد عادة للاقتباس من الكتاب المقدس.`,
      },
      table: buildParticipleTable("passiveParticiple"),
    }),
  },
  {
    id: "to-be",
    title: { en: "The verb “to be”", ar: "فعل الكون" },
    build: () => ({
      body: {
        en: prose`The verb ${getVerb("be")} means “was”, “became” or “happened”. It ends in a vowel, so its endings differ a little from those you know.\n\nAfter a participle, a noun, an adjective or another verb, its first letter is usually silent: ${getAuxiliary("3ms")}, pronounced *wā*. That form builds the next two tenses.`,
        ar: prose`الفعل ${getVerb("be")} معناه «كان» أو «صار» أو «حدث». وهو معتل الآخر، فتختلف لواحقه قليلًا عما عرفت.\n\nوإذا جاء بعد اسم فاعل أو اسم أو صفة أو فعل لم تُلفظ هاؤه غالبًا: ${getAuxiliary("3ms")}، ويُنطق *wā*. وبه يُركَّب الزمنان التاليان.`,
      },
      table: buildPersonTable(
        [
          localizeParse({ tense: "perfect" }),
          localizeParse({ tense: "imperfect" }),
        ],
        (person) => [getPerfect("be", person), getImperfect("be", person)]
      ),
    }),
  },
  {
    id: "past-continuous",
    title: { en: "“Was writing”", ar: "الماضي المستمر" },
    build: () => ({
      body: {
        en: prose`A participle followed by ${getAuxiliary("3ms")} tells of continuous or repeated action in the past: “was writing” or “used to write”.\n\nThe participle shows gender and number, and “to be” shows the person.`,
        ar: prose`اسم الفاعل وبعده ${getAuxiliary("3ms")} يدل على حدث مستمر أو متكرر في الماضي، ويقابل «كان يكتب»، إلا أن فعل الكون يتأخر.\n\nيطابق اسم الفاعل فاعله في الجنس والعدد، ويُصرَّف فعل الكون مع الضمائر.`,
      },
      table: buildTenseTable("write", "pastContinuous", COMMON_PERSONS),
    }),
  },
  {
    id: "pluperfect",
    title: { en: "“Had written”", ar: "الماضي البعيد" },
    build: () => ({
      body: {
        en: prose`A perfect followed by ${getAuxiliary("3ms")} sets an action further back: “had written”. Both verbs show the person.\n\nStorytellers also use it as a plain past, so “wrote” is often the better translation.`,
        ar: prose`الماضي وبعده ${getAuxiliary("3ms")} يدل على حدث أسبق، ويقابل «كان قد كتب». ويُصرَّف الفعلان معًا.\n\nويكثر في السرد بمعنى الماضي البسيط، فتكون «كتب» أنسب في الترجمة أحيانًا كثيرة.`,
      },
      table: buildTenseTable("write", "pluperfect", COMMON_PERSONS),
    }),
  },
];
