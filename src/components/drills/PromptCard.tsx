import { memo, type ReactNode } from "react";
import { CourseText } from "@/components/syriac/CourseText";
import { RichText } from "@/components/syriac/RichText";
import { Card } from "@/components/ui/card";
import { mergeClassNames } from "@/components/ui/class-names";
import { Pill } from "@/components/ui/pill";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { useTextWidth } from "@/hooks/use-text-width";
import { useTopicTitle } from "@/hooks/use-topic-title";
import type { Question } from "@/lib/course/types";
import { fitPhraseFontSize } from "@/lib/syriac/text-width";

/** The screen's gutters and the card's padding and border. */
const HORIZONTAL_INSET = 66;

/** On a short screen it is smaller and omits the topic, so that all four options stay in view. */
export const PromptCard = memo(function PromptCard({
  question,
}: {
  question: Question;
}): ReactNode {
  const { id, instruction, subject } = question;
  const isShortScreen = useIsShortScreen();
  const topicTitle = useTopicTitle([id]);
  const textWidth = useTextWidth(HORIZONTAL_INSET);

  return (
    <Card
      className={isShortScreen ? "px-4 pt-1 pb-2.5" : "p-4"}
      variant="raised"
    >
      {isShortScreen ? null : (
        <Pill className="self-center" label={topicTitle} />
      )}
      {subject ? (
        <CourseText
          align="center"
          syriacFontSize={fitPhraseFontSize([subject], textWidth, {
            maxFontSize: isShortScreen ? 44 : 54,
            wrappedFontSize: isShortScreen ? 28 : 34,
          })}
          variant="title"
        >
          {subject}
        </CourseText>
      ) : null}
      <RichText
        className={mergeClassNames("text-center", !subject && "py-4 text-xl")}
        role="heading"
        variant="label"
      >
        {instruction}
      </RichText>
    </Card>
  );
});
