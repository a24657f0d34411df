import { analyzeWord } from "./analysis/analyze-word";
import {
  SAMPLE_WORD,
  SCORE_PHRASES,
  SYRIAC_APP_NAME,
} from "./interface-phrases";

const phrases = [SYRIAC_APP_NAME, SAMPLE_WORD, ...Object.values(SCORE_PHRASES)];
const words = new Set(phrases.flatMap((phrase) => phrase.split(" ")));

it.each([...words])("vocalizes %s as the lexicon does", (word) => {
  expect(analyzeWord(word).map(({ text }) => text)).toContain(word);
});
