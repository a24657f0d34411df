import { buildTenseTable } from "@/content/paradigms/clauses";
import { listCitationRows, PARSE_HEADINGS } from "@/content/paradigms/stems";
import {
  buildDerivationTable,
  buildVerbListTable,
} from "@/content/paradigms/verb-tables";
import { getImperfect, getVerb } from "@/content/paradigms/verbs";
import { getNoun } from "@/content/paradigms/words";
import { prose, removeMarks } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";
import { localizeParse } from "@/lib/morphology/describe-parse";
import type { Tense } from "@/lib/morphology/parse";

const OTHER_TENSES: Tense[] = [
  "imperative",
  "infinitive",
  "activeParticiple",
  "passiveParticiple",
];

export const PAEL_APHEL_CARDS: CardDefinition[] = [
  {
    id: "stems",
    title: { en: "One root, several stems", ar: "جذر واحد وأوزان عدة" },
    build: () => ({
      body: {
        en: prose`A root can be cast in several patterns, called stems, each with its own meaning. The Pael doubles the second radical, though the letter is written once.\n\nIt often makes the action stronger, or makes someone else do it: ${getVerb("buy")} is “buy” and ${getVerb("sell")} is “sell”. In “teach”, the alaph is no prefix: it stands for the yudh of the root. Some verbs have no Peal at all.`,
        ar: prose`يُصاغ الجذر على أوزان لكل منها معناه. ووزن فَعِّل نظير «فعَّل» في العربية: عينه مشددة، وإن لم تُرسم عليها شدة.\n\nويفيد التكثير أو التعدية غالبًا: فالفعل ${getVerb("buy")} «اشترى» يصير ${getVerb("sell")} «باع». وأولف «علّم» ليست زائدة، بل هي بدل من يوذ الجذر. ومن الأفعال ما لا مجرد له.`,
      },
      table: buildDerivationTable(
        [localizeParse({ stem: "peal" }), localizeParse({ stem: "pael" })],
        [
          ["buy", "sell"],
          ["drawNear", "bringNear"],
          ["learn", "teach"],
        ]
      ),
    }),
  },
  {
    id: "pael-perfect",
    title: { en: "The Pael perfect", ar: "ماضي فَعِّل" },
    build: () => ({
      body: {
        en: "The Pael has *a* after the first radical and *e* after the second: *qabbel*. Every stem uses the endings that you learned for the Peal.\n\nThe *e* drops out before *-at* and *-et*.",
        ar: "على فاء الفعل فتاح وعلى عينه المشددة رباص: *qabbel*. ولواحق الماضي واحدة في الأوزان كلها.\n\nويسقط الرباص قبل *-at* و*-et*.",
      },
      table: buildTenseTable("receive", "perfect"),
    }),
  },
  {
    id: "pael-imperfect",
    title: { en: "The Pael imperfect", ar: "مضارع فَعِّل" },
    build: () => ({
      body: {
        en: "Put the usual prefixes before *qabbel*. They have no vowel here, except the alaph of “I”.\n\nThe *e* of the stem drops out before every ending.",
        ar: "تدخل حروف المضارعة على *qabbel* ساكنة، إلا أولف المتكلم فتُحرَّك.\n\nويسقط رباص العين قبل كل لاحقة.",
      },
      table: buildTenseTable("receive", "imperfect"),
    }),
  },
  {
    id: "pael-other",
    title: { en: "The rest of the Pael", ar: "بقية صيغ فَعِّل" },
    build: () => ({
      body: {
        en: "The imperative looks like the perfect. The infinitive and both participles begin with *m-*, and the infinitive ends in *-u*.\n\nThe active participle has *e* and the passive has *a*. That vowel drops out before an ending, so their feminine and plural forms are identical.",
        ar: "الأمر على صورة الماضي. ويبدأ المصدر واسما الفاعل والمفعول بميم ساكنة، وينتهي المصدر باللاحقة *-u*.\n\nعين اسم الفاعل بالرباص وعين اسم المفعول بالفتاح، كما في «مُعلِّم» و«مُعلَّم». وتسقط هذه الحركة في المؤنث والجمع فتتطابق الصيغتان.",
      },
      table: buildParadigmTable(
        listCitationRows(["receive"], OTHER_TENSES),
        PARSE_HEADINGS
      ),
    }),
  },
  {
    id: "aphel-meaning",
    title: { en: "The Aphel: causing an action", ar: "أَفْعِل: وزن التعدية" },
    build: () => ({
      body: {
        en: prose`The Aphel puts *ʾa-* before the root, and usually means to make someone do what the Peal says: ${getVerb("wear")} is “wear” and ${getVerb("clothe")} is “clothe”. In “bring out”, the nun of the root is absorbed.\n\nSome Aphel verbs have no such sense, like ${getVerb("preach")} “preach”.`,
        ar: prose`وزن أَفْعِل نظير «أفعَل» في العربية: تُزاد أولف قبل الجذر فتفيد التعدية غالبًا، فالفعل ${getVerb("wear")} «لبس» يصير ${getVerb("clothe")} «ألبس». وفي «أخرج» تُدغم نون الجذر فيما بعدها.\n\nوقد يخلو الوزن من معنى التعدية، مثل ${getVerb("preach")} «كرز».`,
      },
      table: buildDerivationTable(
        [localizeParse({ stem: "peal" }), localizeParse({ stem: "aphel" })],
        [
          ["wear", "clothe"],
          ["beBaptized", "baptize"],
          ["goOut", "bringOut"],
        ]
      ),
    }),
  },
  {
    id: "aphel-perfect",
    title: { en: "The Aphel perfect", ar: "ماضي أَفْعِل" },
    build: () => ({
      body: {
        en: "After *ʾa-* the first radical has no vowel, and the second has *e*: *ʾašlem*.\n\nAs in the Pael, the *e* drops out before *-at* and *-et*.",
        ar: "على الأولف فتاح، وفاء الفعل ساكنة، وعلى عينه رباص: *ʾašlem*.\n\nويسقط الرباص قبل *-at* و*-et* كما في فَعِّل.",
      },
      table: buildTenseTable("handOver", "perfect"),
    }),
  },
  {
    id: "aphel-imperfect",
    title: { en: "The Aphel imperfect", ar: "مضارع أَفْعِل" },
    build: () => ({
      body: {
        en: "The personal prefix replaces the alaph and takes over its *a*. That vowel is the mark of the Aphel: *na-* and *ta-*, where the Peal has *ne-* and *te-*.\n\n“I will hand over” is identical to “he handed over”.",
        ar: "يحل حرف المضارعة محل الأولف ويأخذ فتاحها، كما تسقط همزة «أسلم» في «يُسلم». وهذا الفتاح علامة الوزن، إذ حرف المضارعة في فْعَل بالرباص.\n\nومضارع المتكلم يطابق ماضي الغائب.",
      },
      table: buildTenseTable("handOver", "imperfect"),
    }),
  },
  {
    id: "aphel-other",
    title: { en: "The rest of the Aphel", ar: "بقية صيغ أَفْعِل" },
    build: () => ({
      body: {
        en: "The imperative keeps the alaph and looks like the perfect. In the infinitive and the participles, *ma-* takes its place.\n\nAs in the Pael, the infinitive ends in *-u*, the active participle has *e* and the passive has *a*.",
        ar: "تبقى الأولف في الأمر فيأتي على صورة الماضي، وتحل محلها ميم بالفتاح في المصدر واسمَي الفاعل والمفعول.\n\nوكما في فَعِّل، ينتهي المصدر باللاحقة *-u*، وعين اسم الفاعل بالرباص، وعين اسم المفعول بالفتاح.",
      },
      table: buildParadigmTable(
        listCitationRows(["handOver"], OTHER_TENSES),
        PARSE_HEADINGS
      ),
    }),
  },
  {
    id: "gutturals",
    title: { en: "When e becomes a", ar: "قلب الرباص فتاحًا" },
    build: () => ({
      body: {
        en: prose`A final guttural or rish turns the *e* of both stems into *a*.\n\nThe two participles of such a verb are then identical: ${getVerb("send", "activeParticiple")} is both “sending” and “sent”.`,
        ar: prose`إذا كانت لام الفعل حرفًا حلقيًا أو راء قُلب رباص الوزنين فتاحًا.\n\nفيتطابق عندئذ اسما الفاعل والمفعول: ${getVerb("send", "activeParticiple")} «مُرسِل» و«مُرسَل» معًا.`,
      },
      table: buildVerbListTable(
        ["send", "praise", "makeKnown"],
        ["perfect", "imperfect"]
      ),
    }),
  },
  {
    id: "four-letter",
    title: { en: "Four-letter verbs", ar: "الفعل الرباعي" },
    build: () => ({
      body: {
        en: prose`Some verbs have four consonants, often because they come from a noun: ${getNoun("disciple")} “disciple” gives ${getVerb("makeDisciple")}.\n\nThey have the vowels and prefixes of the Pael, with two different letters in place of its doubled one.`,
        ar: prose`من الأفعال ما له أربعة أحرف، وكثير منها مشتق من اسم: فمن ${getNoun("disciple")} «تلميذ» يأتي ${getVerb("makeDisciple")} «تلمذ».\n\nوتُصرَّف كوزن فَعِّل، وفيها حرفان مختلفان مكان عينه المشددة.`,
      },
      table: buildVerbListTable(
        ["believe", "makeDisciple"],
        ["perfect", "imperfect"]
      ),
    }),
  },
  {
    id: "recognition",
    title: { en: "Telling the stems apart", ar: "التمييز بين الأوزان" },
    build: () => ({
      body: {
        en: prose`Look for a short *a* near the start. On the prefix it marks the Aphel, and on the first radical it marks the Pael.\n\nWithout vowels the stems often look alike: ${removeMarks(getImperfect("buy"))} is “he will buy” or “he will sell”.`,
        ar: prose`ابحث عن الفتاح في أول الكلمة: إن كان على الحرف الزائد فالوزن أَفْعِل، وإن كان على فاء الفعل فالوزن فَعِّل.\n\nوكثيرًا ما تتشابه الأوزان بلا تشكيل: ${removeMarks(getImperfect("buy"))} «سيشتري» أو «سيبيع».`,
      },
      table: buildParadigmTable(
        listCitationRows(
          ["buy", "sell", "preach"],
          ["perfect", "imperfect", "activeParticiple"]
        ),
        PARSE_HEADINGS
      ),
    }),
  },
];
