import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { View } from "react-native";
import { RowWord } from "@/components/dictionary/RowWord";
import { Card } from "@/components/ui/card";
import { DirectionScope } from "@/components/ui/direction-scope";
import { Text } from "@/components/ui/text";
import { SAMPLE_WORD } from "@/content/interface-phrases";
import { buildLookupUrl } from "@/lib/lookup/url";
import {
  type SourceFields,
  sourceFieldsSchema,
} from "@/lib/schemas/lookup-source";
import { stripCombiningMarks } from "@/lib/syriac/characters";

/** The address that the source form's current values give for a sample word. */
export function UrlPreview({
  control,
}: {
  control: Control<SourceFields>;
}): ReactNode {
  const { t } = useLingui();
  const urlTemplate = useWatch({ control, name: "urlTemplate" });
  const keepVowels = useWatch({ control, name: "keepVowels" });
  const { success } =
    sourceFieldsSchema.shape.urlTemplate.safeParse(urlTemplate);

  return (
    <Card className="pt-1 pb-3.5" variant="muted">
      <View className="flex-row items-center ps-3.5">
        <Text className="shrink" role="heading" tone="muted" variant="overline">
          {t`Preview for the word`}
        </Text>
        <RowWord
          word={keepVowels ? SAMPLE_WORD : stripCombiningMarks(SAMPLE_WORD)}
        />
      </View>
      {success ? (
        <DirectionScope className="px-3.5" direction="ltr">
          <Text selectable variant="caption">
            {buildLookupUrl({ urlTemplate, keepVowels }, SAMPLE_WORD)}
          </Text>
        </DirectionScope>
      ) : (
        <Text className="px-3.5" tone="muted" variant="caption">
          {t`The address appears here once the template is complete.`}
        </Text>
      )}
    </Card>
  );
}
