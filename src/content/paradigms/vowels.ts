import {
  EASTERN_VOWELS,
  type Letter,
  type VowelSign,
  WESTERN_VOWELS,
} from "@/content/alphabet";
import type { RespelledForm } from "@/lib/course/course-text";
import type { RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import type { WordForm } from "@/lib/morphology/entry";
import { QUSHSHAYA, RUKKAKHA } from "@/lib/syriac/characters";
import { insertHardSoftDots } from "@/lib/syriac/hard-soft-dots";
import { getLetters } from "./alphabet";

const VOWEL_LETTERS: Record<string, string> = { i: "ܝ", o: "ܘ", u: "ܘ" };

interface SoundPair {
  hard: LocalizedText;
  soft: LocalizedText;
}

const SOUND_PAIRS: Record<string, SoundPair> = {
  beth: { hard: { en: "b", ar: "باء" }, soft: { en: "v", ar: "ڤاء" } },
  gamal: { hard: { en: "g", ar: "جيم مصرية" }, soft: { en: "gh", ar: "غين" } },
  dalath: { hard: { en: "d", ar: "دال" }, soft: { en: "dh", ar: "ذال" } },
  kaph: { hard: { en: "k", ar: "كاف" }, soft: { en: "kh", ar: "خاء" } },
  pe: { hard: { en: "p", ar: "پاء" }, soft: { en: "f", ar: "فاء" } },
  taw: { hard: { en: "t", ar: "تاء" }, soft: { en: "th", ar: "ثاء" } },
};

/** Beth with `vowel`. A western sign stands on the beth, an eastern one on its yudh or waw. */
export function getSyllable(vowel: VowelSign): string {
  const vowelLetter = VOWEL_LETTERS[vowel.sound] ?? "";
  return WESTERN_VOWELS.includes(vowel)
    ? `ܒ${vowel.character}${vowelLetter}`
    : `ܒ${vowelLetter}${vowel.character}`;
}

function listVowelRows(
  vowels: VowelSign[],
  tradition: LocalizedText,
  getMeaning: (vowel: VowelSign) => LocalizedText | string
): RowDefinition[] {
  return vowels.map((vowel) => ({
    key: vowel.id,
    build: () => {
      const form = getSyllable(vowel);
      const rule = {
        en: `The ${tradition.en} sign ${vowel.name.en} gives *${vowel.sound}*: ${form} is *b${vowel.sound}*.`,
        ar: `علامة ${vowel.name.ar} عند ${tradition.ar} رمزها *${vowel.sound}*، فالمقطع ${form} يُنقل *b${vowel.sound}*.`,
      };
      return { form, meaning: getMeaning(vowel), rule, note: rule };
    },
  }));
}

const WESTERN = { en: "western", ar: "الغربيين" };
const EASTERN = { en: "eastern", ar: "الشرقيين" };

export function listWesternSoundRows(): RowDefinition[] {
  return listVowelRows(WESTERN_VOWELS, WESTERN, ({ sound }) => `b${sound}`);
}

export function listWesternNameRows(): RowDefinition[] {
  return listVowelRows(WESTERN_VOWELS, WESTERN, ({ name }) => name);
}

export function listEasternSoundRows(): RowDefinition[] {
  return listVowelRows(EASTERN_VOWELS, EASTERN, ({ sound }) => `b${sound}`);
}

export function listTwoSoundLetters(): (Letter & SoundPair)[] {
  return Object.entries(SOUND_PAIRS).flatMap(([letterId, sounds]) =>
    getLetters([letterId]).map((letter) => ({ ...letter, ...sounds }))
  );
}

export function listHardSoftRows(letterIds: string[]): RowDefinition[] {
  const letters = listTwoSoundLetters().filter(({ id }) =>
    letterIds.includes(id)
  );
  return letters.flatMap(({ id, character, name, hard, soft }) => [
    {
      key: `hard-${id}`,
      build: () => {
        const form = character + QUSHSHAYA;
        const rule = {
          en: `Qushshaya, the dot above, makes ${name.en} hard: ${form} is *${hard.en}*.`,
          ar: `نقطة التقشية فوق «${name.ar}» ${form} تجعل لفظه «${hard.ar}».`,
        };
        return { form, meaning: hard, rule, note: rule };
      },
    },
    {
      key: `soft-${id}`,
      build: () => {
        const form = character + RUKKAKHA;
        const rule = {
          en: `Rukkakha, the dot below, makes ${name.en} soft: ${form} is *${soft.en}*.`,
          ar: `نقطة التركيخ تحت «${name.ar}» ${form} تجعل لفظه «${soft.ar}».`,
        };
        return { form, meaning: soft, rule, note: rule };
      },
    },
  ]);
}

export function addHardSoftDots(form: WordForm, dots: string[]): RespelledForm {
  return { source: form, spelling: insertHardSoftDots(form.text, dots) };
}
