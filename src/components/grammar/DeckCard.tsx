import { memo, type ReactNode, type Ref, useId } from "react";
import { ScrollView, View } from "react-native";
import Svg, { LinearGradient, Rect, Stop } from "react-native-svg";
import { RichText } from "@/components/syriac/RichText";
import { Card } from "@/components/ui/card";
import { useThemeColor } from "@/hooks/use-theme-color";
import type { GrammarCard } from "@/lib/course/types";
import { ParadigmTable } from "./ParadigmTable";

/** Shows that the content continues. At the end of the content it covers only padding. */
function BottomFade(): ReactNode {
  const cardColor = useThemeColor("card");
  const gradientId = useId();

  return (
    <View className="absolute inset-x-3 bottom-0 h-6" pointerEvents="none">
      <Svg height="100%" width="100%">
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop offset="0" stopColor={cardColor} stopOpacity="0" />
          <Stop offset="1" stopColor={cardColor} />
        </LinearGradient>
        <Rect fill={`url(#${gradientId})`} height="100%" width="100%" />
      </Svg>
    </View>
  );
}

interface DeckCardProps {
  card: GrammarCard;
  scrollViewRef: Ref<ScrollView>;
}

export const DeckCard = memo(function DeckCard({
  card,
  scrollViewRef,
}: DeckCardProps): ReactNode {
  return (
    <Card className="mx-4 mt-1 mb-4 flex-1 py-1.5" variant="raised">
      <View className="flex-1">
        <ScrollView
          contentContainerClassName="gap-2.5 px-4 pt-3 pb-5"
          persistentScrollbar
          ref={scrollViewRef}
        >
          <RichText className="font-bold text-xl" role="heading">
            {card.title}
          </RichText>
          {card.body.split("\n\n").map((paragraph) => (
            <RichText className="leading-[26px]" key={paragraph}>
              {paragraph}
            </RichText>
          ))}
          <View className="pt-1.5">
            <ParadigmTable content={card} />
          </View>
        </ScrollView>
        <BottomFade />
      </View>
    </Card>
  );
});
