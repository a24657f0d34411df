import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { ScriptSwitch } from "@/components/syriac/ScriptSwitch";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

export const TabHeader = memo(function TabHeader({
  title,
}: {
  title: string;
}): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();

  // The title has no line height, because `adjustsFontSizeToFit` cannot shrink one to fit.
  return (
    <View className="flex-row items-center gap-0.5 py-2 ps-4 pe-1.5">
      <Text
        adjustsFontSizeToFit
        className="flex-1 text-[18px] min-[360px]:text-[24px]"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        role="heading"
        variant="title"
      >
        {title}
      </Text>
      <ScriptSwitch isCompact />
      <IconButton
        color="muted-foreground"
        icon="settings-outline"
        label={t`Settings`}
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
});
