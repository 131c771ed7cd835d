import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Touchable, type TouchableProps } from "./Touchable";

import { corners, gaps, palette, tinted } from "@/constants/theme";

export interface PillProps {
  label: string;
  /** Shown as a dot, and as the pill's colour once it is selected. */
  hue?: string;
  selected?: boolean;
  icon?: IconName;
  compact?: boolean;
}

export function Pill({ label, hue, selected, icon, compact }: PillProps): ReactNode {
  const color = hue ?? palette.accent;
  return (
    <View
      style={[
        styles.pill,
        compact && styles.compact,
        selected && { borderColor: color, backgroundColor: tinted(color) },
      ]}
    >
      {hue && <View style={[layout.dot, { backgroundColor: hue }]} />}
      <AppText
        variant={compact ? "tiny" : "label"}
        color={selected ? "text" : "soft"}
        numberOfLines={1}
      >
        {label}
      </AppText>
      {icon && <Icon name={icon} size={14} />}
    </View>
  );
}

type PillButtonProps = PillProps & Omit<TouchableProps, "children" | "style">;

export function PillButton({
  label,
  hue,
  selected,
  icon,
  compact,
  ...touchable
}: PillButtonProps): ReactNode {
  return (
    <Touchable {...touchable} style={styles.area}>
      <Pill label={label} hue={hue} selected={selected} icon={icon} compact={compact} />
    </Touchable>
  );
}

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

const styles = StyleSheet.create({
  area: { flexShrink: 1, maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: gaps.smd,
    paddingVertical: 7,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  compact: { paddingHorizontal: 6, gap: gaps.xs },
});
