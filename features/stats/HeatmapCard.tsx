import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useMilestoneDays } from "./useMilestoneDays";

import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { palette, gaps, heatColors } from "@/constants/theme";
import type { History } from "@/lib/history";
import { FULL_SHADE, type HeatCell, heatmap, HEATMAP_WEEKS } from "@/lib/stats/heatmap";
import { dayText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { gridCellProps } from "@/platform/gridCell";
import { useToday } from "@/state/AppProvider";

const ROWS = 7;
const PITCH = 18;
const GUTTER = 3;

const spokenCell = ({ day, count, shade }: HeatCell): string =>
  joinWithDot(
    dayText(day, "EEEE d MMMM"),
    t("common.blocks", { count }),
    shade === FULL_SHADE && t("stats.goalReached"),
  );

export function HeatmapCard({ history }: { history: History }): ReactNode {
  const today = useToday();
  const cells = heatmap(history, today, useMilestoneDays());
  return (
    <Panel title={t("stats.heatmap", { weeks: HEATMAP_WEEKS })}>
      <View style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${HEATMAP_WEEKS * PITCH} ${ROWS * PITCH}`}>
          {cells.map((cell, index) => (
            <Rect
              key={cell.day}
              x={Math.floor(index / ROWS) * PITCH + GUTTER / 2}
              y={(index % ROWS) * PITCH + GUTTER / 2}
              width={PITCH - GUTTER}
              height={PITCH - GUTTER}
              rx={4}
              fill={heatColors[cell.shade]}
              opacity={cell.isFuture ? 0.35 : 1}
              // A clear stroke over the gutter leaves no dead space between the cells.
              stroke={cell.day === today ? palette.soft : palette.clear}
              strokeWidth={cell.day === today ? 1 : GUTTER}
              testID={`heat-${cell.day}`}
              {...(!cell.isFuture &&
                gridCellProps({
                  label: spokenCell(cell),
                  onPress: () => router.push(`/day/${cell.day}`),
                  isEntry: cell.day === today,
                  rows: ROWS,
                }))}
            />
          ))}
        </Svg>
      </View>
      <View aria-hidden style={[layout.wrap, styles.legend]}>
        {(["0", "1–2", "3–5", "6+", t("stats.goal")] as const).map((label, shade) => (
          <View key={label} style={[layout.row, layout.tightStack]}>
            <View style={[styles.swatch, { backgroundColor: heatColors[shade] }]} />
            <AppText variant="tiny" color="quiet">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { aspectRatio: HEATMAP_WEEKS / ROWS },
  legend: { justifyContent: "flex-end", columnGap: gaps.smd },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
