import { type ReactNode, useEffect, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import type { Question } from "@/lib/course/types";
import { stripMarkup } from "@/lib/syriac/text-runs";
import { announceMessage } from "@/services/announcements";
import { AnswerFeedback } from "./AnswerFeedback";
import { OptionList } from "./OptionList";
import { PromptCard } from "./PromptCard";

interface QuestionViewProps {
  answerIndex: number | null;
  onAnswer: (optionIndex: number) => void;
  question: Question;
}

/** One showing of `question`. On a short screen it scrolls to the feedback when that appears. */
export function QuestionView({
  question,
  answerIndex,
  onAnswer,
}: QuestionViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  // A screen reader's focus stays on Next when the question is replaced.
  useEffect(() => {
    announceMessage(stripMarkup(question.prompt));
  }, [question.prompt]);

  function revealFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      y: nativeEvent.layout.y,
      animated: !isMotionReduced,
    });
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow gap-3 px-4 pt-1"
      ref={scrollViewRef}
    >
      <PromptCard question={question} />
      <OptionList
        answerIndex={answerIndex}
        onAnswer={onAnswer}
        question={question}
      />
      {answerIndex === null ? null : (
        <View className="mt-auto" onLayout={revealFeedback}>
          <AnswerFeedback answerIndex={answerIndex} question={question} />
        </View>
      )}
    </ScrollView>
  );
}
