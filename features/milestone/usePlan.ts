import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { startOfMinute } from "@/lib/calendar";
import { deadlineOf } from "@/lib/milestone";
import { type Plan, planAt } from "@/lib/plan/plan";
import type { CadenceChoice } from "@/lib/plan/rate";
import { workloadOf } from "@/lib/plan/workload";
import type { Project } from "@/lib/records";
import { chosenCadence } from "@/lib/timer/session";
import {
  useCalendarDay,
  useSlowClock,
  useData,
  useStoreState,
  useToday,
} from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

export const useCadenceChoice = (): CadenceChoice =>
  useData(useShallow((data) => ({ custom: data.cadences, chosen: chosenCadence(data) })));

/**
 * Null without a milestone, and until the whole history has been read. The history is measured
 * again only when it changes; the passing of a minute costs a few divisions.
 */
export function usePlan(project: Project | undefined): Plan | null {
  const history = useStoreState(selectHistory);
  const cadences = useCadenceChoice();
  const today = useToday();
  const calendarDay = useCalendarDay();
  const minute = useSlowClock(startOfMinute);

  const workload = useMemo(
    () =>
      project?.milestoneDate && isLoaded(history)
        ? workloadOf(history, project, today, cadences)
        : null,
    [history, project, today, cadences],
  );
  return useMemo(() => {
    const deadline = deadlineOf(project, calendarDay);
    return workload && deadline && isLoaded(history)
      ? planAt(workload, deadline, history.settings, minute)
      : null;
  }, [workload, project, calendarDay, history, minute]);
}
