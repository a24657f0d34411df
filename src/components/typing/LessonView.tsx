import { memo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SessionHeader } from "@/components/drills/SessionHeader";
import { SyriacKeyboard } from "@/components/keyboard/SyriacKeyboard";
import { useTypingRun } from "@/hooks/use-typing-run";
import {
  getDisplayedText,
  getTargetStatus,
  type TypingRun,
} from "@/lib/typing/run";
import type { TypingTarget } from "@/lib/typing/targets";
import { TargetCard } from "./TargetCard";
import { TypingFeedback } from "./TypingFeedback";

const MemoizedSessionHeader = memo(SessionHeader);

interface LessonViewProps {
  onFinish: (run: TypingRun) => void;
  targets: TypingTarget[];
  title: string;
}

export function LessonView({
  title,
  targets,
  onFinish,
}: LessonViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { run, typeKey, hintCharacter } = useTypingRun(
    targets.map(({ text }) => text),
    onFinish
  );
  const status = getTargetStatus(run);
  const position = run.targetIndex + 1;
  const target = targets[run.targetIndex];

  return (
    <>
      <MemoizedSessionHeader
        completedCount={status === "complete" ? position : run.targetIndex}
        position={position}
        totalCount={targets.length}
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow px-4 pt-1"
      >
        {target ? (
          <TargetCard
            lessonTitle={title}
            status={status}
            target={target}
            typedText={getDisplayedText(run)}
          />
        ) : null}
        <TypingFeedback hintCharacter={hintCharacter} status={status} />
      </ScrollView>
      <SyriacKeyboard highlightedCharacter={hintCharacter} onInsert={typeKey} />
      {/* Continues the keyboard's background under the home bar. */}
      <View
        className="bg-keyboard"
        style={{ height: insets.bottom, marginBottom: -insets.bottom }}
      />
    </>
  );
}
