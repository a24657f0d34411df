import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTextWidth } from "@/hooks/use-text-width";
import type { Question } from "@/lib/course/types";
import { shuffleItems } from "@/lib/random";
import { fitPhraseFontSize } from "@/lib/syriac/text-width";
import { OptionButton, type OptionStatus } from "./OptionButton";

/** The screen's gutters, and an option's padding, border and icon on both sides. */
const HORIZONTAL_INSET = 120;
const FONT_SIZES = { maxFontSize: 30, wrappedFontSize: 24 };
/** The options are taller on a taller screen. */
const WINDOW_HEIGHT_RATIO = 0.32;

interface OptionListProps {
  answerIndex: number | null;
  onAnswer: (optionIndex: number) => void;
  question: Question;
}

/** Shuffles the options once per mount. Every index refers to `question.options`. */
export function OptionList({
  question,
  answerIndex,
  onAnswer,
}: OptionListProps): ReactNode {
  const { correctIndex, options } = question;
  const { height } = useWindowDimensions();
  const [shuffledIndexes] = useState(() =>
    shuffleItems([...options.keys()], Math.random)
  );
  const syriacFontSize = fitPhraseFontSize(
    options,
    useTextWidth(HORIZONTAL_INSET),
    FONT_SIZES
  );

  function getOptionStatus(optionIndex: number): OptionStatus {
    if (answerIndex === null) {
      return "unanswered";
    }
    if (optionIndex === correctIndex) {
      return "correct";
    }
    return optionIndex === answerIndex ? "wrong" : "unchosen";
  }

  return (
    <View className="gap-2" style={{ minHeight: height * WINDOW_HEIGHT_RATIO }}>
      {shuffledIndexes.map((optionIndex) => (
        <OptionButton
          key={optionIndex}
          onPress={() => onAnswer(optionIndex)}
          option={options[optionIndex] ?? ""}
          status={getOptionStatus(optionIndex)}
          syriacFontSize={syriacFontSize}
        />
      ))}
    </View>
  );
}
