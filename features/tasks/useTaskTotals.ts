import type { Totals } from "@/lib/history";
import { totalsOnTask } from "@/lib/taskTotals";
import { useStoreState } from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

/** Null until the whole history has been read. */
export function useTaskTotals(taskId: string): Totals | null {
  const history = useStoreState(selectHistory);
  return isLoaded(history) ? totalsOnTask(history, taskId) : null;
}
