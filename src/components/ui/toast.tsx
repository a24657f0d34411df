import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { Toaster, toast } from "sonner-native";
import type { ColorToken } from "@/hooks/use-theme-color";
import { announceMessage } from "@/services/announcements";
import { Button } from "./button";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 7000;
// The container has no height by default, and TalkBack skips a view outside its parent.
const POSITIONER_STYLE = { bottom: 0 };

interface ToastCardProps {
  children?: ReactNode;
  icon: IconName;
  iconColor: ColorToken;
  message: string;
}

function ToastCard({
  icon,
  iconColor,
  message,
  children,
}: ToastCardProps): ReactNode {
  // The side margins leave the header's Back, Close and Settings buttons uncovered.
  return (
    <Card
      className="mx-13 min-h-13 flex-row items-center gap-2.5 rounded-card px-3.5 shadow-[0_6px_20px_rgba(13,17,38,0.2)] dark:bg-key"
      role="alert"
    >
      <Icon color={iconColor} name={icon} size={22} />
      <Text className="flex-1 py-3 font-semibold" variant="caption">
        {message}
      </Text>
      {children}
    </Card>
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
  showMessageToast(
    { message, icon: "checkmark-circle", iconColor: "success" },
    SHORT_DURATION_MS
  );
}

export function showErrorToast(message: string): void {
  showMessageToast(
    { message, icon: "alert-circle", iconColor: "destructive" },
    LONG_DURATION_MS
  );
}

export function showUndoToast(message: string, onUndo: () => void): void {
  function handleUndo(): void {
    toast.dismiss(toastId);
    onUndo();
  }

  announceMessage(message);
  const toastId = toast.custom(
    <ToastCard
      icon="trash-outline"
      iconColor="muted-foreground"
      message={message}
    >
      <Button
        className="-me-2"
        label={t`Undo`}
        onPress={handleUndo}
        variant="text"
      />
    </ToastCard>,
    { duration: LONG_DURATION_MS }
  );
}
