import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Labelled } from "./Labelled";
import { TextBox, type TextBoxProps } from "./TextField";
import { AppText } from "../ui/AppText";
import { IconAction } from "../ui/IconAction";
import { layout } from "../ui/layout";

import { gaps } from "@/constants/theme";
import { t } from "@/locales/i18n";

interface Props extends TextBoxProps {
  hint?: string;
  /** A button without one is disabled. */
  onLower?: () => void;
  onRaise?: () => void;
}

/** A number that can be stepped or typed. */
export function Stepper({ hint, onLower, onRaise, ...box }: Props): ReactNode {
  const button = (direction: "down" | "up", onStep?: () => void): ReactNode => (
    <IconAction
      icon={direction === "up" ? "plus" : "minus"}
      label={t(`common.${direction}`, { name: box.label })}
      repeats
      disabled={!onStep}
      onPress={() => onStep?.()}
      testID={`${box.testID}-${direction}`}
    />
  );
  return (
    <Labelled error={box.error} hint={hint}>
      <View style={[layout.wrap, styles.row]}>
        <AppText variant="strong" style={styles.label}>
          {box.label}
        </AppText>
        <View style={[layout.row, layout.tightStack]}>
          {button("down", onLower)}
          <TextBox placeholder="–" selectTextOnFocus {...box} style={styles.box} />
          {button("up", onRaise)}
        </View>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center" },
  label: { flexGrow: 1, flexBasis: 84 },
  box: { width: 64, minHeight: 44, paddingHorizontal: gaps.xs, textAlign: "center" },
});
