import { useLingui } from "@lingui/react/macro";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DraftToolbar } from "@/components/keyboard/DraftToolbar";
import { LayoutSwitch } from "@/components/keyboard/LayoutSwitch";
import { SyriacKeyboard } from "@/components/keyboard/SyriacKeyboard";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { SyriacInput } from "@/components/syriac/SyriacInput";
import { Card } from "@/components/ui/card";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { useSyriacEditor } from "@/hooks/use-syriac-editor";
import { getSelectionOrText } from "@/lib/editor/editor-state";
import { MAX_DRAFT_LENGTH } from "@/lib/schemas/draft";
import type { TabParamList } from "@/navigation/routes";
import { activeLayoutIdAtom, draftTextAtom } from "@/store/draft";

export function KeyboardScreen({
  navigation,
}: BottomTabScreenProps<TabParamList, "Keyboard">): ReactNode {
  const { t } = useLingui();
  const [layoutId, setLayoutId] = useAtom(activeLayoutIdAtom);
  const isShortScreen = useIsShortScreen();
  const editor = useSyriacEditor(draftTextAtom, MAX_DRAFT_LENGTH);

  function lookUpText(): void {
    const text = getSelectionOrText(editor.getState());
    navigation.navigate("Dictionary", { text });
  }

  return (
    <Screen>
      <TabHeader title={t`Keyboard`} />
      <View className="flex-1 gap-2.5 px-4 pb-2.5">
        <LayoutSwitch onChange={setLayoutId} value={layoutId} />
        <Card className="flex-1 overflow-hidden">
          <SyriacInput
            className="flex-1"
            editor={editor}
            fontSize={isShortScreen ? 28 : 34}
            isActive
            label={t`Syriac text`}
            limitMessage={t`That doesn't fit. Your text can hold up to 100,000 characters.`}
            placeholder={t`Type below, or paste Syriac`}
          />
        </Card>
        <DraftToolbar onLookUp={lookUpText} />
      </View>
      <SyriacKeyboard
        onDelete={editor.deleteBackward}
        onInsert={editor.insertCharacter}
      />
    </Screen>
  );
}
