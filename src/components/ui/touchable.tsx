import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { playTapHaptic } from "@/services/haptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 160, dampingRatio: 0.8 };
const DISABLED_OPACITY = 0.4;

export interface TouchableProps
  extends Omit<
    PressableProps,
    "children" | "onPress" | "onPressIn" | "onPressOut" | "style"
  > {
  children?: ReactNode;
  onPress?: () => void;
}

/** The base of every control: a button that answers a press with a spring and a haptic. */
export function Touchable({
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));

  function handlePress(): void {
    playTapHaptic();
    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={animatedStyle}
    />
  );
}
