import { t } from "@lingui/core/macro";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with a recovery screen after a render error. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View className="flex-1 bg-background">
        <EmptyState
          icon="alert-circle-outline"
          message={t`Something went wrong`}
          tone="destructive"
        >
          <Text className="text-center" tone="muted">
            {t`Your text, words and progress are safe.`}
          </Text>
          <Button
            icon="refresh"
            label={t`Start again`}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </View>
    );
  }
}
