import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { AppText, Caption } from "./AppText";
import { layout } from "./layout";
import { PillChoice, type PillChoiceProps } from "./Pill";

import { disciplineColors, palette, TEXT_SCALE_CAP } from "@/constants/theme";
import { type Discipline, DISCIPLINES } from "@/lib/records";
import { durationText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";

const OPTIONS = DISCIPLINES.map((value) => ({ value, label: value, hue: disciplineColors[value] }));

export function DisciplineChoice(
  props: Omit<PillChoiceProps<Discipline>, "label" | "options">,
): ReactNode {
  return <PillChoice {...props} label={t("common.discipline")} options={OPTIONS} />;
}

export function DisciplineDot({ discipline }: { discipline: Discipline }): ReactNode {
  return <View style={[layout.dot, { backgroundColor: disciplineColors[discipline] }]} />;
}

interface LineProps {
  discipline: Discipline;
  /** What follows the discipline's name. */
  details?: (string | false | null | undefined)[];
}

/** A row's second line, such as "Code · Sprint · 25 min" behind a dot. */
export function DisciplineLine({ discipline, details = [] }: LineProps): ReactNode {
  return (
    <View style={layout.row}>
      <DisciplineDot discipline={discipline} />
      <Caption fills>{joinWithDot(discipline, ...details)}</Caption>
    </View>
  );
}

const BAR_HEIGHT = 10;
const [NAME_WIDTH, TIME_WIDTH] = [58, 80];

interface BarProps {
  /** A null discipline stands for all the others. */
  shares: readonly { discipline: Discipline | null; minutes: number }[];
  /** Each bar's test id is this, a hyphen and its name. */
  testID: string;
}

export function DisciplineBars({ shares, testID }: BarProps): ReactNode {
  // Columns of one width keep the bars on one scale.
  const scale = Math.min(useWindowDimensions().fontScale, TEXT_SCALE_CAP);
  const most = Math.max(1, ...shares.map(({ minutes }) => minutes));
  return shares.map(({ discipline, minutes }) => {
    const name = discipline ?? t("common.other");
    return (
      <View key={name} accessible style={layout.row} testID={`${testID}-${name}`}>
        <AppText variant="label" capped style={{ minWidth: NAME_WIDTH * scale, flexShrink: 0 }}>
          {name}
        </AppText>
        <View aria-hidden style={layout.fill}>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect
              width={`${(100 * minutes) / most}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={discipline ? disciplineColors[discipline] : palette.outline}
            />
          </Svg>
        </View>
        <Caption capped style={{ minWidth: TIME_WIDTH * scale, flexShrink: 0, textAlign: "right" }}>
          {durationText(minutes)}
        </Caption>
      </View>
    );
  });
}
