import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LessonOutcome } from "@/lib/typing/result";

// biome-ignore lint/style/useConsistentTypeDefinitions: React Navigation requires a type alias.
export type TabParamList = {
  Keyboard: undefined;
  /** `text` is sent by Look up on the Keyboard tab. */
  Dictionary: { text: string } | undefined;
  Drills: undefined;
  Grammar: undefined;
};

// biome-ignore lint/style/useConsistentTypeDefinitions: React Navigation requires a type alias.
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  About: undefined;
  Lexicon: { entryId: string; word: string; sourceId: string };
  Sources: undefined;
  /** Without `sourceId`, the form adds a source. */
  SourceForm: { sourceId: string } | undefined;
  /** Without `cardIndex`, the deck opens at the last card read. */
  Deck: { topicId: string; cardIndex?: number };
  Question: { sessionId: string };
  SessionResult: { sessionId: string };
  Mistakes: undefined;
  MistakeDetail: { questionId: string };
  TypingLessons: undefined;
  TypingLesson: { lessonId: string };
  TypingResult: LessonOutcome;
};

export type StackScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  // biome-ignore lint/style/noNamespace: useNavigation reads its route types from this namespace.
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
