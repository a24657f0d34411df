import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import type { CardReference } from "@/lib/course/types";

export function CardLink({ topicId, cardIndex }: CardReference): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();

  return (
    <Button
      className="-me-2 shrink gap-1.5"
      icon="book-outline"
      label={t`See the card`}
      onPress={() => navigation.navigate("Deck", { topicId, cardIndex })}
      variant="text"
    />
  );
}
