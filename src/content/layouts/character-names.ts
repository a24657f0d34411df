import { EASTERN_VOWELS, LETTERS, WESTERN_VOWELS } from "@/content/alphabet";
import type { LocalizedText } from "@/lib/locale";

const SIGN_NAMES: Record<string, LocalizedText> = {
  " ": { en: "space", ar: "مسافة" },
  "\u0700": { en: "end of paragraph", ar: "نهاية الفقرة" },
  "\u0701": { en: "full stop above the line", ar: "نقطة وقف فوق السطر" },
  "\u0702": { en: "full stop below the line", ar: "نقطة وقف تحت السطر" },
  "\u0703": { en: "colon above the line", ar: "نقطتان فوق السطر" },
  "\u0704": { en: "colon below the line", ar: "نقطتان تحت السطر" },
  "\u0705": { en: "horizontal colon", ar: "نقطتان أفقيتان" },
  "\u0706": { en: "colon skewed left", ar: "نقطتان مائلتان إلى اليسار" },
  "\u0707": { en: "colon skewed right", ar: "نقطتان مائلتان إلى اليمين" },
  "\u0708": {
    en: "skewed colon above the line",
    ar: "نقطتان مائلتان فوق السطر",
  },
  "\u0709": {
    en: "skewed colon below the line",
    ar: "نقطتان مائلتان تحت السطر",
  },
  "\u070A": { en: "contraction sign", ar: "علامة الاختزال" },
  "\u070B": { en: "Harklean obelus", ar: "الأوبيلوس الحرقلي" },
  "\u070C": { en: "Harklean metobelus", ar: "الميتوبيلوس الحرقلي" },
  "\u070D": { en: "Harklean asterisk", ar: "النجمة الحرقلية" },
  "\u070F": { en: "abbreviation line", ar: "خط الاختصار" },
  "\u0711": { en: "superscript alaph", ar: "أولف فوقية" },
  "\u0714": { en: "Garshuni gamal", ar: "جومل كرشونية" },
  "\u0716": { en: "dotless dalath or rish", ar: "دولث أو ريش بلا نقطة" },
  "\u071C": { en: "Garshuni teth", ar: "طيث كرشونية" },
  "\u071E": { en: "yudh-he", ar: "يوذ-هي" },
  "\u0724": { en: "final semkath", ar: "سمكث نهائية" },
  "\u0727": { en: "reversed pe", ar: "في معكوسة" },
  "\u072D": { en: "Persian bheth", ar: "بيث فارسية" },
  "\u072E": { en: "Persian ghamal", ar: "جومل فارسية" },
  "\u072F": { en: "Persian dhalath", ar: "دولث فارسية" },
  "\u0731": { en: "pthaha below", ar: "الفتاح السفلي" },
  "\u0734": { en: "zqapha below", ar: "الزقاف السفلي" },
  "\u0737": { en: "rbasa below", ar: "الرباص السفلي" },
  "\u073B": { en: "hbasa below", ar: "الحباص السفلي" },
  "\u073E": { en: "ʿsasa below", ar: "العصاص السفلي" },
  "\u0740": { en: "feminine dot", ar: "نقطة التأنيث" },
  "\u0741": { en: "qushshaya", ar: "التقشية" },
  "\u0742": { en: "rukkakha", ar: "التركيخ" },
  "\u0743": { en: "two vertical dots above", ar: "نقطتان عموديتان فوق الحرف" },
  "\u0744": { en: "two vertical dots below", ar: "نقطتان عموديتان تحت الحرف" },
  "\u0745": { en: "three dots above", ar: "ثلاث نقاط فوق الحرف" },
  "\u0746": { en: "three dots below", ar: "ثلاث نقاط تحت الحرف" },
  "\u0747": { en: "oblique line above", ar: "خط مائل فوق الحرف" },
  "\u0748": { en: "oblique line below", ar: "خط مائل تحت الحرف" },
  "\u0749": { en: "music sign", ar: "علامة اللحن" },
  "\u074A": { en: "barrekh", ar: "علامة بارِخ" },
  "\u074D": { en: "Sogdian zhain", ar: "زاين صغدية" },
  "\u074E": { en: "Sogdian khaph", ar: "كوف صغدية" },
  "\u074F": { en: "Sogdian fe", ar: "في صغدية" },
  "\u0303": { en: "tilde above", ar: "خط متموج فوق الحرف" },
  "\u0304": { en: "line above", ar: "خط فوق الحرف" },
  "\u0307": { en: "dot above", ar: "نقطة فوق الحرف" },
  "\u0308": { en: "seyame", ar: "السيامي" },
  "\u030A": { en: "ring above", ar: "حلقة فوق الحرف" },
  "\u0323": { en: "dot below", ar: "نقطة تحت الحرف" },
  "\u0324": { en: "two dots below", ar: "نقطتان تحت الحرف" },
  "\u0325": { en: "ring below", ar: "حلقة تحت الحرف" },
  "\u032D": { en: "circumflex below", ar: "زاوية تحت الحرف" },
  "\u032E": { en: "breve below", ar: "قوس تحت الحرف" },
  "\u0330": { en: "tilde below", ar: "خط متموج تحت الحرف" },
  "\u0331": { en: "linea occultans", ar: "المبطِّل" },
  "\u0621": { en: "hamza", ar: "همزة" },
  "\u064B": { en: "fathatan", ar: "تنوين الفتح" },
  "\u064C": { en: "dammatan", ar: "تنوين الضم" },
  "\u064D": { en: "kasratan", ar: "تنوين الكسر" },
  "\u064E": { en: "fatha", ar: "فتحة" },
  "\u064F": { en: "damma", ar: "ضمة" },
  "\u0650": { en: "kasra", ar: "كسرة" },
  "\u0651": { en: "shadda", ar: "شدة" },
  "\u0652": { en: "sukun", ar: "سكون" },
  "\u0653": { en: "madda", ar: "مدة" },
  "\u0654": { en: "hamza above", ar: "همزة فوق الحرف" },
  "\u0655": { en: "hamza below", ar: "همزة تحت الحرف" },
  "\u0670": { en: "superscript alif", ar: "ألف خنجرية" },
  "\u0640": { en: "joining line", ar: "تطويل" },
  "\u200C": { en: "separate letters", ar: "فصل الحروف" },
  "\u200D": { en: "join letters", ar: "وصل الحروف" },
  "\u2670": { en: "West Syriac cross", ar: "الصليب السرياني الغربي" },
  "\u2671": { en: "East Syriac cross", ar: "الصليب السرياني الشرقي" },
  "\u060C": { en: "comma", ar: "فاصلة" },
  "\u061B": { en: "semicolon", ar: "فاصلة منقوطة" },
  "\u061F": { en: "question mark", ar: "علامة استفهام" },
  ".": { en: "full stop", ar: "نقطة" },
  ":": { en: "colon", ar: "نقطتان" },
  "!": { en: "exclamation mark", ar: "علامة تعجب" },
  "-": { en: "hyphen", ar: "شرطة" },
  "(": { en: "opening parenthesis", ar: "قوس فتح" },
  ")": { en: "closing parenthesis", ar: "قوس إغلاق" },
  "[": { en: "opening bracket", ar: "قوس فتح معقوف" },
  "]": { en: "closing bracket", ar: "قوس إغلاق معقوف" },
  "\u00AB": { en: "opening quotation mark", ar: "علامة فتح الاقتباس" },
  "\u00BB": { en: "closing quotation mark", ar: "علامة إغلاق الاقتباس" },
};

let characterNames: Map<string, LocalizedText> | undefined;

function buildCharacterNames(): Map<string, LocalizedText> {
  const names = new Map(Object.entries(SIGN_NAMES));
  for (const { character, name } of [...LETTERS, ...WESTERN_VOWELS]) {
    names.set(character, name);
  }
  for (const { character, name } of EASTERN_VOWELS) {
    // Two eastern vowels share a sign, which takes the name of the first.
    if (!names.has(character)) {
      names.set(character, {
        en: `eastern ${name.en}`,
        ar: `${name.ar} الشرقي`,
      });
    }
  }
  return names;
}

/** The spoken name of a character that a key inserts. */
export function getCharacterName(character: string): LocalizedText {
  characterNames ??= buildCharacterNames();
  const name = characterNames.get(character);
  if (!name) {
    throw new Error(`character "${character}" has no name`);
  }
  return name;
}
