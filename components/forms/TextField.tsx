import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { Labelled } from "./Labelled";

import { palette, corners, fonts, gaps } from "@/constants/theme";

export interface TextBoxProps extends TextInputProps {
  label: string;
  error?: string;
}

/** The bare input; its label is for screen readers. */
export function TextBox({
  label,
  error,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={!!error}
      placeholderTextColor={palette.quiet}
      selectionColor={palette.accent}
      keyboardAppearance="dark"
      returnKeyType="done"
      autoComplete="off"
      {...input}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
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

export function TextField({ hint, ...box }: TextBoxProps & { hint?: string }): ReactNode {
  return (
    <Labelled label={box.label} error={box.error} hint={hint}>
      <TextBox {...box} />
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
