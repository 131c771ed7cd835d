import type { ReactNode } from "react";

import type { LevelSliderProps } from "./LevelSlider";

import { palette, sizes } from "@/constants/theme";

export function LevelSlider({ label, value, onChange, testID }: LevelSliderProps): ReactNode {
  return (
    <input
      type="range"
      aria-label={label}
      max={1}
      step={0.05}
      value={value}
      onChange={(event) => onChange(event.currentTarget.valueAsNumber)}
      data-testid={testID}
      style={{ height: sizes.touch, margin: 0, accentColor: palette.accent, colorScheme: "dark" }}
    />
  );
}
