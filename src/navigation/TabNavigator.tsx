import { useLingui } from "@lingui/react/macro";
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/icon";
import { useThemeColor } from "@/hooks/use-theme-color";
import { DictionaryScreen } from "@/screens/DictionaryScreen";
import { DrillsScreen } from "@/screens/DrillsScreen";
import { GrammarScreen } from "@/screens/GrammarScreen";
import { KeyboardScreen } from "@/screens/KeyboardScreen";
import type { TabParamList } from "./routes";

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName
): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS is an English sentence.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        color={focused ? "primary" : "muted-foreground"}
        name={focused ? focusedIcon : icon}
        size={24}
      />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: useThemeColor("muted-foreground"),
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 11, lineHeight: 15 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tab.Screen
        getComponent={() => KeyboardScreen}
        name="Keyboard"
        options={createTabOptions(t`Keyboard`, "keypad-outline", "keypad")}
      />
      <Tab.Screen
        getComponent={() => DictionaryScreen}
        name="Dictionary"
        options={createTabOptions(t`Dictionary`, "search-outline", "search")}
      />
      <Tab.Screen
        getComponent={() => DrillsScreen}
        name="Drills"
        options={createTabOptions(t`Drills`, "school-outline", "school")}
      />
      <Tab.Screen
        getComponent={() => GrammarScreen}
        name="Grammar"
        options={createTabOptions(t`Grammar`, "book-outline", "book")}
      />
    </Tab.Navigator>
  );
}
