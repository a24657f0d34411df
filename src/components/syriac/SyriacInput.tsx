import { useFocusEffect } from "@react-navigation/native";
import {
  type ComponentPropsWithRef,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from "react";
import { Platform, TextInput, View } from "react-native";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/components/ui/toast";
import { useScriptStyle } from "@/hooks/use-script-style";
import { useServices } from "@/hooks/use-services";
import { useTextDirection } from "@/hooks/use-text-direction";
import { useThemeColor } from "@/hooks/use-theme-color";
import { createSelectionFilter } from "@/lib/editor/selection-filter";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import type { SyriacEditor } from "@/store/syriac-editor";
import { getSyriacFontStyle } from "./font-style";

// `lineHeight` is unreliable on an input, so padding makes room for the vowels.
const VERTICAL_PADDING_RATIO = 0.35;
const FONT_LINE_HEIGHT_RATIO = 1.412;
const HORIZONTAL_PADDING = 16;

interface ControlledInputProps extends ComponentPropsWithRef<typeof TextInput> {
  editor: SyriacEditor;
  placeholderView: ReactNode;
  restoreSelection: () => void;
}

/** The only component that an edit re-renders. */
function ControlledInput({
  editor,
  placeholderView,
  restoreSelection,
  ...inputProps
}: ControlledInputProps): ReactNode {
  const edit = useSyncExternalStore(editor.subscribe, editor.getLastEdit);

  useLayoutEffect(() => {
    if (edit.kind !== "native") {
      restoreSelection();
    }
  }, [edit, restoreSelection]);

  return (
    <>
      {edit.text === "" ? placeholderView : null}
      <TextInput {...inputProps} value={edit.text} />
    </>
  );
}

interface SyriacInputProps {
  className?: string;
  editor: SyriacEditor;
  fontSize?: number;
  /** While true, the input holds the focus whenever its screen does. */
  isActive: boolean;
  /** The accessibility label. */
  label: string;
  /** Shown when an edit exceeds the editor's `maxLength`. */
  limitMessage: string;
  /** Called when the user focuses the input while it is not active. */
  onActivate?: () => void;
  /** Replaces the line break of a hardware Enter key. */
  onSubmit?: () => void;
  placeholder: string;
}

function ScriptInput({
  editor,
  label,
  placeholder,
  limitMessage,
  isActive,
  onActivate,
  onSubmit,
  fontSize = 30,
  className,
  scriptStyle,
}: SyriacInputProps & { scriptStyle: ScriptStyle }): ReactNode {
  const { setInputSelection } = useServices();
  const inputRef = useRef<TextInput>(null);
  const [selectionFilter] = useState(() =>
    createSelectionFilter(Platform.OS === "android")
  );
  const primaryColor = useThemeColor("primary");
  const paddingVertical = fontSize * VERTICAL_PADDING_RATIO;

  const restoreSelection = useCallback(() => {
    const { selection } = editor.getState();
    selectionFilter.recordProgrammaticSelection(selection, Date.now());
    if (inputRef.current) {
      setInputSelection(inputRef.current, selection.start, selection.end);
    }
  }, [editor, selectionFilter, setInputSelection]);

  useFocusEffect(
    useCallback(() => {
      if (!isActive) {
        return;
      }
      // An input that a touch has focused keeps the caret at that touch.
      if (!inputRef.current?.isFocused()) {
        inputRef.current?.focus();
        restoreSelection();
      }
      return () => inputRef.current?.blur();
    }, [isActive, restoreSelection])
  );

  useEffect(
    () => editor.subscribeToRefusals(() => showErrorToast(limitMessage)),
    [editor, limitMessage]
  );

  function activateInput(): void {
    if (!isActive) {
      onActivate?.();
    }
  }

  // Observes the touch, and leaves it to the input.
  function handleTouchCapture(): boolean {
    selectionFilter.recordUserInput();
    return false;
  }

  return (
    <View
      className={className}
      onStartShouldSetResponderCapture={handleTouchCapture}
    >
      <ControlledInput
        accessibilityHint={placeholder}
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        cursorColor={primaryColor}
        editor={editor}
        importantForAutofill="no"
        inputMode="none"
        maxFontSizeMultiplier={1.3}
        multiline
        onChangeText={(text) => {
          selectionFilter.recordUserInput();
          editor.applyNativeEdit(text);
          // The selection event of a refused paste can precede the next render.
          if (editor.getLastEdit().kind === "refused") {
            restoreSelection();
          }
        }}
        onFocus={activateInput}
        onKeyPress={selectionFilter.recordUserInput}
        onSelectionChange={({ nativeEvent: { selection } }) => {
          if (selectionFilter.acceptEvent(selection, Date.now())) {
            editor.selectRange(selection);
          }
        }}
        onSubmitEditing={onSubmit}
        placeholderView={
          <View
            aria-hidden
            className="pointer-events-none absolute inset-x-4 justify-center"
            style={{
              minHeight:
                fontSize * FONT_LINE_HEIGHT_RATIO + 2 * paddingVertical,
            }}
          >
            <Text
              className={
                useTextDirection() === "rtl" ? "text-left" : "text-right"
              }
              maxFontSizeMultiplier={1.3}
              tone="muted"
            >
              {placeholder}
            </Text>
          </View>
        }
        ref={inputRef}
        restoreSelection={restoreSelection}
        selectionColor={Platform.OS === "ios" ? primaryColor : undefined}
        showSoftInputOnFocus={false}
        smartInsertDelete={false}
        spellCheck={false}
        style={{
          ...getSyriacFontStyle(scriptStyle, fontSize),
          color: useThemeColor("foreground"),
          flex: 1,
          paddingHorizontal: HORIZONTAL_PADDING,
          paddingTop: paddingVertical,
          paddingBottom: paddingVertical,
          textAlign: "right",
          textAlignVertical: "top",
          writingDirection: "rtl",
        }}
        submitBehavior={onSubmit ? "submit" : "newline"}
      />
    </View>
  );
}

/** The text input of every screen that takes Syriac. It never opens the system keyboard. */
export function SyriacInput(props: SyriacInputProps): ReactNode {
  const scriptStyle = useScriptStyle();

  // iOS may not redraw an input whose font has changed.
  return <ScriptInput key={scriptStyle} scriptStyle={scriptStyle} {...props} />;
}
