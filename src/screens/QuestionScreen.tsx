import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { QuestionView } from "@/components/drills/QuestionView";
import { SessionHeader } from "@/components/drills/SessionHeader";
import { Screen } from "@/components/layout/Screen";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { getQuestion, hasQuestion } from "@/content/course";
import { useLocale } from "@/hooks/use-locale";
import { useSession } from "@/hooks/use-session";
import {
  findUnansweredIndex,
  listAvailableIndexes,
} from "@/lib/drills/sessions";
import type { Session } from "@/lib/schemas/drills";
import type { StackScreenProps } from "@/navigation/routes";
import { playErrorHaptic, playSuccessHaptic } from "@/services/haptics";
import { answerQuestionAtom } from "@/store/drills";

interface SessionPlayerProps {
  onFinish: () => void;
  session: Session;
}

function SessionPlayer({ session, onFinish }: SessionPlayerProps): ReactNode {
  const { t } = useLingui();
  const answerQuestion = useSetAtom(answerQuestionAtom);
  const { id: sessionId, answers, questionIds } = session;
  const availableIndexes = useMemo(
    () => listAvailableIndexes(questionIds, hasQuestion),
    [questionIds]
  );
  const unansweredIndex = findUnansweredIndex(session, hasQuestion);
  // It stays on an answered question until Next is pressed.
  const [questionIndex, setQuestionIndex] = useState(unansweredIndex ?? 0);
  const question = getQuestion(questionIds[questionIndex] ?? "", useLocale());

  if (!question) {
    return <UnavailableScreen title={t`Drills`} />;
  }
  const answerIndex = answers[questionIndex] ?? null;
  const position = availableIndexes.indexOf(questionIndex) + 1;

  const handleAnswer = (optionIndex: number): void => {
    if (!answerQuestion({ optionIndex, question, questionIndex, sessionId })) {
      return;
    }
    if (optionIndex === question.correctIndex) {
      playSuccessHaptic();
    } else {
      playErrorHaptic();
    }
  };

  function handleNext(): void {
    if (unansweredIndex === null) {
      onFinish();
    } else {
      setQuestionIndex(unansweredIndex);
    }
  }

  return (
    <Screen>
      <SessionHeader
        completedCount={answerIndex === null ? position - 1 : position}
        position={position}
        totalCount={availableIndexes.length}
      />
      <DoubleTapGuard className="flex-1">
        <QuestionView
          answerIndex={answerIndex}
          key={questionIndex}
          onAnswer={handleAnswer}
          question={question}
        />
      </DoubleTapGuard>
      {/* Next is always present, so the second tap of a double tap cannot land on an option. */}
      <View className="px-4 py-3">
        <Button
          disabled={answerIndex === null}
          label={t`Next`}
          onPress={handleNext}
        />
      </View>
    </Screen>
  );
}

export function QuestionScreen({
  navigation,
  route,
}: StackScreenProps<"Question">): ReactNode {
  const { t } = useLingui();
  const { sessionId } = route.params;
  const session = useSession(sessionId);

  function openResult(): void {
    if (navigation.isFocused()) {
      navigation.replace("SessionResult", { sessionId });
    }
  }

  if (!session) {
    return <UnavailableScreen title={t`Drills`} />;
  }
  return (
    <SessionPlayer key={sessionId} onFinish={openResult} session={session} />
  );
}
