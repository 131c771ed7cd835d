import { StyleSheet } from "react-native";

import { palette, corners, gaps, sizes } from "@/constants/theme";

/** Arrangements that recur on every screen. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: gaps.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: gaps.sm },
  apart: { alignItems: "center", justifyContent: "space-between" },
  stack: { gap: gaps.sm },
  tightStack: { gap: gaps.xs },
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
  content: { paddingHorizontal: gaps.md, paddingVertical: gaps.sm, gap: gaps.smd },
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: corners.card,
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.smd,
  },
  dot: { width: 7, height: 7, borderRadius: corners.pill },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  alarming: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
});
