import Slider from "@react-native-community/slider";
import { type ReactNode, useRef } from "react";

import { palette, sizes } from "@/constants/theme";

export interface LevelSliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  onChange: (value: number) => void;
  testID: string;
}

export function LevelSlider({ label, value, onChange, testID }: LevelSliderProps): ReactNode {
  const isDragging = useRef(false);
  const report = (percent: number): void => onChange(Math.round(percent) / 100);
  return (
    <Slider
      accessibilityLabel={label}
      value={value * 100}
      maximumValue={100}
      step={5}
      onSlidingStart={() => (isDragging.current = true)}
      // A screen reader moves the thumb without dragging it.
      onValueChange={(percent) => isDragging.current || report(percent)}
      onSlidingComplete={(percent) => {
        isDragging.current = false;
        report(percent);
      }}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.accent}
      tapToSeek
      style={{ height: sizes.touch }}
      testID={testID}
    />
  );
}
