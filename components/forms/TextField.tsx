import {
  createContext,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";

import { Labelled } from "./Labelled";
import { useModalLock } from "../ui/ModalLock";
import { NearestScrollArea } from "../ui/ScrollArea";
import { IsWindowReady } from "../ui/SheetHost";
import { useScreenEvent } from "../ui/useScreenEvent";

import { corners, fonts, gaps, palette } from "@/constants/theme";
import { useApp } from "@/state/AppProvider";

/** Long enough for the tap that took the focus away to land. */
const TAP_MS = 300;

/** Holds back the note sheet while a field has the focus, since it would take the rest of the keys. */
function useTypingLock(): (hasFocus: boolean) => void {
  const [isLocked, setLocked] = useState(false);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  useModalLock(isLocked);
  useScreenEvent("blur", () => setLocked(false));
  return (hasFocus) => {
    clearTimeout(release.current);
    if (hasFocus) setLocked(true);
    else release.current = setTimeout(setLocked, TAP_MS, false);
  };
}

/** The Done above an iPhone's number pad would submit, where it should only put the pad away. */
const DISMISSES = { onSubmitEditing: undefined, submitBehavior: "blurAndSubmit" } as const;

/** The Save button of the page that holds a field. */
export const SaveAndClose = createContext<() => void>(() => undefined);

export interface TextBoxProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** The bare input; its label is for screen readers. */
export function TextBox({
  label,
  error,
  style,
  onFocus,
  onBlur,
  autoFocus,
  ref,
  ...input
}: TextBoxProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => box.current as TextInput, []);
  const reportFocus = useTypingLock();
  const { ringer } = useApp();
  useScreenEvent("blur", () => box.current?.blur());

  const takesFocus = use(IsWindowReady) && autoFocus;
  useEffect(() => {
    if (takesFocus) box.current?.focus();
  }, [takesFocus]);

  const scrollArea = use(NearestScrollArea);
  useEffect(() => {
    if (isFocused && box.current) return scrollArea?.follow(box.current);
  }, [isFocused, scrollArea]);

  const hasNumberPad = input.inputMode === "numeric" || input.inputMode === "decimal";
  return (
    <TextInput
      aria-label={label}
      aria-invalid={!!error}
      placeholderTextColor={palette.quiet}
      selectionColor={palette.accent}
      keyboardAppearance="dark"
      returnKeyType="done"
      autoComplete="off"
      autoFocus={takesFocus}
      {...input}
      {...(hasNumberPad && Platform.OS === "ios" && DISMISSES)}
      ref={box}
      // A soft keyboard makes no touch events.
      onChange={ringer.noteTouch}
      onFocus={(event) => {
        setFocused(true);
        reportFocus(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        reportFocus(false);
        onBlur?.(event);
      }}
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focused,
        !!error && fieldStyles.invalid,
        style,
      ]}
    />
  );
}

interface FieldProps extends TextBoxProps {
  hint?: string;
  savesOnEnter?: boolean;
}

export function TextField({ hint, savesOnEnter, ...box }: FieldProps): ReactNode {
  const saveAndClose = use(SaveAndClose);
  return (
    <Labelled label={box.label} error={box.error} hint={hint}>
      <TextBox onSubmitEditing={savesOnEnter ? saveAndClose : undefined} {...box} />
    </Labelled>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 52,
    paddingHorizontal: gaps.md,
    borderRadius: corners.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.ground,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  focused: { borderColor: palette.accent, outlineStyle: "solid", outlineWidth: 0 },
  invalid: { borderColor: palette.danger },
});
