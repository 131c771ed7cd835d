import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useClaim } from "../hooks/useClaim";

import { ActionButton } from "@/components/ui/ActionButton";
import { Caption } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { TextLink } from "@/components/ui/TextLink";
import { Touchable } from "@/components/ui/Touchable";
import { gaps, sizes } from "@/constants/theme";
import { dayOf, MINUTE, startOfMinute, timeOf, workdayOf } from "@/lib/calendar";
import type { Cadence } from "@/lib/records";
import { earlierStarts } from "@/lib/timer/adjustments";
import { begunEarlier } from "@/lib/timer/blocks";
import { chosenCadence } from "@/lib/timer/session";
import { type ActiveTimer, isRunning, type Timer } from "@/lib/timer/state";
import { dayText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useClock, useClockText, useCommands, useData, useSlowClock } from "@/state/AppProvider";

type TimeText = (instant: number) => string;

function focusText(endsAt: number, breakMin: number, timeText: TimeText): string {
  const times = { time: timeText(endsAt), breakTime: timeText(endsAt + breakMin * MINUTE) };
  return t(breakMin > 0 ? "timer.endsWithBreak" : "timer.ends", times);
}

function scheduleText(timer: Timer, cadence: Cadence, now: number, timeText: TimeText): string {
  if (timer.phase === "paused") {
    const since = Date.parse(timer.phaseStartedAt);
    const day = dayOf(since) === dayOf(now) ? "" : `${dayText(dayOf(since), "EEE d MMM")}, `;
    return t(`timer.paused.${timer.pausedPhase}`, { time: day + timeText(since) });
  }
  if (!isRunning(timer))
    return focusText(now + cadence.focusMin * MINUTE, cadence.breakMin, timeText);
  const endsAt = Date.parse(timer.phaseEndsAt);
  return timer.phase === "break"
    ? t("timer.breakUntil", { time: timeText(endsAt) })
    : focusText(endsAt, timer.block.breakMin, timeText);
}

function EarlierStart({ timer, onClose }: { timer: ActiveTimer; onClose: () => void }): ReactNode {
  const commands = useCommands();
  const clockText = useClockText();
  const data = useData((all) => all);
  const now = useClock((time) => time);
  const { options, obstacle } = earlierStarts(data, now);

  function labelOf(minutes: number): string {
    const moved = begunEarlier(timer.block, minutes * MINUTE);
    const day = workdayOf(moved, data.settings);
    return joinWithDot(
      t("timer.earlier.option", { minutes, time: clockText(moved.time) }),
      day !== workdayOf(timer.block, data.settings) && dayText(day, "EEEE"),
    );
  }

  return (
    <Sheet title={t("timer.earlier.title")} onClose={onClose}>
      {options.length > 0 && <Caption>{t("timer.earlier.hint")}</Caption>}
      {options.map((minutes) => (
        <ActionButton
          key={minutes}
          compact
          label={labelOf(minutes)}
          onPress={() => {
            onClose();
            commands.startEarlier(minutes);
          }}
          testID={`earlier-${minutes}`}
        />
      ))}
      {obstacle && <Caption testID="earlier-limit">{t(`timer.earlier.${obstacle}`)}</Caption>}
    </Sheet>
  );
}

/** While its note is being asked for, the note sheet has the offer. */
function KeptWorking(): ReactNode {
  const commands = useCommands();
  const claim = useClaim();
  if (!claim || claim.record.prompt) return null;
  return (
    <TextLink
      label={t("timer.keptWorking", { minutes: claim.minutes })}
      onPress={() => commands.claimOvertime(claim.record.id, claim.minutes)}
      testID="kept-working"
    />
  );
}

/** When the phase ends, and the ways to say that the work began earlier or went on longer. */
export function ScheduleLine(): ReactNode {
  const timer = useData((data) => data.timer);
  const cadence = useData(chosenCadence);
  const clockText = useClockText();
  // A running phase's line does not move with the clock.
  const minute = useSlowClock((now) => (isRunning(timer) ? 0 : startOfMinute(now)));
  const [openedFor, setOpenedFor] = useState<string | null>(null);
  const text = scheduleText(timer, cadence, minute, (instant) => clockText(timeOf(instant)));

  if (timer.phase !== "focus") {
    return (
      <View style={[layout.wrap, styles.line]}>
        <Caption centered testID="schedule">
          {text}
        </Caption>
        <KeptWorking />
      </View>
    );
  }
  return (
    <>
      <Touchable
        onPress={() => setOpenedFor(timer.block.id)}
        aria-label={joinWithDot(text, t("timer.earlier.title"))}
        testID="schedule"
        style={[layout.row, styles.line]}
      >
        <Caption centered>{text}</Caption>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {openedFor === timer.block.id && (
        <EarlierStart timer={timer} onClose={() => setOpenedFor(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touch,
    marginVertical: -gaps.xs,
    justifyContent: "center",
    alignItems: "center",
    alignContent: "center",
  },
});
