import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { useThemeColor } from "@/hooks/use-theme-color";

const DIAMETER = 160;
const SHORT_SCREEN_SCALE = 0.7;
const STROKE_WIDTH = 12;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};

const MAX_FONT_SIZE = 40;
const MAX_VALUE_WIDTH = 112;
const LINE_HEIGHT_RATIO = 1.2;
const DIGIT_WIDTH_RATIO = 0.62;

interface ResultRingProps {
  caption: string;
  /** The filled part of the ring, from 0 to 1. */
  ratio: number;
  value: string;
}

export function ResultRing({
  caption,
  ratio,
  value,
}: ResultRingProps): ReactNode {
  const trackColor = useThemeColor("border");
  const fillColor = useThemeColor("primary");
  const scale = useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
  const size = DIAMETER * scale;
  const fontSize =
    scale *
    Math.min(
      MAX_FONT_SIZE,
      MAX_VALUE_WIDTH / (value.length * DIGIT_WIDTH_RATIO)
    );

  return (
    <View
      accessible
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <Svg
        height={size}
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}
        width={size}
      >
        <Circle {...CIRCLE_PROPS} stroke={trackColor} />
        {ratio > 0 ? (
          <Circle
            {...CIRCLE_PROPS}
            stroke={fillColor}
            strokeDasharray={[CIRCUMFERENCE * ratio, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ) : null}
      </Svg>
      <Text
        allowFontScaling={false}
        className="text-center font-bold"
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {value}
      </Text>
      <Text
        className="text-center"
        maxFontSizeMultiplier={1.3}
        tone="muted"
        variant="caption"
      >
        {caption}
      </Text>
    </View>
  );
}
