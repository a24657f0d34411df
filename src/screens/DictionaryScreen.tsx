import { useLingui } from "@lingui/react/macro";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useAtomValue, useSetAtom } from "jotai";
import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import { ScrollView, View } from "react-native";
import { EntryLists } from "@/components/dictionary/EntryLists";
import { LookupField } from "@/components/dictionary/LookupField";
import { PassageChips } from "@/components/dictionary/PassageChips";
import { QueryAnalysis } from "@/components/dictionary/QueryAnalysis";
import { SourcePicker } from "@/components/dictionary/SourcePicker";
import { SyriacKeyboard } from "@/components/keyboard/SyriacKeyboard";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { Button } from "@/components/ui/button";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { useOpenLexicon } from "@/hooks/use-open-lexicon";
import { useSyriacEditor } from "@/hooks/use-syriac-editor";
import { MAX_DRAFT_LENGTH } from "@/lib/schemas/draft";
import type { TabParamList } from "@/navigation/routes";
import {
  loadQueryAtom,
  queryTextAtom,
  validateQueryAtom,
} from "@/store/lookup-query";
import { selectedSourceAtom } from "@/store/sources";

export function DictionaryScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, "Dictionary">): ReactNode {
  const { t } = useLingui();
  const editor = useSyriacEditor(queryTextAtom, MAX_DRAFT_LENGTH);
  const openLexicon = useOpenLexicon();
  const loadQuery = useSetAtom(loadQueryAtom);
  const validateQuery = useSetAtom(validateQueryAtom);
  const sourceId = useAtomValue(selectedSourceAtom).id;
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  // On a short screen the keyboard replaces the header, so that the analysis card fits.
  const isShortScreen = useIsShortScreen();
  const sentText = route.params?.text;

  const closeKeyboard = useCallback(() => setIsKeyboardOpen(false), []);
  const lookUpWord = useCallback(
    (word: string) => {
      setIsKeyboardOpen(false);
      openLexicon(word, sourceId);
    },
    [openLexicon, sourceId]
  );

  function submitQuery(): void {
    const word = validateQuery();
    if (word !== null) {
      lookUpWord(word);
    }
  }

  const receiveText = useEffectEvent((text: string) => {
    // Cleared, so that the same text can be sent again.
    navigation.setParams({ text: undefined });
    closeKeyboard();
    const isPassage = loadQuery(text);
    if (!isPassage) {
      submitQuery();
    }
  });

  useEffect(() => {
    if (sentText !== undefined) {
      receiveText(sentText);
    }
  }, [sentText]);
  useBackHandler(isKeyboardOpen, closeKeyboard);

  return (
    <Screen>
      {isKeyboardOpen && isShortScreen ? (
        <View className="h-2" />
      ) : (
        <TabHeader title={t`Dictionary`} />
      )}
      <View className="gap-2 px-4">
        <LookupField
          editor={editor}
          isKeyboardOpen={isKeyboardOpen}
          onKeyboardOpenChange={setIsKeyboardOpen}
          onSubmit={submitQuery}
        />
        <View className="flex-row gap-2">
          <SourcePicker />
          <Button
            className="flex-1 px-3"
            icon="search"
            label={t`Look up`}
            onPress={submitQuery}
          />
        </View>
      </View>
      <View className="flex-1 overflow-hidden">
        <View className={isKeyboardOpen ? "shrink" : "max-h-[70%]"}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
          >
            <PassageChips isHidden={isKeyboardOpen} />
            <QueryAnalysis
              isKeyboardOpen={isKeyboardOpen}
              onLookUp={lookUpWord}
            />
          </ScrollView>
        </View>
        <View className="flex-1">
          <EntryLists
            isCompact={isKeyboardOpen}
            onInteraction={closeKeyboard}
          />
        </View>
      </View>
      {isKeyboardOpen ? (
        <SyriacKeyboard
          onDelete={editor.deleteBackward}
          onInsert={editor.insertCharacter}
          onSubmit={submitQuery}
        />
      ) : null}
    </Screen>
  );
}
