import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/**
 * While `isEnabled` and the screen has focus, Android's back button calls
 * `onBack` instead of leaving the screen. The handler enabled last runs first.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(() => {
    // `useIsFocused` would re-render the caller on every navigation.
    if (!navigation.isFocused()) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      handleBack
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
