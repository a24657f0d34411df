import { memo, type ReactNode } from "react";
import { CourseText } from "@/components/syriac/CourseText";
import { RichText } from "@/components/syriac/RichText";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { useTextWidth } from "@/hooks/use-text-width";
import { useTopicTitle } from "@/hooks/use-topic-title";
import type { Question } from "@/lib/course/types";
import { fitSyriacFontSize } from "@/lib/syriac/text-width";

/** The screen's gutters and the card's padding and border. */
const HORIZONTAL_INSET = 66;
const MAX_FONT_SIZE = 54;
/** A phrase that does not fit one line at this size wraps between its words. */
const WRAPPED_FONT_SIZE = 34;

export const PromptCard = memo(function PromptCard({
  question,
}: {
  question: Question;
}): ReactNode {
  const { id, instruction, subject } = question;
  const textWidth = useTextWidth(HORIZONTAL_INSET);

  return (
    <Card className="p-4" variant="raised">
      <Pill className="self-center" label={useTopicTitle([id])} />
      {subject ? (
        <CourseText
          align="center"
          syriacFontSize={Math.max(
            fitSyriacFontSize([subject], textWidth, MAX_FONT_SIZE),
            fitSyriacFontSize(subject.split(" "), textWidth, WRAPPED_FONT_SIZE)
          )}
          variant="title"
        >
          {subject}
        </CourseText>
      ) : null}
      <RichText
        className={subject ? "text-center" : "py-4 text-center text-xl"}
        role="heading"
        variant="label"
      >
        {instruction}
      </RichText>
    </Card>
  );
});
