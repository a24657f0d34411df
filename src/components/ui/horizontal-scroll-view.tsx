import { type ReactNode, useRef } from "react";
import { ScrollView, type ViewProps } from "react-native";
import { useTextDirection } from "@/hooks/use-text-direction";
import { mergeClassNames } from "./class-names";
import { DirectionScope } from "./direction-scope";

/** Scrolls sideways from the start edge of the layout direction. The props apply to the content. */
export function HorizontalScrollView({
  className,
  ...contentProps
}: ViewProps): ReactNode {
  const direction = useTextDirection();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToStart(): void {
    if (direction === "rtl") {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  // A horizontal scroll view follows I18nManager, not the layout direction, so only its content is mirrored.
  return (
    <DirectionScope direction="ltr">
      <ScrollView
        alwaysBounceHorizontal={false}
        contentContainerClassName="grow"
        horizontal
        onContentSizeChange={scrollToStart}
        ref={scrollViewRef}
        showsHorizontalScrollIndicator={false}
      >
        <DirectionScope
          className={mergeClassNames("grow", className)}
          direction={direction}
          {...contentProps}
        />
      </ScrollView>
    </DirectionScope>
  );
}
