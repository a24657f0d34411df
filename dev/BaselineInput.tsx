import { type ReactNode, useState } from "react";
import { Pressable, Text, TextInput, View } from "react-native";

const LETTER = "ܐ";

/** The least that a keystroke can cost. `npm run bench` compares the keyboard with it. */
export function BaselineInput(): ReactNode {
  const [text, setText] = useState("");

  return (
    <View>
      <TextInput multiline onChangeText={setText} value={text} />
      <Pressable onPress={() => setText(text + LETTER)} role="button">
        <Text>{LETTER}</Text>
      </Pressable>
    </View>
  );
}
