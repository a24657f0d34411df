import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

interface StackHeaderProps {
  /** Controls at the end of the header. */
  children?: ReactNode;
  title: string;
}

export function StackHeader({ title, children }: StackHeaderProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2 py-2 ps-1.5 pe-4">
      <IconButton
        className="-me-2"
        icon="chevron-back"
        label={t`Back`}
        onPress={navigation.goBack}
      />
      <Text
        className="flex-1 leading-[22px]"
        maxFontSizeMultiplier={1.3}
        numberOfLines={2}
        role="heading"
        variant="heading"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
