import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useRef } from "react";
import { type UseFormReturn, useController } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { TextField } from "@/components/ui/text-field";
import { WORD_PLACEHOLDER } from "@/lib/lookup/template";
import type { SourceFields } from "@/lib/schemas/lookup-source";
import { describeSourceError } from "./source-errors";
import { UrlPreview } from "./UrlPreview";

const EXAMPLE_TEMPLATE = `https://example.org/search?q=${WORD_PLACEHOLDER}`;

interface SourceFormFieldsProps {
  form: UseFormReturn<SourceFields>;
  /** The name and template of a built-in source are read-only. */
  isBuiltIn: boolean;
}

export function SourceFormFields({
  form: { control, setFocus },
  isBuiltIn,
}: SourceFormFieldsProps): ReactNode {
  const { t } = useLingui();
  const name = useController({ control, name: "name" });
  const template = useController({ control, name: "urlTemplate" });
  const keepVowels = useController({ control, name: "keepVowels" });
  const selectionRef = useRef<{ start: number; end: number }>(null);

  function insertPlaceholder(): void {
    const { value, onChange } = template.field;
    const start = selectionRef.current?.start ?? value.length;
    const end = selectionRef.current?.end ?? value.length;
    onChange(value.slice(0, start) + WORD_PLACEHOLDER + value.slice(end));
  }

  return (
    <>
      <TextField
        autoComplete="off"
        autoCorrect={false}
        errorMessage={describeSourceError(name.fieldState.error?.message)}
        label={t`Name`}
        onChangeText={name.field.onChange}
        onSubmitEditing={() => setFocus("urlTemplate")}
        placeholder={t`For example, Class glossary`}
        readOnly={isBuiltIn}
        ref={name.field.ref}
        returnKeyType="next"
        submitBehavior="submit"
        value={name.field.value}
      />
      <View>
        <TextField
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          className="max-h-36 min-h-[68px]"
          direction="ltr"
          errorMessage={describeSourceError(template.fieldState.error?.message)}
          hint={
            isBuiltIn
              ? t`The name and address of a built-in source can't be changed.`
              : t`Search the site, copy the address of the result, and replace the word in it with ${WORD_PLACEHOLDER}.`
          }
          inputMode="url"
          label={t`URL template`}
          multiline
          onChangeText={template.field.onChange}
          onSelectionChange={({ nativeEvent }) => {
            selectionRef.current = nativeEvent.selection;
          }}
          placeholder={EXAMPLE_TEMPLATE}
          readOnly={isBuiltIn}
          ref={template.field.ref}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          textAlignVertical="top"
          value={template.field.value}
        />
        {template.field.value.includes(WORD_PLACEHOLDER) ? null : (
          <Button
            className="-ms-2 -mb-2 self-start"
            icon="add-circle-outline"
            label={t`Insert ${WORD_PLACEHOLDER}`}
            onPress={insertPlaceholder}
            variant="text"
          />
        )}
      </View>
      <Card className="p-3.5">
        <SwitchRow
          description={t`Send the word with its vowels. Most lexicons expect none.`}
          label={t`Keep vowels`}
          onChange={keepVowels.field.onChange}
          value={keepVowels.field.value}
        />
      </Card>
      <UrlPreview control={control} />
    </>
  );
}
