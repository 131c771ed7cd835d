import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";
import { MINUTE, workdayOf } from "@/lib/calendar";
import { earlierStarts } from "@/lib/timer/adjustments";
import { begunEarlier } from "@/lib/timer/blocks";
import type { ActiveTimer } from "@/lib/timer/state";
import { dayText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useClock, useClockText, useCommands, useData } from "@/state/AppProvider";

export function EarlierStart({
  timer,
  onClose,
}: {
  timer: ActiveTimer;
  onClose: () => void;
}): ReactNode {
  const commands = useCommands();
  const clockText = useClockText();
  const data = useData((all) => all);
  const options = useClock(useShallow((now) => earlierStarts(data, now)));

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
      <AppText variant="small" color="quiet">
        {t(options.length > 0 ? "timer.earlier.hint" : "timer.earlier.none")}
      </AppText>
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
    </Sheet>
  );
}
