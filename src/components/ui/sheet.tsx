import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScriptStyleScope } from "@/components/syriac/ScriptStyleScope";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useThemeColor } from "@/hooks/use-theme-color";
import { announceMessage } from "@/services/announcements";
import { isSheetOpenAtom } from "@/store/sheet";
import { IconButton } from "./icon-button";
import { Text } from "./text";

// The library's own backdrop, background and handle carry English accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center pt-2.5 pb-1">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

interface SheetProps {
  /** Rendered in a portal, outside the screen's navigation context. */
  children: ReactNode;
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const backgroundColor = useThemeColor("card");
  const setIsSheetOpen = useSetAtom(isSheetOpenAtom);
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a modal that is not presented blocks its next present().
  const isPresentedRef = useRef(false);

  useBackHandler(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      isPresentedRef.current = true;
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (isOpen) {
      setIsSheetOpen(true);
      announceMessage(title);
      return () => setIsSheetOpen(false);
    }
  }, [isOpen, setIsSheetOpen, title]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      accessible={false}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
      ref={modalRef}
      style={{
        backgroundColor,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
      }}
      topInset={insets.top + 24}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="always">
        <View
          className="gap-2.5 px-4"
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center">
            <Text className="flex-1" role="heading" variant="heading">
              {title}
            </Text>
            <IconButton
              className="-me-2"
              color="muted-foreground"
              icon="close"
              label={t`Close`}
              onPress={onClose}
            />
          </View>
          <ScriptStyleScope>{children}</ScriptStyleScope>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
