import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { AppText } from "./AppText";
import { layout } from "./layout";

import { disciplineColors, TEXT_SCALE_CAP } from "@/constants/theme";
import type { DisciplineMinutes } from "@/lib/stats/week";

const BAR_HEIGHT = 10;
const LABEL_WIDTH = 58;

interface Props extends DisciplineMinutes {
  /** The minutes of a full bar. */
  most: number;
  /** The label at its end. */
  text: string;
  testID: string;
}

export function DisciplineBar({ discipline, minutes, most, text, testID }: Props): ReactNode {
  // Columns of one width keep the bars on one scale.
  const minWidth = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, TEXT_SCALE_CAP);
  return (
    <View accessible style={layout.row} testID={testID}>
      <AppText variant="label" capped style={{ minWidth, flexShrink: 0 }}>
        {discipline}
      </AppText>
      <View aria-hidden style={layout.fill}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect
            width={`${(100 * minutes) / most}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={disciplineColors[discipline]}
          />
        </Svg>
      </View>
      <AppText
        variant="small"
        color="quiet"
        capped
        style={{ minWidth, flexShrink: 0, textAlign: "right" }}
      >
        {text}
      </AppText>
    </View>
  );
}
