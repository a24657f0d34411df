import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, KeyboardAvoidingView, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { DiscardChangesDialog } from "@/components/sources/DiscardChangesDialog";
import { SourceFormFields } from "@/components/sources/SourceFormFields";
import { Button } from "@/components/ui/button";
import { showSuccessToast } from "@/components/ui/toast";
import {
  type SourceFields,
  sourceFieldsSchema,
} from "@/lib/schemas/lookup-source";
import type { StackScreenProps } from "@/navigation/routes";
import { addSourceAtom, sourcesAtom, updateSourceAtom } from "@/store/sources";

export function SourceFormScreen({
  navigation,
  route,
}: StackScreenProps<"SourceForm">): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const addSource = useSetAtom(addSourceAtom);
  const updateSource = useSetAtom(updateSourceAtom);
  const source = useAtomValue(sourcesAtom).find(
    ({ id }) => id === route.params?.sourceId
  );
  const form = useForm<SourceFields>({
    resolver: zodResolver(sourceFieldsSchema),
    defaultValues: {
      name: source?.name ?? "",
      urlTemplate: source?.urlTemplate ?? "",
      keepVowels: source?.keepVowels ?? false,
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  // Leaving waits for the render in which DiscardChangesDialog stops preventing it.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  // The system keyboard would otherwise stay open over the in-app keyboard.
  useEffect(() => () => Keyboard.dismiss(), []);

  function saveSource(fields: SourceFields): void {
    if (source) {
      updateSource(source.id, fields);
    } else {
      addSource(fields);
    }
    showSuccessToast(t`Source saved`);
  }

  return (
    <Screen>
      <StackHeader title={source ? t`Edit source` : t`Add source`} />
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1"
        keyboardVerticalOffset={insets.top}
      >
        <ScrollView
          contentContainerClassName="gap-4 px-4 py-2"
          keyboardShouldPersistTaps="handled"
        >
          <SourceFormFields form={form} isBuiltIn={source?.builtIn ?? false} />
        </ScrollView>
        <Button
          className="mx-4 my-3"
          disabled={isSubmitting || isSubmitSuccessful}
          label={t`Save`}
          onPress={form.handleSubmit(saveSource)}
        />
      </KeyboardAvoidingView>
      <DiscardChangesDialog hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
