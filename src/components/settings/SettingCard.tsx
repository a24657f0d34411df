import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

interface SettingCardProps {
  children: ReactNode;
  title: string;
}

export function SettingCard({ title, children }: SettingCardProps): ReactNode {
  return (
    <Card className="gap-2.5 p-3.5">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </Card>
  );
}
