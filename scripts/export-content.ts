import {
  getDrillTopics,
  getGrammarTopic,
  getQuestion,
  getQuestionIds,
} from "@/content/course";
import { LOCALES } from "@/lib/locale";

const [localeArgument = "en"] = process.argv.slice(2);
const locale = LOCALES.find((candidate) => candidate === localeArgument);

if (locale) {
  const drillTopics = getDrillTopics(locale);
  const content = {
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
