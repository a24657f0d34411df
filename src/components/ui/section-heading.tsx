import type { ReactNode } from "react";
import { Text } from "./text";

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text className="pt-2.5" role="heading" tone="muted" variant="overline">
      {title}
    </Text>
  );
}
