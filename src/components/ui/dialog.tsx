import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useTextDirection } from "@/hooks/use-text-direction";
import { Card } from "./card";
import { DirectionScope } from "./direction-scope";
import { Text } from "./text";

interface DialogProps {
  /** The dialog's buttons, main action first. */
  children: ReactNode;
  isOpen: boolean;
  message: string;
  onClose: () => void;
  title: string;
}

export function Dialog({
  title,
  message,
  isOpen,
  onClose,
  children,
}: DialogProps): ReactNode {
  // A modal is a separate native root, so it does not inherit the layout direction.
  const direction = useTextDirection();

  return (
    <Modal
      animationType="fade"
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible={isOpen}
    >
      <DirectionScope className="flex-1" direction={direction}>
        <ScrollView
          alwaysBounceVertical={false}
          className="bg-black/50"
          contentContainerClassName="grow items-center justify-center px-6 py-12"
        >
          <Card
            aria-modal
            className="w-full max-w-sm gap-2 p-5"
            onAccessibilityEscape={onClose}
            variant="raised"
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
            <View className="gap-2 pt-3">{children}</View>
          </Card>
        </ScrollView>
      </DirectionScope>
    </Modal>
  );
}
