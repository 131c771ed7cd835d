import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Text } from "react-native-svg";

import { Caption } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { palette, fonts, gaps } from "@/constants/theme";
import { twoDigits } from "@/lib/calendar";
import type { History } from "@/lib/history";
import { blocksByHour } from "@/lib/stats/splits";
import { t } from "@/locales/i18n";
import { useClockText, useToday } from "@/state/AppProvider";

const HUB = 17;
const RIM = 54;
const LABELS = 66;
const EDGE = 74;

function pointAt(hour: number, radius: number): { x: number; y: number } {
  const angle = (hour / 24) * 2 * Math.PI;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function spokenWheel(counts: readonly number[], hourText: (hour: number) => string): string {
  const hours = counts.flatMap((count, hour) =>
    count > 0 ? t("stats.wheelHour", { time: hourText(hour), count }) : [],
  );
  return t("stats.wheelLabel", { hours: hours.join(", ") || t("stats.wheelEmpty") });
}

export function WheelCard({ history }: { history: History }): ReactNode {
  const counts = blocksByHour(history, useToday());
  const most = Math.max(...counts, 1);
  const clockText = useClockText();
  const hourText = (hour: number): string => clockText(`${twoDigits(hour)}:00`);
  const busiest = counts.indexOf(most);
  return (
    <Panel title={t("stats.wheel")} style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={spokenWheel(counts, hourText)}
        testID="wheel"
        style={styles.wheel}
      >
        <Svg width="100%" height="100%" viewBox={`${-EDGE} ${-EDGE} ${2 * EDGE} ${2 * EDGE}`}>
          <Circle r={RIM + 3} stroke={palette.border} fill="none" />
          {counts.map((count, hour) => {
            const from = pointAt(hour, HUB);
            const to = pointAt(hour, HUB + ((RIM - HUB) * count) / most);
            const stroke = count > 0 ? palette.accent : palette.border;
            return (
              <Line
                key={hour}
                x1={from.x}
                y1={from.y}
                x2={to.x}
                y2={to.y}
                stroke={stroke}
                strokeWidth={3.5}
                strokeLinecap="round"
              />
            );
          })}
          {[0, 6, 12, 18].map((hour) => (
            <Text
              key={hour}
              {...pointAt(hour, LABELS)}
              dy={4}
              textAnchor="middle"
              fontFamily={fonts.regular}
              fontSize={11}
              fill={palette.quiet}
            >
              {hour}
            </Text>
          ))}
        </Svg>
      </View>
      {busiest >= 0 && (
        <Caption centered testID="wheel-busiest">
          {t("stats.busiest", { time: hourText(busiest), count: most })}
        </Caption>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 150 },
  wheel: { height: 2 * EDGE, marginHorizontal: -gaps.smd },
});
