import { buildTenseTable } from "@/content/paradigms/clauses";
import { HEADINGS } from "@/content/paradigms/headings";
import {
  buildDerivationTable,
  buildKeyFormTable,
  buildVerbListTable,
} from "@/content/paradigms/verb-tables";
import {
  getImperfect,
  getPerfect,
  getVerb,
  type VerbKey,
} from "@/content/paradigms/verbs";
import {
  listWeakClassRows,
  WEAK_CLASS_HEADINGS,
} from "@/content/paradigms/weak-verbs";
import { prose } from "@/lib/course/course-text";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";
import { localizeParse } from "@/lib/morphology/describe-parse";
import { getGloss } from "@/lib/morphology/entry";

const PARTICIPLE_VERBS: VerbKey[] = ["rise", "put", "enter", "see", "call"];

export const WEAK_VERB_CARDS: CardDefinition[] = [
  {
    id: "classes",
    title: { en: "What makes a verb weak", ar: "أنواع الفعل غير السالم" },
    build: () => ({
      body: {
        en: "Alaph, waw, yudh and nun easily turn into vowels or disappear. A verb that loses a radical in this way is called weak, as is one whose last two radicals are the same. All others are strong.\n\nFew weak verbs are irregular: each class has its own rules, and the dictionary form shows the class.",
        ar: "الأولف والواو واليوذ تُقلب مدًّا أو تسقط كحروف العلة في العربية، وتزيد السريانية عليها النون في أول الجذر. ويلحق بهذه الأفعال المضاعف.\n\nوالشاذ من هذه الأفعال قليل: لكل نوع قواعده، وصيغة المعجم تدل على النوع.",
      },
      table: buildParadigmTable(listWeakClassRows(), WEAK_CLASS_HEADINGS),
    }),
  },
  {
    id: "first-nun",
    title: { en: "First-nun verbs", ar: "الفعل النوني الفاء" },
    build: () => ({
      body: {
        en: prose`The perfect is regular. After a prefix the nun is nearly always absorbed by the second radical, which doubles, and most of these verbs drop it in the imperative too.\n\nSo the nun of ${getImperfect("goOut")} is the prefix, as ${getImperfect("goOut", "1cs")} “I will go out” shows.`,
        ar: prose`الماضي قياسي. وبعد حرف المضارعة وميم المصدر تُدغم النون غالبًا في عين الفعل فلا تُكتب، وتسقط في أمر أكثر هذه الأفعال.\n\nفنون ${getImperfect("goOut")} حرف مضارعة، بدليل ${getImperfect("goOut", "1cs")} «سأخرج».`,
      },
      table: buildKeyFormTable(["goOut", "take"]),
    }),
  },
  {
    id: "first-alaph",
    title: { en: "First-alaph verbs", ar: "الفعل المهموز الفاء" },
    build: () => ({
      body: {
        en: prose`An initial alaph needs a vowel, so the perfect begins with *ʾe-*. After a prefix the alaph merges into a long vowel, written with the sign for *e* if the stem vowel is *o*, and with the sign for *i* if it is *a*.\n\nThe “I” form has only one alaph: ${getImperfect("eat", "1cs")}.`,
        ar: prose`لا تسكن الأولف في أول الكلمة، فتُحرَّك في الماضي بالرباص. وبعد حرف المضارعة تصير مدًّا لحركته، وهي الرباص إن كانت عين المضارع بالعصاص، والحباص إن كانت بالفتاح.\n\nوتُكتب للمتكلم أولف واحدة، كما في «آكل»: ${getImperfect("eat", "1cs")}.`,
      },
      table: buildKeyFormTable(["eat", "say"]),
    }),
  },
  {
    id: "first-yudh",
    title: { en: "First-yudh verbs", ar: "المثال اليائي" },
    build: () => ({
      body: {
        en: prose`Where a strong verb has no vowel after its first radical, the yudh is read *i*. After a prefix it is written as alaph, so these verbs then look like “say”.\n\nTwo common verbs lose the yudh instead: “know”, below, and ${getVerb("sit")} “sit”, whose imperfect is ${getImperfect("sit")}.`,
        ar: prose`حيث تسكن فاء الفعل السالم تُلفظ اليوذ *i*. وبعد حرف المضارعة تُكتب أولف، فيشبه الفعلُ المهموزَ.\n\nوتسقط اليوذ في فعلين شائعين كما تسقط واو «وعد» في «يعد»: «عرف» الذي في الجدول، والفعل ${getVerb("sit")} «جلس» ومضارعه ${getImperfect("sit")}.`,
      },
      table: buildKeyFormTable(["learn", "know"]),
    }),
  },
  {
    id: "hollow",
    title: { en: "Hollow verbs", ar: "الفعل الأجوف" },
    build: () => ({
      body: {
        en: prose`A hollow verb has a long vowel in place of its middle radical: *ā* in the perfect and *u* in the imperfect. That vowel never drops out, and the prefixes *n-* and *t-* need no vowel.\n\nTwo verbs differ: “put” has *i* in the imperfect, and ${getVerb("die")} “die” has *i* in the perfect.`,
        ar: prose`عين الأجوف مدّ: زقاف في الماضي وعصاص في المضارع، مثل «قام يقوم». ولا يسقط المد قبل أي لاحقة، بخلاف «قمتُ». ونون المضارعة وتاؤها ساكنتان.\n\nويخالف فعلان: «وضع» مضارعه بالحباص، والفعل ${getVerb("die")} «مات» ماضيه بالحباص.`,
      },
      table: buildKeyFormTable(["rise", "put"]),
    }),
  },
  {
    id: "geminate",
    title: { en: "Geminate verbs", ar: "الفعل المضاعف" },
    build: () => ({
      body: {
        en: "When the last two radicals are the same, as in *ʿ-l-l*, the Peal writes the letter once. The short *a* of the perfect tells these verbs from hollow ones.\n\nAfter a prefix the first radical doubles, so the imperfect looks like that of a first-nun verb.",
        ar: "إذا تماثلت عين الفعل ولامه كُتبتا في فْعَل حرفًا واحدًا، كما في «مدّ». وفتاح الماضي يميّز المضاعف من الأجوف.\n\nوبعد حرف المضارعة تُشدَّد فاء الفعل، فيشبه مضارعه مضارع النوني الفاء.",
      },
      table: buildKeyFormTable(["enter", "suffer"]),
    }),
  },
  {
    id: "third-weak-perfect",
    title: { en: "Third-weak verbs: perfect", ar: "ماضي الفعل الناقص" },
    build: () => ({
      body: {
        en: prose`In this large class the last radical behaves as a yudh, which merges with the endings. The waw of “they” is pronounced here.\n\nA few verbs end in *-i*, like ${getVerb("rejoice")} “he rejoiced”, with ${getPerfect("rejoice", "3fs")} for “she” and ${getPerfect("rejoice", "3mp")} for “they”.`,
        ar: prose`لام الناقص يوذ تمتزج باللواحق، كما في «بنى، بنَيْتَ، بنَوْا». وواو الجماعة تُلفظ هنا.\n\nوقليل من هذه الأفعال آخره حباص، مثل ${getVerb("rejoice")} «فرح»، وللغائبة ${getPerfect("rejoice", "3fs")}، وللغائبين ${getPerfect("rejoice", "3mp")}.`,
      },
      table: buildTenseTable("see", "perfect"),
    }),
  },
  {
    id: "third-weak-imperfect",
    title: { en: "Third-weak verbs: imperfect", ar: "مضارع الفعل الناقص" },
    build: () => ({
      body: {
        en: prose`The prefixes are regular, and the form ends in *-ē*. That vowel merges with *-un* into *-on*, which is written the same way, and the yudh of the root returns before *-ān*.\n\nThe imperative is ${getVerb("see", "imperative")} and the infinitive is ${getVerb("see", "infinitive")}.`,
        ar: prose`حروف المضارعة قياسية، وآخر الفعل *-ē*. وتمتزج هذه الحركة باللاحقة *-un* فتصير *-on* والرسم واحد، وتعود يوذ الجذر قبل *-ān*.\n\nالأمر ${getVerb("see", "imperative")}، والمصدر ${getVerb("see", "infinitive")}.`,
      },
      table: buildTenseTable("see", "imperfect"),
    }),
  },
  {
    id: "participles",
    title: { en: "Weak participles", ar: "اسم الفاعل من غير السالم" },
    build: () => ({
      body: {
        en: prose`A weak first radical leaves the active participle regular. Hollow and geminate verbs put an alaph in the middle, which in hollow verbs becomes yudh before an ending.\n\nThird-weak participles end in *-ē*, with the masculine plural in *-ēn*: ${getVerb("see", "activeParticiple", { number: "plural" })}.`,
        ar: prose`اسم الفاعل قياسي إذا كانت العلة في فاء الفعل. وفي وسطه من الأجوف والمضاعف أولف كهمزة «قائم»، وتصير في الأجوف يوذ قبل اللاحقة.\n\nوآخره من الناقص *-ē*، وفي جمع المذكر *-ēn*: ${getVerb("see", "activeParticiple", { number: "plural" })}.`,
      },
      table: {
        headings: [HEADINGS.meaning, HEADINGS.masculine, HEADINGS.feminine],
        rows: PARTICIPLE_VERBS.map((verb) => [
          getGloss(getVerb(verb)),
          getVerb(verb, "activeParticiple"),
          getVerb(verb, "activeParticiple", { gender: "feminine" }),
        ]),
      },
    }),
  },
  {
    id: "derived",
    title: {
      en: "Weak roots in other stems",
      ar: "غير السالم في الأوزان المزيدة",
    },
    build: () => ({
      body: {
        en: prose`In the Aphel a first nun is absorbed, a first yudh usually becomes waw, and a hollow verb has *i*.\n\nOutside the Peal, the “he” form of a third-weak perfect always ends in *-i*, like the Pael ${getVerb("pray")} “he prayed”.`,
        ar: prose`في وزن أَفْعِل تُدغم نون النوني، وتُقلب يوذ المثال واوًا غالبًا، ويأتي الأجوف بالحباص.\n\nوماضي الناقص في الأوزان المزيدة كلها آخره حباص، مثل ${getVerb("pray")} «صلّى» من وزن فَعِّل.`,
      },
      table: buildDerivationTable(
        [localizeParse({ stem: "peal" }), localizeParse({ stem: "aphel" })],
        [
          ["goOut", "bringOut"],
          ["know", "makeKnown"],
          ["rise", "raise"],
          ["enter", "bringIn"],
          ["come", "bring"],
        ]
      ),
    }),
  },
  {
    id: "irregular",
    title: { en: "Four irregular verbs", ar: "أربعة أفعال شاذة" },
    build: () => ({
      body: {
        en: prose`Learn these by heart. The verbs ${getVerb("go")} “go” and ${getVerb("come")} “come” drop their alaph in the imperative, and the lamadh of “go” is silent in forms like ${getPerfect("go", "3fs")} “she went”.\n\nThe verb ${getVerb("give")} “give” takes its imperfect from another root, and ${getVerb("goUp")} “go up” loses its lamadh in both forms below.`,
        ar: prose`هذه أفعال تُحفظ. تسقط الأولف في أمر ${getVerb("go")} «ذهب» وأمر ${getVerb("come")} «أتى»، ولا تُلفظ اللومذ في مثل ${getPerfect("go", "3fs")} «ذهبَتْ».\n\nومضارع ${getVerb("give")} «وهب، أعطى» من جذر آخر، وتسقط لومذ ${getVerb("goUp")} «صعد» في المضارع والأمر.`,
      },
      table: buildVerbListTable(
        ["go", "come", "give", "goUp"],
        ["imperfect", "imperative"]
      ),
    }),
  },
];
