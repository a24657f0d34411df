import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { getCharacterName } from "@/content/layouts/character-names";
import { useLocale } from "@/hooks/use-locale";
import type { TargetStatus } from "@/lib/typing/run";
import { announceMessage } from "@/services/announcements";

const APPEARANCES = {
  typing: { icon: "bulb-outline", tone: "primary" },
  missed: { icon: "close-circle", tone: "destructive" },
  complete: { icon: "checkmark-circle", tone: "success" },
} as const;

interface TypingFeedbackProps {
  hintCharacter: string | undefined;
  status: TargetStatus;
}

function useFeedbackMessage({
  status,
  hintCharacter,
}: TypingFeedbackProps): string | null {
  const { t } = useLingui();
  const locale = useLocale();

  if (status === "complete") {
    return t`Correct`;
  }
  if (hintCharacter === undefined) {
    return null;
  }
  const keyName = getCharacterName(hintCharacter)[locale];
  return status === "missed"
    ? t`Not that key. Next: ${keyName}`
    : t`Next: ${keyName}`;
}

export const TypingFeedback = memo(function TypingFeedback(
  props: TypingFeedbackProps
): ReactNode {
  const { t } = useLingui();
  const message = useFeedbackMessage(props);
  const { icon, tone } = APPEARANCES[props.status];

  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);

  return (
    <View className="min-h-9 flex-row items-center justify-center gap-1.5 min-[360px]:min-h-14">
      {message ? <Icon color={tone} name={icon} /> : null}
      <Text
        className="shrink"
        maxFontSizeMultiplier={1.3}
        tone={message ? tone : "muted"}
        variant={message ? "label" : "body"}
      >
        {message ?? t`Type it from right to left`}
      </Text>
    </View>
  );
});
