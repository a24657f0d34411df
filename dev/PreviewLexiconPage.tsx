import { type ReactNode, useEffect } from "react";
import { Linking, ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DirectionScope } from "@/components/ui/direction-scope";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import type { LoadState } from "@/lib/lookup/load-state";
import { getHost } from "@/lib/lookup/template";
import type { LexiconPageListener } from "@/services/lexicon-opener";

const SIMULATED_STATES: Record<string, LoadState> = {
  "Slow page": { status: "loading", progress: 0.4 },
  "No entry": { status: "httpError", statusCode: 404 },
  "Server error": { status: "httpError", statusCode: 503 },
  Timeout: { status: "timeout" },
  Blocked: { status: "blocked" },
  Crashed: { status: "crashed" },
  Unreachable: { status: "networkError" },
};

interface PreviewLexiconPageProps extends LexiconPageListener {
  url: string;
}

/** Replaces the WebView in a browser, where a frame reports no status. It makes no request. */
export function PreviewLexiconPage({
  url,
  onLoadStateChange,
}: PreviewLexiconPageProps): ReactNode {
  useEffect(() => onLoadStateChange({ status: "loaded" }), [onLoadStateChange]);

  return (
    <DirectionScope className="flex-1" direction="ltr">
      <ScrollView contentContainerClassName="gap-3 p-4">
        <Text variant="heading">{getHost(url)}</Text>
        <Text tone="muted">
          On a phone, the lexicon page appears here. The browser preview opens
          it in a new tab.
        </Text>
        <Card className="p-3.5" variant="muted">
          <Text selectable variant="caption">
            {url}
          </Text>
        </Card>
        <Button
          icon="open-outline"
          label="Open the page"
          onPress={() => Linking.openURL(url)}
        />
        <SectionHeading title="Preview another result" />
        <View className="flex-row flex-wrap gap-2">
          {Object.entries(SIMULATED_STATES).map(([label, loadState]) => (
            <Button
              key={label}
              label={label}
              onPress={() => onLoadStateChange(loadState)}
              variant="outline"
            />
          ))}
        </View>
      </ScrollView>
    </DirectionScope>
  );
}
