import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { announceMessage } from "@/services/announcements";
import { Icon } from "./icon";
import { Text } from "./text";

/** The error under a field. Screen readers announce it when it appears. */
export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => {
    announceMessage(message);
  }, [message]);

  return (
    <View className="flex-row gap-1.5">
      <Icon color="destructive" name="alert-circle" size={18} />
      <Text
        className="flex-1"
        role="alert"
        tone="destructive"
        variant="caption"
      >
        {message}
      </Text>
    </View>
  );
}
