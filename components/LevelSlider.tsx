import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";

import { colors, sizes } from "@/constants/theme";

export interface LevelSliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  onChange: (value: number) => void;
  testID: string;
}

export function LevelSlider({ label, value, onChange, testID }: LevelSliderProps): ReactNode {
  return (
    <Slider
      accessibilityLabel={label}
      value={value * 100}
      maximumValue={100}
      step={5}
      onSlidingComplete={(percent) => onChange(Math.round(percent) / 100)}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      tapToSeek
      style={{ height: sizes.touch }}
      testID={testID}
    />
  );
}
