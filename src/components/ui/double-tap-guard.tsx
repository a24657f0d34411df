import { type ReactNode, useEffect, useState } from "react";
import { View, type ViewProps } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 300;

/** A view that ignores the second tap of the double tap that mounted it. */
export function DoubleTapGuard(viewProps: ViewProps): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View pointerEvents={isEnabled ? "auto" : "none"} {...viewProps} />;
}
