import { t } from "@lingui/core/macro";
import { type ReactNode, useEffect } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { IconTile, type TileTone } from "@/components/ui/tile";
import { isMissingEntry, type LoadFailure } from "@/lib/lookup/load-state";
import { announceMessage } from "@/services/announcements";

interface FailureDescription {
  advice?: string;
  headline: string;
  icon: IconName;
  tone?: TileTone;
}

function describeFailure(
  failure: LoadFailure,
  sourceName: string
): FailureDescription {
  const generalFailure = {
    icon: "alert-circle-outline",
    tone: "destructive",
    advice: t`Saved to History. Retry, or choose another source below.`,
  } as const;

  switch (failure.status) {
    case "networkError":
      return {
        icon: "cloud-offline-outline",
        headline: t`You're offline — the lexicon needs internet. Saved to History.`,
      };
    case "httpError": {
      const { statusCode } = failure;
      return isMissingEntry(failure)
        ? {
            icon: "search-outline",
            headline: t`${sourceName} has no entry for this word`,
            advice: t`Page not found (${statusCode}). Saved to History. Try another source below.`,
          }
        : {
            ...generalFailure,
            headline: t`${sourceName} couldn't show this page`,
            advice: t`Error ${statusCode}. Saved to History. Retry, or choose another source below.`,
          };
    }
    case "timeout":
      return {
        ...generalFailure,
        icon: "hourglass-outline",
        headline: t`${sourceName} took too long to answer`,
      };
    case "blocked":
      return {
        ...generalFailure,
        icon: "shield-outline",
        headline: t`${sourceName} led to a page that isn't secure, so it was blocked`,
      };
    default:
      return { ...generalFailure, headline: t`The page stopped working` };
  }
}

interface LoadFailureViewProps {
  /** Rendered under the message. */
  children: ReactNode;
  failure: LoadFailure;
  onRetry: () => void;
  sourceName: string;
}

export function LoadFailureView({
  failure,
  sourceName,
  onRetry,
  children,
}: LoadFailureViewProps): ReactNode {
  const { icon, tone, headline, advice } = describeFailure(failure, sourceName);

  useEffect(() => {
    announceMessage(headline);
  }, [headline]);

  return (
    <ScrollView contentContainerClassName="grow justify-center gap-5 p-4">
      <View className="items-center gap-3 px-2">
        <IconTile icon={icon} size="large" tone={tone} />
        <Text className="text-center" role="alert" variant="heading">
          {headline}
        </Text>
        {advice ? (
          <Text className="-mt-2 text-center" tone="muted" variant="caption">
            {advice}
          </Text>
        ) : null}
        <Button
          className="px-6"
          icon="refresh"
          label={t`Retry`}
          onPress={onRetry}
          variant={isMissingEntry(failure) ? "outline" : "primary"}
        />
      </View>
      {children}
    </ScrollView>
  );
}
