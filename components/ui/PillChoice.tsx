import type { ReactNode } from "react";
import { View } from "react-native";

import { layout } from "./layout";
import { PillButton } from "./Pill";

import { gaps } from "@/constants/theme";

export interface PillChoiceProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; hue?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Each option's test id is this, a hyphen and its value. */
  testID: string;
  centered?: boolean;
  compact?: boolean;
}

export function PillChoice<Value extends string | null>(props: PillChoiceProps<Value>): ReactNode {
  const { label, options, value: chosen, onChange, testID, centered, compact } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        layout.wrap,
        centered && { justifyContent: "center" },
        compact && { columnGap: gaps.xs },
      ]}
    >
      {options.map(({ value, ...pill }) => (
        <PillButton
          key={String(value)}
          {...pill}
          role="radio"
          aria-checked={value === chosen}
          selected={value === chosen}
          compact={compact}
          onPress={() => onChange(value)}
          testID={`${testID}-${value}`}
        />
      ))}
    </View>
  );
}
