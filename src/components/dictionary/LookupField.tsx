import { useLingui } from "@lingui/react/macro";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { SyriacInput } from "@/components/syriac/SyriacInput";
import { surfaceVariants } from "@/components/ui/card";
import { mergeClassNames } from "@/components/ui/class-names";
import { DirectionScope } from "@/components/ui/direction-scope";
import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { MAX_FITTED_FONT_SCALE, useTextWidth } from "@/hooks/use-text-width";
import { MAX_WORD_LENGTH } from "@/lib/lookup/input";
import { fitWordFontSize, MAX_WORD_FONT_SIZE } from "@/lib/lookup/word-size";
import {
  isQueryEmptyAtom,
  queryErrorAtom,
  queryTextAtom,
} from "@/store/lookup-query";
import { scriptStyleAtom } from "@/store/settings";
import type { SyriacEditor } from "@/store/syriac-editor";

// One line of SyriacInput with its padding, per point of font size.
const INPUT_HEIGHT_RATIO = 2.14;
// The gutters, the two buttons and the padding of the input.
const RESERVED_WIDTH = 158;

/** Shrinks a long word, which the multiline input would otherwise wrap out of view. */
function useQueryFontSize(): number {
  const availableWidth = useTextWidth(RESERVED_WIDTH);
  const fontSizeAtom = useMemo(
    () =>
      atom((get) =>
        fitWordFontSize(
          get(queryTextAtom),
          get(scriptStyleAtom),
          availableWidth
        )
      ),
    [availableWidth]
  );
  return useAtomValue(fontSizeAtom);
}

function ClearButton(): ReactNode {
  const { t } = useLingui();
  const setQueryText = useSetAtom(queryTextAtom);

  return useAtomValue(isQueryEmptyAtom) ? null : (
    <IconButton
      color="muted-foreground"
      icon="close-circle"
      label={t`Clear the word`}
      onPress={() => setQueryText("")}
    />
  );
}

interface LookupFieldProps {
  editor: SyriacEditor;
  isKeyboardOpen: boolean;
  onKeyboardOpenChange: (isOpen: boolean) => void;
  onSubmit: () => void;
}

export function LookupField({
  editor,
  isKeyboardOpen,
  onKeyboardOpenChange,
  onSubmit,
}: LookupFieldProps): ReactNode {
  const { t } = useLingui();
  const { fontScale } = useWindowDimensions();
  const error = useAtomValue(queryErrorAtom);
  const fontSize = useQueryFontSize();
  const heightRatio =
    INPUT_HEIGHT_RATIO *
    Math.min(Math.max(fontScale, 1), MAX_FITTED_FONT_SCALE);
  const errorMessages = {
    noSyriacLetter: t`Enter a Syriac word`,
    wordTooLong: t`That word is too long. The limit is ${MAX_WORD_LENGTH} characters.`,
  };

  // Syriac starts at the right in either language, so the buttons stay at the left.
  return (
    <View className="gap-1.5">
      <DirectionScope
        className={mergeClassNames(
          surfaceVariants(),
          "flex-row items-center ps-1",
          isKeyboardOpen && "border-primary",
          error && "border-destructive"
        )}
        direction="ltr"
        style={{ height: MAX_WORD_FONT_SIZE * heightRatio }}
      >
        {isKeyboardOpen ? (
          <IconButton
            color="primary"
            icon="chevron-down-circle-outline"
            label={t`Hide keyboard`}
            onPress={() => onKeyboardOpenChange(false)}
          />
        ) : null}
        <ClearButton />
        <View className="flex-1" style={{ height: fontSize * heightRatio }}>
          <SyriacInput
            className="flex-1"
            editor={editor}
            fontSize={fontSize}
            isActive={isKeyboardOpen}
            label={t`Word to look up`}
            limitMessage={t`That text is too long. Paste a shorter passage.`}
            onActivate={() => onKeyboardOpenChange(true)}
            onSubmit={onSubmit}
            placeholder={t`Type or paste a word`}
          />
        </View>
      </DirectionScope>
      {error ? <FieldError message={errorMessages[error]} /> : null}
    </View>
  );
}
