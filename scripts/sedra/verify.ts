import { describeParse } from "@/lib/morphology/describe-parse";
import type { LexiconEntry, ShownForm } from "@/lib/morphology/entry";
import { buildReference, verifyLemma } from "./reference";
import type { Exception, ReferenceLexeme, Verdict } from "./types";
import { removeProclitics, verifyForm } from "./verify-form";

const MIN_SUPPORTED_SHARE = 0.95;

export interface Content {
  entries: LexiconEntry[];
  exceptions: Exception[];
  shownForms: ShownForm[];
}

export interface Finding extends Verdict {
  description: string;
  /** The exception that covers a contradiction. */
  exception?: Exception;
  isAnswer: boolean;
}

export interface Report {
  /** Empty when the content passes. */
  failures: string[];
  formFindings: Finding[];
  lemmaFindings: Finding[];
}

function describeForm({ form }: ShownForm): string {
  const { text, entry, parse } = form;
  return `${text} (${entry.partOfSpeech} ${entry.lemma}: ${describeParse(parse, "en") || "uninflected"})`;
}

/** One item per distinct form. It is the showing as an answer, where there is one. */
function mergeShownForms(shownForms: ShownForm[]): ShownForm[] {
  const byDescription = new Map<string, ShownForm>();
  for (const shownForm of shownForms) {
    const description = describeForm(shownForm);
    if (shownForm.isAnswer || !byDescription.has(description)) {
      byDescription.set(description, shownForm);
    }
  }
  return [...byDescription.values()];
}

function findException(
  exceptions: Exception[],
  { status }: Verdict,
  lemma: string,
  text: string
): Exception | undefined {
  return exceptions.find(
    (exception) =>
      status === "contradicted" &&
      exception.reason.trim() !== "" &&
      exception.lemma === lemma &&
      (exception.text ?? lemma) === text
  );
}

export function getSupportedShare(findings: Finding[]): number {
  const supported = findings.filter(
    ({ status }) => status === "attested" || status === "rule attested"
  );
  return findings.length === 0 ? 0 : supported.length / findings.length;
}

function listFailures(
  formFindings: Finding[],
  lemmaFindings: Finding[]
): string[] {
  const failures: string[] = [];
  for (const finding of [...formFindings, ...lemmaFindings]) {
    if (finding.status === "contradicted" && !finding.exception) {
      failures.push(
        `contradicted: ${finding.description}; Sedra has ${[...new Set(finding.evidence)].join(" ")}`
      );
    }
    if (finding.status === "unattested" && finding.isAnswer) {
      failures.push(`unattested answer: ${finding.description}`);
    }
  }
  if (getSupportedShare(formFindings) < MIN_SUPPORTED_SHARE) {
    failures.push(
      `under ${MIN_SUPPORTED_SHARE * 100}% of the forms are attested or rule attested`
    );
  }
  return failures;
}

function listUnusedExceptions(
  exceptions: Exception[],
  findings: Finding[]
): string[] {
  return exceptions
    .filter(
      (exception) =>
        !findings.some((finding) => finding.exception === exception)
    )
    .map(({ lemma, text = lemma }) => `unused exception: ${text}`);
}

/** Classifies each distinct shown form and each lemma of `content` against `lexemes`. */
export function verifyContent(
  { entries, exceptions, shownForms }: Content,
  lexemes: ReferenceLexeme[]
): Report {
  const reference = buildReference(entries, lexemes);
  const formFindings = mergeShownForms(shownForms).map((shownForm): Finding => {
    const { form, isAnswer, location } = shownForm;
    const verdict = verifyForm(form, reference);
    return {
      ...verdict,
      description: `${describeForm(shownForm)} in ${location}`,
      exception: findException(
        exceptions,
        verdict,
        form.entry.lemma,
        removeProclitics(form).text
      ),
      isAnswer,
    };
  });
  const lemmaFindings = entries.map((entry): Finding => {
    const verdict = verifyLemma(entry, reference);
    return {
      ...verdict,
      description: `lemma ${entry.lemma} (${entry.partOfSpeech}: ${entry.gloss.en})`,
      exception: findException(exceptions, verdict, entry.lemma, entry.lemma),
      isAnswer: false,
    };
  });
  return {
    formFindings,
    lemmaFindings,
    failures: [
      ...listFailures(formFindings, lemmaFindings),
      ...listUnusedExceptions(exceptions, [...formFindings, ...lemmaFindings]),
    ],
  };
}
