import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Arc, ARC_WIDTH } from "./Arc";
import { type Countdown, useCountdown, useSecondsLeft } from "../hooks/useCountdown";

import { AppText } from "@/components/ui/AppText";
import { corners, gaps, palette, textStyles } from "@/constants/theme";
import { useProgressToday } from "@/features/stats/useGoal";
import { canDiscard } from "@/lib/timer/disown";
import { chosenCadence } from "@/lib/timer/session";
import { isActive, timedPhaseOf } from "@/lib/timer/state";
import { countdownText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

const SMALLEST = 164;
const LARGEST = 288;
const REST_OF_SCREEN = 560;
/** Three lines of advice, whose place the tag takes in focus. */
const ADVICE_HEIGHT = 62;

/** The dial cannot grow with the system's text size, so its text grows only this far. */
const DIAL_TEXT_CAP = 1.2;

/** In a smaller dial the count would crowd out the cadence's name. */
const ONE_LINE_SIZE = 216;

function DialCaption({ size }: { size: number }): ReactNode {
  const cadenceName = useData((data) => data.timer.block?.cadenceName ?? chosenCadence(data).name);
  const isUnattended = useData((data) => canDiscard(data.timer));
  const { completed, goal } = useProgressToday();
  const text = { variant: "small", color: "quiet", maxFontSizeMultiplier: DIAL_TEXT_CAP } as const;
  const isStacked = size < ONE_LINE_SIZE;
  const caption = (
    <View style={[isStacked ? styles.stack : styles.line, { maxWidth: size * 0.7 }]}>
      <AppText {...text} numberOfLines={1}>
        {cadenceName}
      </AppText>
      <View style={styles.line}>
        {!isStacked && (
          <AppText {...text} aria-hidden>
            ·
          </AppText>
        )}
        <AppText {...text} testID="goal-count">{`${completed}/${goal}`}</AppText>
        <AppText {...text}>{t("timer.goalToday")}</AppText>
      </View>
    </View>
  );
  return (
    <>
      {caption}
      {isUnattended && (
        <AppText {...text} variant="tiny" color="soft" testID="dial-unattended">
          {t("timer.unattended")}
        </AppText>
      )}
    </>
  );
}

function Digits({ size, countdown }: { size: number; countdown: Countdown }): ReactNode {
  const seconds = useSecondsLeft(countdown);
  const fontSize = Math.round(size * (countdown.fullSeconds >= 100 * 60 ? 0.17 : 0.205));
  // The same object each second, so that React has no style to compare.
  const style = useMemo(
    () => ({
      ...textStyles.title,
      color: palette.text,
      fontSize,
      lineHeight: Math.round(fontSize * 1.2),
    }),
    [fontSize],
  );
  return (
    <Text role="timer" allowFontScaling={false} testID="dial-time" style={style}>
      {countdownText(seconds)}
    </Text>
  );
}

export function Dial({ size }: { size: number }): ReactNode {
  const timer = useData((data) => data.timer);
  const countdown = useCountdown();
  // The rest of a split block is no new start for the arc.
  const runId = timer.block?.partsSecs ? undefined : timer.block?.id;
  const hue = isActive(timer) && timedPhaseOf(timer) === "break" ? "break" : "accent";
  const textColor = timer.phase === "paused" ? "quiet" : hue;
  return (
    <View testID="dial" style={[styles.face, { width: size, height: size }]}>
      <>
        <LinearGradient colors={[palette[`${hue}Tint`], palette.card]} style={styles.disc} />
        <Arc size={size} color={palette[textColor]} countdown={countdown} blockId={runId} />
        <AppText
          variant="overline"
          color={textColor}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={DIAL_TEXT_CAP}
          testID="dial-phase"
        >
          {t(`timer.phase.${timer.phase}`)}
        </AppText>
      </>
      <Digits size={size} countdown={countdown} />
      <DialCaption size={size} />
    </View>
  );
}

/** By the window alone, so that the dial stays where it is when a block starts. */
export function useDialLayout(): { size: number; heightAbove: number } {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = height - top - bottom - REST_OF_SCREEN;
  const size = Math.floor(Math.min(Math.max(room, SMALLEST), LARGEST, width - 2 * gaps.md));
  return { size, heightAbove: ADVICE_HEIGHT + Math.max(room - size, 0) / 2 };
}

const DISC_INSET = ARC_WIDTH + gaps.smd;

const styles = StyleSheet.create({
  stack: { alignItems: "center" },
  line: { flexDirection: "row", gap: gaps.xs },
  face: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  disc: { position: "absolute", inset: DISC_INSET, borderRadius: corners.pill },
});
