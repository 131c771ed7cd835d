import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { gaps } from "@/constants/theme";

export interface Figure {
  value: string;
  caption: string;
  testID: string;
}

/** The words between the numbers are set small, so that three durations share a row. */
function Value({
  value,
  testID,
  isLarge,
}: Omit<Figure, "caption"> & { isLarge: boolean }): ReactNode {
  return (
    <AppText variant={isLarge ? "heading" : "figure"} testID={testID}>
      {value.split(/(\d+)/).map((part, index) =>
        index % 2 === 1 ? (
          part
        ) : (
          <AppText key={index} variant="label" capped>
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}

/** Numbers above their captions, in as few rows as they fit. */
export function Figures({ figures, perRow }: { figures: Figure[]; perRow: 2 | 3 }): ReactNode {
  return (
    <View style={[layout.wrap, styles.figures]}>
      {figures.map(({ caption, ...value }) => (
        <View key={value.testID} accessible style={perRow === 2 ? styles.half : styles.third}>
          <Value {...value} isLarge={perRow === 2} />
          <Caption>{caption}</Caption>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: gaps.smd, paddingVertical: gaps.xs },
  half: { flexGrow: 1, flexBasis: "45%" },
  third: { flexGrow: 1, minWidth: "28%", maxWidth: "100%" },
});
