// The alerts that should be pending, in their words.
import { MILESTONE } from "@/lib/cadences";
import { dayOf, timeOf } from "@/lib/calendar";
import type { Data } from "@/lib/data";
import { activeProject, deadlineOf } from "@/lib/milestone";
import type { Tone } from "@/lib/records";
import type { Boundary } from "@/lib/timer/advance";
import { plannedBoundaries } from "@/lib/timer/session";
import { isRunning } from "@/lib/timer/state";
import { deadlineText, joinWithDot, workLabel } from "@/lib/wording";
import { t } from "@/locales/i18n";
import type { AlertMessage } from "@/platform/types";

export interface PlannedAlert {
  at: number;
  tone: Tone;
  message: AlertMessage;
}

function whatComesNext(data: Data, { after }: Boundary): string {
  if (!isRunning(after)) return t("alerts.waiting");
  const time = timeOf(after.phaseEndsAt);
  return after.phase === "break"
    ? t("timer.breakUntil", { time })
    : joinWithDot(t("alerts.nextBlock", { time }), workLabel(data.tasks, after.block));
}

export function messageFor(data: Data, boundary: Boundary): AlertMessage {
  const { phase, block, scheduledNotificationId: id } = boundary.before;
  const deadline =
    block.cadenceId === MILESTONE.id &&
    deadlineOf(activeProject(data.projects), dayOf(boundary.at));
  return {
    id,
    title:
      phase === "focus"
        ? joinWithDot(t("alerts.focusOver"), workLabel(data.tasks, block))
        : t("alerts.breakOver"),
    body: joinWithDot(whatComesNext(data, boundary), deadline && deadlineText(deadline)),
  };
}

export const planAlerts = (data: Data): PlannedAlert[] =>
  plannedBoundaries(data).map((boundary) => ({
    at: boundary.at,
    tone: data.settings.chimeTone,
    message: messageFor(data, boundary),
  }));
