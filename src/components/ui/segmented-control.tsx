import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "./class-names";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<T> {
  /** Required inside a row, where Yoga gives the whole row to a control whose segments grow. */
  isCompact?: boolean;
  /** The accessibility label of the group. */
  label: string;
  onChange: (value: T) => void;
  segments: { label: string; value: T }[];
  value: T;
}

export function SegmentedControl<T extends string>({
  label,
  segments,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<T>): ReactNode {
  return (
    <View
      aria-label={label}
      className="flex-row rounded-button bg-muted px-[3px]"
      role="radiogroup"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            aria-checked={isSelected}
            aria-label={segment.label}
            className={mergeClassNames(
              "min-h-11 shrink py-[3px]",
              !isCompact && "grow"
            )}
            key={segment.value}
            onPress={() => onChange(segment.value)}
            role="radio"
          >
            <View
              className={mergeClassNames(
                "grow justify-center rounded-[9px] px-2.5",
                isSelected && "bg-key shadow-[0_1px_3px_rgba(13,17,38,0.16)]"
              )}
            >
              <Text
                className="text-center font-semibold"
                maxFontSizeMultiplier={1.2}
                tone={isSelected ? "default" : "muted"}
                variant="caption"
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
