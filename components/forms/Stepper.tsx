import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Labelled } from "./Labelled";
import { TextBox, type TextBoxProps } from "./TextField";
import { AppText } from "../ui/AppText";
import { IconAction } from "../ui/IconAction";
import { layout } from "../ui/layout";

import { gaps } from "@/constants/theme";
import { t } from "@/locales/i18n";

/** The longest word of a label. With less room, the buttons go below it. */
const LABEL_WIDTH = 84;

interface Props extends TextBoxProps {
  hint?: string;
  /** A button without one is disabled. */
  onLower?: () => void;
  onRaise?: () => void;
}

/** A number that can be stepped or typed. */
export function Stepper({ hint, onLower, onRaise, ...box }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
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
        <AppText variant="strong" style={{ flexGrow: 1, flexBasis: LABEL_WIDTH * fontScale }}>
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
  box: { width: 64, minHeight: 44, paddingHorizontal: gaps.xs, textAlign: "center" },
});
