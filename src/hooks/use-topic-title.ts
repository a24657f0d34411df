import { useLingui } from "@lingui/react/macro";
import { TOPICS } from "@/content/topics";
import { parseTopicId } from "@/lib/course/render";
import { useLocale } from "./use-locale";

/** The title of the one topic that `questionIds` belong to, or a title for several. */
export function useTopicTitle(questionIds: string[]): string {
  const { t } = useLingui();
  const locale = useLocale();
  const topicIds = new Set(questionIds.map(parseTopicId));
  const [topic, ...otherTopics] = TOPICS.filter(({ id }) => topicIds.has(id));

  return topic && otherTopics.length === 0
    ? topic.title[locale]
    : t`Mixed topics`;
}
