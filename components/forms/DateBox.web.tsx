import { type ReactNode, type SyntheticEvent, useEffect, useRef } from "react";

import type { DateBoxProps } from "./DateBox";
import { fieldStyles } from "./TextField";

import { gaps } from "@/constants/theme";

/** The browser reports 30 February as "", which would pass for "no date". */
const NOT_A_DATE = "?";

export function DateBox(props: DateBoxProps): ReactNode {
  const { label, value, mode = "date", lastDay = "9999-12-31", onChange, testID } = props;
  const input = useRef<HTMLInputElement>(null);

  // Setting the value while a date is half typed would wipe the typing.
  useEffect(() => {
    const box = input.current;
    if (box && value !== NOT_A_DATE && (box.value !== value || box.validity.badInput))
      box.value = value;
  }, [value]);

  function report({ currentTarget: box }: SyntheticEvent<HTMLInputElement>): void {
    const typed = box.validity.badInput ? NOT_A_DATE : box.value;
    if (typed !== value) onChange(typed);
  }

  return (
    <input
      ref={input}
      type={mode}
      max={mode === "date" ? lastDay : undefined}
      aria-label={label}
      data-testid={testID}
      onChange={report}
      onKeyUp={report}
      style={{
        ...fieldStyles.box,
        paddingInline: gaps.md,
        borderStyle: "solid",
        boxSizing: "border-box",
        width: "100%",
        colorScheme: "dark",
      }}
    />
  );
}
