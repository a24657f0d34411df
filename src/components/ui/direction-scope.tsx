import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { LayoutDirection } from "uniwind";
import { TextDirectionContext } from "@/hooks/use-text-direction";
import type { TextDirection } from "@/lib/locale";

interface DirectionScopeProps extends ViewProps {
  direction: TextDirection;
}

/** A view that sets the layout direction of its subtree. */
export function DirectionScope({
  direction,
  style,
  ...viewProps
}: DirectionScopeProps): ReactNode {
  // LayoutDirection has `display: contents`, and Yoga does not inherit a direction from such a node.
  return (
    <TextDirectionContext value={direction}>
      <LayoutDirection rtl={direction === "rtl"}>
        <View style={[{ direction }, style]} {...viewProps} />
      </LayoutDirection>
    </TextDirectionContext>
  );
}
