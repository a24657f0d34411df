import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import type { ColorToken } from "@/hooks/use-theme-color";
import { mergeClassNames } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Text, type TextProps } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

type ButtonVariant = "primary" | "outline" | "destructive" | "text";

const containerVariants = cva(
  "min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2",
  {
    variants: {
      variant: {
        primary: "bg-primary",
        outline: "border border-border bg-card",
        destructive: "bg-destructive",
        text: "min-h-11 px-2",
      },
    },
  }
);

const CONTENT_COLORS: Record<
  ButtonVariant,
  { iconColor: ColorToken; tone: TextProps["tone"] }
> = {
  primary: { iconColor: "primary-foreground", tone: "onPrimary" },
  outline: { iconColor: "foreground", tone: "default" },
  destructive: { iconColor: "primary-foreground", tone: "onPrimary" },
  text: { iconColor: "primary", tone: "primary" },
};

interface ButtonProps extends Omit<TouchableProps, "children"> {
  icon?: IconName;
  label: string;
  variant?: ButtonVariant;
}

export function Button({
  label,
  icon,
  variant = "primary",
  className,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { iconColor, tone } = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames(containerVariants({ variant }), className)}
      {...touchableProps}
    >
      {icon ? <Icon color={iconColor} name={icon} /> : null}
      <Text
        className="shrink text-center"
        maxFontSizeMultiplier={1.4}
        tone={tone}
        variant="label"
      >
        {label}
      </Text>
    </Touchable>
  );
}
