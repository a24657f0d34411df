import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplashScreen } from "expo-splash-screen";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useTextDirection } from "@/hooks/use-text-direction";
import { useThemeColor } from "@/hooks/use-theme-color";
import { AboutScreen } from "@/screens/AboutScreen";
import { DeckScreen } from "@/screens/DeckScreen";
import { LexiconScreen } from "@/screens/LexiconScreen";
import { MistakeDetailScreen } from "@/screens/MistakeDetailScreen";
import { MistakesScreen } from "@/screens/MistakesScreen";
import { QuestionScreen } from "@/screens/QuestionScreen";
import { SessionResultScreen } from "@/screens/SessionResultScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { SourceFormScreen } from "@/screens/SourceFormScreen";
import { SourcesScreen } from "@/screens/SourcesScreen";
import { TypingLessonScreen } from "@/screens/TypingLessonScreen";
import { TypingLessonsScreen } from "@/screens/TypingLessonsScreen";
import { TypingResultScreen } from "@/screens/TypingResultScreen";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

function useNavigationTheme(): Theme {
  return {
    dark: useColorScheme() === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      background: useThemeColor("background"),
      border: useThemeColor("border"),
      card: useThemeColor("background"),
      notification: useThemeColor("destructive"),
      primary: useThemeColor("primary"),
      text: useThemeColor("foreground"),
    },
  };
}

// `getComponent` defers the evaluation of a screen's modules until it is opened.
export function RootNavigator(): ReactNode {
  const animation = useReducedMotion() ? "fade" : "default";

  return (
    <NavigationContainer
      direction={useTextDirection()}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
      theme={useNavigationTheme()}
    >
      <Stack.Navigator screenOptions={{ animation, headerShown: false }}>
        <Stack.Screen component={TabNavigator} name="Tabs" />
        <Stack.Screen getComponent={() => SettingsScreen} name="Settings" />
        <Stack.Screen getComponent={() => AboutScreen} name="About" />
        <Stack.Screen getComponent={() => LexiconScreen} name="Lexicon" />
        <Stack.Screen getComponent={() => SourcesScreen} name="Sources" />
        <Stack.Screen getComponent={() => SourceFormScreen} name="SourceForm" />
        <Stack.Screen
          getComponent={() => DeckScreen}
          name="Deck"
          // iOS would otherwise take a swipe to the previous card for its back gesture.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen getComponent={() => QuestionScreen} name="Question" />
        <Stack.Screen
          getComponent={() => SessionResultScreen}
          name="SessionResult"
        />
        <Stack.Screen getComponent={() => MistakesScreen} name="Mistakes" />
        <Stack.Screen
          getComponent={() => MistakeDetailScreen}
          name="MistakeDetail"
        />
        <Stack.Screen
          getComponent={() => TypingLessonsScreen}
          name="TypingLessons"
        />
        <Stack.Screen
          getComponent={() => TypingLessonScreen}
          name="TypingLesson"
          // The back swipe would compete with a slide across the keys.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          getComponent={() => TypingResultScreen}
          name="TypingResult"
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
