// The alerts that should be pending, in their words.
import { deadlineLine, timeText, type WordingState } from "./wording";

import type { Tone } from "@/lib/records";
import type { Boundary } from "@/lib/timer/advance";
import { plannedBoundaries } from "@/lib/timer/session";
import { isRunning } from "@/lib/timer/state";
import { joinWithDot, workLabel } from "@/lib/wording";
import { t } from "@/locales/i18n";
import type { AlertMessage } from "@/platform/types";

export interface ScheduledAlert {
  at: number;
  tone: Tone;
  message: AlertMessage;
}

function whatComesNext(state: WordingState, { after }: Boundary): string {
  if (!isRunning(after)) return t("alerts.waiting");
  const time = timeText(state, after.phaseEndsAt);
  return after.phase === "break"
    ? t("lockScreen.until.break", { time })
    : joinWithDot(t("alerts.nextBlock", { time }), workLabel(state.data.tasks, after.block));
}

export function messageFor(state: WordingState, boundary: Boundary): AlertMessage {
  const { data } = state;
  const { phase, block, scheduledNotificationId: id } = boundary.before;
  return {
    id,
    title:
      phase === "focus"
        ? joinWithDot(t("alerts.focusOver"), workLabel(data.tasks, block))
        : t("alerts.breakOver"),
    body: joinWithDot(whatComesNext(state, boundary), deadlineLine(state, block, boundary.at)),
    volume: data.settings.chimeVolume,
    isLong: data.settings.longRing,
    startsAfter: isRunning(boundary.after) ? undefined : block.id,
  };
}

export const alertSchedule = (state: WordingState): ScheduledAlert[] =>
  plannedBoundaries(state.data).map((boundary) => ({
    at: boundary.at,
    tone: state.data.settings.chimeTone,
    message: messageFor(state, boundary),
  }));
