import type { WordForm } from "@/lib/morphology/entry";
import { inflectEntry } from "@/lib/morphology/inflect";
import { SEYAME, stripCombiningMarks } from "@/lib/syriac/characters";
import { findAnalogousForm } from "./analogy";
import { isAttested, listCellForms } from "./attestation";
import { buildComparisonKey, buildProcliticKey } from "./comparison-key";
import { type Reference, verifyLemma } from "./reference";
import type { Verdict } from "./types";

/** Sedra's use of another spelling of the cell, such as the 3fp perfect without yudh, is no contradiction. */
function hasAttestedVariant(form: WordForm, reference: Reference): boolean {
  const texts = inflectEntry(form.entry, form.parse);
  const isSpelledDifferently = (text: string) =>
    stripCombiningMarks(text) !== stripCombiningMarks(form.text) ||
    text.includes(SEYAME) !== form.text.includes(SEYAME);
  return (
    texts.includes(form.text) &&
    texts.some(
      (text) =>
        isSpelledDifferently(text) && isAttested({ ...form, text }, reference)
    )
  );
}

function verifyHost(form: WordForm, reference: Reference): Verdict {
  if (isAttested(form, reference)) {
    return { status: "attested", evidence: [] };
  }
  const evidence = listCellForms(form, reference)
    .filter(({ isNewTestament }) => isNewTestament)
    .map(({ text }) => text)
    .filter((text) => buildComparisonKey(text) !== stripCombiningMarks(text));
  if (evidence.length > 0 && !hasAttestedVariant(form, reference)) {
    return { status: "contradicted", evidence };
  }
  if (form.text === form.entry.lemma && form.entry.partOfSpeech !== "verb") {
    return verifyLemma(form.entry, reference);
  }
  const analogousForm = findAnalogousForm(form, reference);
  if (analogousForm) {
    return { status: "rule attested", evidence: [analogousForm.text] };
  }
  const isTaggedPeal =
    form.parse.stem &&
    isAttested({ ...form, parse: { ...form.parse, stem: "peal" } }, reference);
  return isTaggedPeal
    ? { status: "contradicted", evidence: [`${form.text} as a Peal`] }
    : { status: "unattested", evidence: [] };
}

/** `form` without its proclitics. A text that its entry does not generate is left as it is. */
export function removeProclitics(form: WordForm): WordForm {
  const parse = { ...form.parse, proclitics: undefined };
  const variantIndex = inflectEntry(form.entry, form.parse).indexOf(form.text);
  return {
    ...form,
    parse,
    text: inflectEntry(form.entry, parse)[variantIndex] ?? form.text,
  };
}

function verifyProclitics(
  form: WordForm,
  procliticCount: number,
  reference: Reference
): Verdict {
  const key = buildComparisonKey(form.text);
  if (
    listCellForms(form, reference).some(
      ({ text }) => buildComparisonKey(text) === key
    )
  ) {
    return { status: "attested", evidence: [] };
  }
  const procliticKey = buildProcliticKey(form.text, procliticCount);
  const analogousForm = [...reference.values()]
    .flatMap((lexemes) => lexemes.flatMap(({ forms }) => forms))
    .find(
      (other) =>
        other.procliticCount === procliticCount &&
        buildProcliticKey(other.text, procliticCount) === procliticKey
    );
  return analogousForm
    ? { status: "rule attested", evidence: [analogousForm.text] }
    : { status: "unattested", evidence: [] };
}

/** Verifies the word apart from its proclitics, and then their vowels. */
export function verifyForm(form: WordForm, reference: Reference): Verdict {
  const hostVerdict = verifyHost(removeProclitics(form), reference);
  const procliticCount = form.parse.proclitics?.length ?? 0;
  const isHostSupported =
    hostVerdict.status === "attested" || hostVerdict.status === "rule attested";
  if (procliticCount === 0 || !isHostSupported) {
    return hostVerdict;
  }
  const { status, evidence } = verifyProclitics(
    form,
    procliticCount,
    reference
  );
  return { status, evidence: [...hostVerdict.evidence, ...evidence] };
}
