import { parseArgs } from "node:util";
import { listShownForms } from "@/content/course-forms";
import { getLexicon } from "@/content/lexicon/lexicon";
import { EXCEPTIONS } from "./sedra/exceptions";
import { readRelease } from "./sedra/read-release";
import { STATUSES } from "./sedra/types";
import { type Finding, getSupportedShare, verifyContent } from "./sedra/verify";

function printSummary(title: string, findings: Finding[]): void {
  const percentage = (getSupportedShare(findings) * 100).toFixed(1);
  console.log(
    `${findings.length} ${title}, ${percentage}% attested or rule attested`
  );
  for (const status of STATUSES) {
    const count = findings.filter(
      (finding) => finding.status === status
    ).length;
    console.log(`${String(count).padStart(7)} ${status}`);
  }
}

function printFinding({
  status,
  description,
  evidence,
  exception,
}: Finding): void {
  console.log(
    [`${status}: ${description}`, evidence.join(" "), exception?.reason]
      .filter(Boolean)
      .join("; ")
  );
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { verbose: { type: "boolean" } },
});
const [sedraDirectory] = positionals;
if (!sedraDirectory) {
  console.error(
    "usage: npm run content:verify -- <sedra_directory> [--verbose]"
  );
  process.exit(2);
}

const { formFindings, lemmaFindings, failures } = verifyContent(
  {
    entries: getLexicon(),
    exceptions: EXCEPTIONS,
    shownForms: listShownForms(),
  },
  readRelease(sedraDirectory)
);
for (const finding of [...formFindings, ...lemmaFindings]) {
  if (values.verbose || finding.status === "unattested" || finding.exception) {
    printFinding(finding);
  }
}
printSummary("distinct forms in cards and questions", formFindings);
printSummary("lexicon lemmas", lemmaFindings);
for (const failure of failures) {
  console.error(`FAIL ${failure}`);
}
process.exitCode = failures.length > 0 ? 1 : 0;
