import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyGlyph } from "@/components/keyboard/KeyGlyph";
import { DirectionScope } from "@/components/ui/direction-scope";
import { Text } from "@/components/ui/text";
import { getCharacterName } from "@/content/layouts/character-names";
import { useLocale } from "@/hooks/use-locale";
import type { TypedCharacter } from "@/lib/typing/run";

const CAP_SIZE = { width: 44, height: 48 };

export function MissedKeyRow({
  character,
  missCount,
}: TypedCharacter): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();

  return (
    <View accessible className="flex-row items-center gap-3">
      <DirectionScope
        aria-hidden
        className="rounded-button bg-muted"
        direction="ltr"
        style={CAP_SIZE}
      >
        <KeyGlyph capSize={CAP_SIZE} character={character} />
      </DirectionScope>
      <Text className="flex-1" variant="label">
        {getCharacterName(character)[locale]}
      </Text>
      <Text className="shrink" tone="muted" variant="caption">
        {t`${plural(missCount, { one: "missed once", 2: "missed twice", other: "missed # times" })}`}
      </Text>
    </View>
  );
}
