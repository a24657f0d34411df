import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { useTextDirection } from "@/hooks/use-text-direction";
import { useThemeColor } from "@/hooks/use-theme-color";
import type { TextDirection } from "@/lib/locale";
import { mergeClassNames } from "./class-names";
import { FieldError } from "./field-error";
import { Text } from "./text";

interface TextFieldProps extends Omit<TextInputProps, "onBlur" | "onFocus"> {
  /** The direction of the value. It defaults to the layout direction. */
  direction?: TextDirection;
  errorMessage?: string;
  /** Shown under the input while there is no error. */
  hint?: string;
  label: string;
  ref?: Ref<TextInput>;
}

/** A labeled form field for the system keyboard. */
export function TextField({
  label,
  hint,
  errorMessage,
  direction,
  className,
  ...inputProps
}: TextFieldProps): ReactNode {
  const layoutDirection = useTextDirection();
  const [isFocused, setIsFocused] = useState(false);
  const isRightToLeft = (direction ?? layoutDirection) === "rtl";

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <TextInput
        accessibilityHint={errorMessage ?? hint}
        aria-label={label}
        className={mergeClassNames(
          "min-h-12 rounded-button border border-border bg-card px-3.5 py-3 text-[16px] text-foreground",
          isFocused && "border-primary",
          errorMessage && "border-destructive",
          inputProps.readOnly && "bg-muted text-muted-foreground",
          className
        )}
        maxFontSizeMultiplier={1.6}
        onBlur={() => setIsFocused(false)}
        onFocus={() => setIsFocused(true)}
        placeholderTextColor={useThemeColor("muted-foreground")}
        style={{ textAlign: isRightToLeft ? "right" : "left" }}
        {...inputProps}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <Text tone="muted" variant="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
