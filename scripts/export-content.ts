import {
  getDrillTopics,
  getGrammarTopic,
  getQuestion,
  getQuestionIds,
} from "@/content/course";
import { getLayout } from "@/content/layouts/layouts";
import { LOCALES } from "@/lib/locale";
import { LAYOUT_IDS } from "@/lib/schemas/settings";

const [localeArgument = "en"] = process.argv.slice(2);
const locale = LOCALES.find((candidate) => candidate === localeArgument);

if (locale) {
  const drillTopics = getDrillTopics(locale);
  const content = {
    layouts: LAYOUT_IDS.map(getLayout),
    drillTopics,
    questions: drillTopics
      .flatMap((topic) => getQuestionIds(topic.id))
      .map((questionId) => getQuestion(questionId, locale)),
    grammarTopics: drillTopics.map((topic) =>
      getGrammarTopic(topic.id, locale)
    ),
  };
  process.stdout.write(`${JSON.stringify(content, null, 2)}\n`);
} else {
  process.stderr.write(
    `locale ${localeArgument} is not one of ${LOCALES.join(", ")}\n`
  );
  process.exitCode = 1;
}
