// Rows that together look like one card, so that a long list can still render only some of them.
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "./AppText";
import { useReveal } from "./ScrollArea";

import { corners, gaps, palette } from "@/constants/theme";

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export const positionOf = (index: number, count: number): RowPosition => ({
  isFirst: index === 0,
  isLast: index === count - 1,
});

interface Props extends ViewProps, RowPosition {
  /** It was just added or changed, and so is scrolled into view. */
  isFresh?: boolean;
}

export function GroupedRow({ isFirst, isLast, isFresh, style, ...view }: Props): ReactNode {
  return (
    <View
      ref={useReveal(isFresh)}
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
    >
      <View {...view} style={[!isFirst && styles.divided, style]} />
    </View>
  );
}

export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="overline" color="quiet" role="heading" aria-level={2} style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: gaps.md,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  title: { paddingTop: gaps.smd, paddingBottom: gaps.sm },
});
