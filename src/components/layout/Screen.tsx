import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScriptStyleScope } from "@/components/syriac/ScriptStyleScope";

/** The root of a screen. It keeps `children` clear of the status bar and the home bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      <View className="w-full max-w-2xl flex-1 self-center">
        <ScriptStyleScope>{children}</ScriptStyleScope>
      </View>
    </View>
  );
}
