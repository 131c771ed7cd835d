import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Rect, Text } from "react-native-svg";

import { useMilestoneDays } from "./useGoal";

import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { fonts, gaps, palette, heatColors } from "@/constants/theme";
import type { History } from "@/lib/history";
import { FULL_SHADE, type HeatCell, heatmap, HEATMAP_WEEKS } from "@/lib/stats/heatmap";
import { dayText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { gridCellProps } from "@/platform/input/gridCell";
import { useToday } from "@/state/AppProvider";

const ROWS = 7;
const PITCH = 18;
const GUTTER = 3;
/** Room for the labels. */
const [LEFT, TOP] = [32, 16];
const [WIDTH, HEIGHT] = [LEFT + HEATMAP_WEEKS * PITCH, TOP + ROWS * PITCH];

const spokenCell = ({ day, count, shade }: HeatCell): string =>
  joinWithDot(
    dayText(day, "EEEE d MMMM"),
    t("common.blocks", { count }),
    shade === FULL_SHADE && t("stats.goalReached"),
  );

/** A month is named over the week of its first day, and every other weekday beside its row. */
function Axes({ cells }: { cells: readonly HeatCell[] }): ReactNode {
  const monthStarts = cells.flatMap(({ day }, index) => {
    const isNamed = day.endsWith("-01") || (index === 0 && day.slice(8) < "15");
    return isNamed ? { day, week: Math.floor(index / ROWS) } : [];
  });
  return (
    <G fontFamily={fonts.regular} fontSize={12} fill={palette.quiet}>
      {monthStarts.map(({ day, week }) => (
        <Text key={day} x={Math.min(week, HEATMAP_WEEKS - 1.5) * PITCH + GUTTER / 2} y={-4}>
          {dayText(day, "MMM")}
        </Text>
      ))}
      {cells.slice(0, ROWS).map(
        ({ day }, row) =>
          row % 2 === 0 && (
            <Text key={day} x={-LEFT} y={row * PITCH + 13}>
              {dayText(day, "EEE")}
            </Text>
          ),
      )}
    </G>
  );
}

export function HeatmapCard({ history }: { history: History }): ReactNode {
  const today = useToday();
  const cells = heatmap(history, today, useMilestoneDays());
  return (
    <Panel title={t("stats.heatmap", { weeks: HEATMAP_WEEKS })}>
      <View style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`${-LEFT} ${-TOP} ${WIDTH} ${HEIGHT}`}>
          <Axes cells={cells} />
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
  grid: { aspectRatio: WIDTH / HEIGHT },
  legend: { justifyContent: "flex-end", columnGap: gaps.smd },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
