import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RichText } from "@/components/syriac/RichText";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { getHost } from "@/lib/lookup/template";
import type { LookupSource } from "@/lib/schemas/lookup-source";

interface SourceRadioProps {
  /** The accessibility hint. */
  hint?: string;
  isChecked: boolean;
  isDefault: boolean;
  onPress: () => void;
  source: LookupSource;
}

export function SourceRadio({
  source,
  isChecked,
  isDefault,
  hint,
  onPress,
}: SourceRadioProps): ReactNode {
  const { t } = useLingui();
  const host = getHost(source.urlTemplate);
  const hiddenLabel = source.hidden ? t`Hidden` : null;
  const statusLabel = isDefault ? t`Default` : hiddenLabel;

  return (
    <Touchable
      accessibilityHint={hint}
      aria-checked={isChecked}
      aria-label={source.name}
      aria-valuetext={[host, statusLabel].filter(Boolean).join(", ")}
      className="flex-row items-center gap-3 px-3.5 py-3"
      onPress={onPress}
      role="radio"
    >
      <Icon
        color={isChecked ? "primary" : "muted-foreground"}
        name={isChecked ? "radio-button-on" : "radio-button-off"}
        size={24}
      />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <RichText
            className="flex-1"
            tone={source.hidden ? "muted" : "default"}
            variant="label"
          >
            {source.name}
          </RichText>
          {statusLabel ? (
            <Pill label={statusLabel} tone={isDefault ? "primary" : "muted"} />
          ) : null}
        </View>
        <Text numberOfLines={1} tone="muted" variant="caption">
          {host}
        </Text>
      </View>
    </Touchable>
  );
}
