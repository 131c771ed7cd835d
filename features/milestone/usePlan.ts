import { useShallow } from "zustand/react/shallow";

import type { Records } from "@/lib/data";
import { type Plan, planOf } from "@/lib/plan/plan";
import type { Project } from "@/lib/records";
import { useSlowClock, useStoreState } from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

/** Null until the whole history has been read. */
export const useRecords = (): Records | null =>
  useStoreState(
    useShallow((state) => {
      const { drafts: _drafts, ...records } = state.data;
      return isLoaded(selectHistory(state)) ? records : null;
    }),
  );

/** A plan moves by the minute, so select what is shown. Null without a milestone or the history. */
export function usePlan<Shown>(
  project: Project | undefined,
  select: (plan: Plan) => Shown,
): Shown | null {
  const records = useRecords();
  return useSlowClock((now) => {
    const plan = records && project && planOf(records, project, now);
    return plan ? select(plan) : null;
  });
}
