import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Toaster, toast } from "sonner-native";
import { announceMessage } from "@/services/announcements";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 7000;
const POSITIONER_STYLE = {
  // The container has no height by default, and TalkBack skips a view outside its parent.
  bottom: 0,
  // The side insets leave the header's Back, Close and Settings buttons touchable.
  left: 52,
  right: 52,
  width: "auto",
} as const;

interface ToastCardProps {
  children?: ReactNode;
  icon: IconName;
  message: string;
}

function ToastCard({ icon, message, children }: ToastCardProps): ReactNode {
  return (
    <View
      className="min-h-13 flex-row items-center gap-2.5 rounded-card bg-foreground px-3.5 shadow-[0_6px_20px_rgba(13,17,38,0.2)]"
      role="alert"
    >
      <Icon color="background" name={icon} size={22} />
      <Text
        className="flex-1 py-3 font-semibold text-background"
        variant="caption"
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

export function ToastHost(): ReactNode {
  // The full-window overlay is modal: it hides the screen from VoiceOver while a toast is shown.
  return (
    <Toaster
      fullWindowOverlay={false}
      gap={8}
      position="top-center"
      positionerStyle={POSITIONER_STYLE}
    />
  );
}

// `message` is the toast id, so that a repeated message replaces itself.
function showMessageToast(cardProps: ToastCardProps, duration: number): void {
  announceMessage(cardProps.message);
  toast.custom(<ToastCard {...cardProps} />, {
    id: cardProps.message,
    duration,
  });
}

export function showSuccessToast(message: string): void {
  showMessageToast({ message, icon: "checkmark-circle" }, SHORT_DURATION_MS);
}

export function showErrorToast(message: string): void {
  showMessageToast({ message, icon: "alert-circle" }, LONG_DURATION_MS);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  function handleUndo(): void {
    toast.dismiss(toastId);
    onUndo();
  }

  announceMessage(message);
  const toastId = toast.custom(
    <ToastCard icon="trash-outline" message={message}>
      <Touchable
        aria-label={t`Undo`}
        className="-me-2 min-h-11 justify-center px-2"
        onPress={handleUndo}
      >
        <Text
          className="text-background underline"
          variant="label"
        >{t`Undo`}</Text>
      </Touchable>
    </ToastCard>,
    { duration: LONG_DURATION_MS }
  );
}
