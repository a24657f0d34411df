import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "./class-names";
import { Text } from "./text";

const pillVariants = cva("max-w-full rounded-full px-2.5 py-1", {
  variants: { tone: { primary: "bg-primary-tint", muted: "bg-border" } },
});

interface PillProps {
  className?: string;
  label: string;
  tone?: "primary" | "muted";
}

export function Pill({
  label,
  tone = "primary",
  className,
}: PillProps): ReactNode {
  return (
    <View className={mergeClassNames(pillVariants({ tone }), className)}>
      <Text
        className="font-semibold text-[13px] leading-[18px]"
        maxFontSizeMultiplier={1.4}
        tone={tone}
      >
        {label}
      </Text>
    </View>
  );
}
