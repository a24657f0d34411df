import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/**
 * While `isEnabled` and the screen has focus, Android's back button calls
 * `onBack` instead of leaving the screen. The handler enabled last runs first.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!(isEnabled && isFocused)) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      handleBack
    );
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
