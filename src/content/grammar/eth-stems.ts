import { buildTenseTable } from "@/content/paradigms/clauses";
import { listCitationRows, PARSE_HEADINGS } from "@/content/paradigms/stems";
import {
  buildDerivationTable,
  buildVerbListTable,
} from "@/content/paradigms/verb-tables";
import { getVerb } from "@/content/paradigms/verbs";
import { getWord } from "@/content/paradigms/words";
import { type CourseText, prose } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";
import { localizeParse } from "@/lib/morphology/describe-parse";

const VOICE_HEADINGS: [CourseText, CourseText] = [
  { en: "Active", ar: "المعلوم" },
  { en: "Passive", ar: "المجهول" },
];

export const ETH_STEM_CARDS: CardDefinition[] = [
  {
    id: "meaning",
    title: { en: "Passive and reflexive", ar: "المجهول والمطاوعة" },
    build: () => ({
      body: {
        en: prose`Each active stem has a partner that begins with *ʾet-*: the Ethpeel for the Peal, the Ethpaal for the Pael and the Ettaphal for the Aphel.\n\nThe partner is passive (“be written”) or reflexive (“bring oneself near”). The doer, if named, usually follows ${getWord("ܡܶܢ", "preposition")}.`,
        ar: prose`لا يُبنى الفعل للمجهول بتغيير حركاته كما في العربية، بل بزيادة *ʾet-* في أوله: إتْفْعِل من فْعَل، وإتْفَعَّل من فَعِّل، وإتَّفْعَل من أَفْعِل.\n\nوتفيد هذه الأوزان المجهول («كُتِب») أو المطاوعة («تقرّب»). وإذا ذُكر الفاعل جاء غالبًا بعد ${getWord("ܡܶܢ", "preposition")}.`,
      },
      table: buildDerivationTable(VOICE_HEADINGS, [
        ["write", "beWritten"],
        ["receive", "beReceived"],
        ["add", "beAdded"],
      ]),
    }),
  },
  {
    id: "ethpeel-perfect",
    title: { en: "The Ethpeel perfect", ar: "ماضي إتْفْعِل" },
    build: () => ({
      body: {
        en: "After *ʾet-* the first radical has no vowel, and the second has *e*: *ʾetqṭel*.\n\nBefore *-at* and *-et* that *e* drops out and the first radical takes *a*: *ʾetqaṭl-*.",
        ar: "فاء الفعل ساكنة بعد *ʾet-*، وعلى عينه رباص: *ʾetqṭel*.\n\nوقبل *-at* و*-et* يسقط الرباص وتُحرَّك الفاء بالفتاح: *ʾetqaṭl-*.",
      },
      table: buildTenseTable("beKilled", "perfect"),
    }),
  },
  {
    id: "ethpeel-imperfect",
    title: { en: "The Ethpeel imperfect", ar: "مضارع إتْفْعِل" },
    build: () => ({
      body: {
        en: "The personal prefix replaces the alaph, giving *net-* and *tet-*. Before an ending *-qṭel* changes to *-qaṭl-*, as in the perfect.\n\nThe “I” form is identical to the “he” form of the perfect.",
        ar: "يحل حرف المضارعة محل الأولف وتبقى تاء الوزن: *net-* و*tet-*. وقبل اللاحقة تسكن العين وتُحرَّك الفاء بالفتاح كما في الماضي.\n\nومضارع المتكلم يطابق ماضي الغائب.",
      },
      table: buildTenseTable("beKilled", "imperfect"),
    }),
  },
  {
    id: "ethpaal-perfect",
    title: { en: "The Ethpaal perfect", ar: "ماضي إتْفَعَّل" },
    build: () => ({
      body: {
        en: "The Ethpaal doubles the second radical, like the Pael, and has *a* on both sides of it: *ʾetqarrab*.\n\nThe second *a* drops out before *-at* and *-et*. Doubling is not written, so those two forms look like the Ethpeel.",
        ar: "وزن إتْفَعَّل نظير «تفعَّل»: عينه مشددة، وعلى فائه وعينه فتاح: *ʾetqarrab*.\n\nويسقط فتاح العين قبل *-at* و*-et*. ولأن الشدة لا تُرسم تشبه هاتان الصيغتان وزن إتْفْعِل.",
      },
      table: buildTenseTable("approach", "perfect"),
    }),
  },
  {
    id: "ethpaal-imperfect",
    title: { en: "The Ethpaal imperfect", ar: "مضارع إتْفَعَّل" },
    build: () => ({
      body: {
        en: "The prefixes are those of the Ethpeel, and the second *a* drops out before every ending.\n\nForms with an ending are therefore spelled alike in the two stems. A dictionary tells you which stem a verb uses.",
        ar: "تدخل حروف المضارعة كما في إتْفْعِل، ويسقط فتاح العين قبل كل لاحقة.\n\nولذلك تُكتب الصيغ ذوات اللواحق في الوزنين بصورة واحدة، والمعجم يدلك على وزن الفعل.",
      },
      table: buildTenseTable("approach", "imperfect"),
    }),
  },
  {
    id: "imperative",
    title: { en: "Eth- imperatives", ar: "الأمر من إتْفْعِل وإتْفَعَّل" },
    build: () => ({
      body: {
        en: prose`The Ethpaal imperative looks like its perfect. You will hear ${getVerb("haveMercy", "imperative")} “have mercy” throughout the liturgy.\n\nThe Ethpeel imperative, as in “be planted”, has *a* after the first radical and no vowel after the second. Western texts often shorten the Ethpaal in the same way.`,
        ar: prose`أمر إتْفَعَّل على صورة ماضيه، ومنه ${getVerb("haveMercy", "imperative")} «ارحمْ» الذي يتردد في الصلوات.\n\nأما أمر إتْفْعِل ففاؤه بالفتاح وعينه ساكنة، كما في آخر أفعال الجدول. وكثيرًا ما تُسكِّن النصوص الغربية عين إتْفَعَّل في الأمر أيضًا.`,
      },
      table: buildVerbListTable(
        ["haveMercy", "approach", "bePlanted"],
        ["perfect", "imperative"]
      ),
    }),
  },
  {
    id: "participles",
    title: { en: "Participles and infinitives", ar: "اسم الفاعل والمصدر" },
    build: () => ({
      body: {
        en: prose`Each Eth- stem has one participle. It begins with *met-*, and so does the infinitive, which ends in *-u*.\n\nThis participle describes something in progress: ${getVerb("beWritten", "activeParticiple")} is “being written”, while ${getVerb("write", "passiveParticiple")} is “already written”.`,
        ar: prose`لكل من هذه الأوزان اسم فاعل يبدأ بالمقطع *met-*، ولا اسم مفعول له. وبالمقطع نفسه يبدأ المصدر، وينتهي باللاحقة *-u*.\n\nويدل اسم الفاعل هنا على حدث جارٍ: ${getVerb("beWritten", "activeParticiple")} «يُكتَب»، أما ${getVerb("write", "passiveParticiple")} فمعناه «مكتوب».`,
      },
      table: buildParadigmTable(
        listCitationRows(
          ["beWritten", "beReceived"],
          ["activeParticiple", "infinitive"]
        ),
        PARSE_HEADINGS
      ),
    }),
  },
  {
    id: "sibilants",
    title: { en: "When the taw moves", ar: "تأخير التاء وإبدالها" },
    build: () => ({
      body: {
        en: prose`If the root begins with semkath, shin, zayn or sadhe, the taw of the prefix changes places with it, as in ${getVerb("understand")} “understand”.\n\nAfter zayn the taw also becomes dalath, and after sadhe it becomes teth. Undo the change to find the root.`,
        ar: prose`إذا كانت فاء الفعل سمكث أو شين أو زاين أو صودي تأخرت عنها تاء الوزن، كما في ${getVerb("understand")} «فهم».\n\nوتُبدل التاء دالًا بعد الزاي وطاء بعد الصاد، تمامًا كما في «ازدحم» و«اصطبر». فاحذفها لتصل إلى الجذر.`,
      },
      table: buildDerivationTable(VOICE_HEADINGS, [
        ["hear", "beHeard"],
        ["send", "beSent"],
        ["sell", "beSold"],
        ["crucify", "beCrucified"],
      ]),
    }),
  },
  {
    id: "ettaphal",
    title: { en: "The Ettaphal", ar: "وزن إتَّفْعَل" },
    build: () => ({
      body: {
        en: "In the passive of the Aphel, the alaph of the stem turns into a second taw.\n\nThe Ettaphal is rare, and occurs mostly with weak roots. Many Aphel verbs use the Ethpeel or the Ethpaal as their passive, so for now it is enough to recognize the two taws.",
        ar: "في مجهول أَفْعِل تُقلب أولف الوزن تاء ثانية.\n\nوهذا الوزن قليل، وأكثر وروده في الأفعال المعتلة. وكثير من أفعال أَفْعِل مجهولها على إتْفْعِل أو إتْفَعَّل، فيكفيك الآن أن تعرفه بتاءيه.",
      },
      table: buildDerivationTable(
        [localizeParse({ stem: "aphel" }), localizeParse({ stem: "ettaphal" })],
        [
          ["add", "beAdded"],
          ["lift", "beLifted"],
          ["awaken", "beAwakened"],
        ]
      ),
    }),
  },
];
