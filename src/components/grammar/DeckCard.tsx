import { memo, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { RichText } from "@/components/syriac/RichText";
import { Card } from "@/components/ui/card";
import type { GrammarCard } from "@/lib/course/types";
import { ParadigmTable } from "./ParadigmTable";

// The card scrolls as a whole, so that its missing bottom edge shows that there is more to read.
export const DeckCard = memo(function DeckCard({
  card,
}: {
  card: GrammarCard;
}): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow px-4 pt-1 pb-5">
      <Card className="grow gap-3 px-4 pt-5 pb-3" variant="raised">
        <RichText className="font-bold text-xl" role="heading">
          {card.title}
        </RichText>
        {card.body.split("\n\n").map((paragraph) => (
          <RichText className="leading-7" key={paragraph}>
            {paragraph}
          </RichText>
        ))}
        <ParadigmTable content={card} />
      </Card>
    </ScrollView>
  );
});
