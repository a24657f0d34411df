import { buildTenseTable, getNegation } from "@/content/paradigms/clauses";
import {
  PLURAL_VERB_PERSONS,
  SECOND_PERSONS,
  SINGULAR_VERB_PERSONS,
} from "@/content/paradigms/conjugation";
import { EXAMPLE_HEADINGS } from "@/content/paradigms/headings";
import { listCitationRows, PARSE_HEADINGS } from "@/content/paradigms/stems";
import { listImperfectSentenceRows } from "@/content/paradigms/verb-sentences";
import { buildVerbListTable } from "@/content/paradigms/verb-tables";
import { getImperfect, getVerb } from "@/content/paradigms/verbs";
import { joinWords, prose } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";

export const PEAL_IMPERFECT_CARDS: CardDefinition[] = [
  {
    id: "singular",
    title: { en: "The imperfect: singular", ar: "المضارع مع المفرد" },
    build: () => ({
      body: {
        en: "The imperfect tells of what will or may happen. A prefix shows the person: *ne-* for “he”, *te-* for “she” and “you”, *ʾe-* for “I”.\n\nThe feminine “you” also adds *-in*, and the stem vowel drops out before it.",
        ar: "يدل المضارع السرياني على ما سيقع أو قد يقع. وحرف المضارعة للغائب نون لا ياء، وللغائبة والمخاطَب تاء، وللمتكلم أولف.\n\nوتُزاد للمخاطَبة اللاحقة *-in* كما في «تكتبين»، فتسقط حركة عين الفعل.",
      },
      table: buildTenseTable("write", "imperfect", SINGULAR_VERB_PERSONS),
    }),
  },
  {
    id: "plural",
    title: { en: "The imperfect: plural", ar: "المضارع مع الجمع" },
    build: () => ({
      body: {
        en: "“They” has the prefix *ne-* and “you” has *te-*. Both add *-un* in the masculine and *-ān* in the feminine, and lose the stem vowel.\n\n“We” has *ne-* and no ending.",
        ar: "حرف المضارعة للغائبين والغائبات نون، وللمخاطَبين والمخاطَبات تاء. وتُزاد *-un* للمذكر و*-ān* للمؤنث، فتسقط حركة عين الفعل.\n\nوللمتكلمين نون بلا لاحقة، كما في «نكتب».",
      },
      table: buildTenseTable("write", "imperfect", PLURAL_VERB_PERSONS),
    }),
  },
  {
    id: "shared-forms",
    title: { en: "One form, two meanings", ar: "صيغة واحدة لمعنيين" },
    build: () => ({
      body: {
        en: "In the imperfect of every verb, “he” and “we” are identical, and so are “she” and “you (m. sg.)”. Look for a subject nearby, or follow the sense.\n\nWestern texts often add a silent yudh to the “she” form to set it apart.",
        ar: "تتطابق في مضارع كل فعل صيغتا «هي» و«أنتَ» كما في العربية، وتتطابق كذلك صيغتا «هو» و«نحن». فابحث عن الفاعل أو احتكم إلى السياق.\n\nوكثيرًا ما تزيد النصوص الغربية على صيغة «هي» يوذ لا تُلفظ، تمييزًا لها.",
      },
      table: buildTenseTable("write", "imperfect", [
        "3ms",
        "1cp",
        "3fs",
        "2ms",
      ]),
    }),
  },
  {
    id: "stem-vowel",
    title: { en: "The stem vowel", ar: "حركة عين المضارع" },
    build: () => ({
      body: {
        en: "Most verbs have *o* in the imperfect, written with the sign for *u*. Verbs with *e* in the perfect usually have *a*, as do most that end in heth, ʿe or rish.\n\nA few, like “make” and “buy”, have *e*. Learn each verb’s imperfect together with its perfect.",
        ar: "عين المضارع في أكثر الأفعال بالعصاص. وتكون بالفتاح غالبًا إذا كان الماضي بالرباص، أو كانت لام الفعل حرفًا حلقيًا أو راء، كما في «يفتَح» و«يسمَع».\n\nوهي بالرباص في أفعال قليلة، منها «صنع» و«اشترى». فاحفظ مضارع كل فعل مع ماضيه.",
      },
      table: buildVerbListTable(
        ["kill", "fear", "open", "hear", "make", "buy"],
        ["perfect", "imperfect"]
      ),
    }),
  },
  {
    id: "usage",
    title: { en: "More than a future", ar: "استعمالات المضارع" },
    build: () => ({
      body: {
        en: prose`The imperfect also expresses a wish: ${getImperfect("write")} can be “let him write”. It is not the ordinary present, which uses the participle.\n\nAfter dalath it means “that he may write” or simply “to write”. In “he wanted to write”, both verbs show the person.`,
        ar: prose`يفيد المضارع الطلب أيضًا، فقد تعني ${getImperfect("write")} «ليكتبْ». أما الحاضر فيُعبَّر عنه عادة باسم الفاعل لا بالمضارع.\n\nوإذا سبقته الدولث قابل «أنْ يكتب» أو «لكي يكتب».`,
      },
      table: buildParadigmTable(listImperfectSentenceRows(), EXAMPLE_HEADINGS),
    }),
  },
  {
    id: "imperative",
    title: { en: "The imperative", ar: "الأمر" },
    build: () => ({
      body: {
        en: prose`To give a command, take the prefix off the imperfect: ${getImperfect("write", "2ms")} gives ${getVerb("write", "imperative")}, and ${getImperfect("make", "2ms")} gives ${getVerb("make", "imperative")}.\n\nThe stem vowel stays in all four forms. The final yudh and waw are silent, so the first three sound alike.`,
        ar: prose`يُصاغ الأمر بحذف حرف المضارعة، بلا همزة وصل: فمن ${getImperfect("write", "2ms")} يأتي ${getVerb("write", "imperative")}، ومن ${getImperfect("make", "2ms")} يأتي ${getVerb("make", "imperative")}.\n\nتبقى حركة العين في الصيغ الأربع. واليوذ والواو في الآخر لا تُلفظان، فتتفق الصيغ الثلاث الأولى في النطق.`,
      },
      table: buildTenseTable("write", "imperative", SECOND_PERSONS),
    }),
  },
  {
    id: "prohibition",
    title: { en: "Saying “do not”", ar: "النهي" },
    build: () => ({
      body: {
        en: prose`The imperative is never made negative. Use ${getNegation()} with the imperfect, as in the commandment ${joinWords(getNegation(), getImperfect("kill", "2ms"))} “do not kill”.\n\nThe same words can also mean “you will not kill”.`,
        ar: prose`لا يُنفى الأمر، بل يكون النهي بالأداة ${getNegation()} مع المضارع كما في العربية، ومنه الوصية ${joinWords(getNegation(), getImperfect("kill", "2ms"))} «لا تقتلْ».\n\nولا جزم في الفعل السرياني، فتبقى النون في آخره، وتحتمل العبارة معنى «لن تقتل» أيضًا.`,
      },
      table: buildTenseTable("write", "prohibition", SECOND_PERSONS),
    }),
  },
  {
    id: "infinitive",
    title: { en: "The infinitive", ar: "المصدر الميمي" },
    build: () => ({
      body: {
        en: prose`The infinitive has the prefix *me-* and the vowel *a*, whatever the vowel of the imperfect. It usually follows lamadh: ${getVerb("write", "infinitive")} “to write”. It does not change for person.\n\nCompare it with the other forms you now know.`,
        ar: prose`أول المصدر ميم بالرباص، وعلى عينه فتاح مهما كانت حركة المضارع. وتسبقه اللومذ غالبًا: ${getVerb("write", "infinitive")} «أن يكتب» أو «للكتابة». ولا يتغير بتغير الفاعل.\n\nقارنه بالصيغ التي عرفتها حتى الآن.`,
      },
      table: buildParadigmTable(
        listCitationRows(
          ["write"],
          ["perfect", "imperfect", "imperative", "infinitive"]
        ),
        PARSE_HEADINGS
      ),
    }),
  },
];
