import type { Totals } from "@/lib/history";
import type { Task } from "@/lib/records";
import { totalsOnTask } from "@/lib/taskTotals";
import { useStoreState } from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

/** Null until the whole history has been read. */
export function useTaskTotals(taskId: string): Totals | null {
  const history = useStoreState(selectHistory);
  return isLoaded(history) ? totalsOnTask(history, taskId) : null;
}

/** "2/8", once the whole history has been read. */
export const useTaskProgress = (task: Task | undefined): string | null =>
  useStoreState((state) => {
    const history = selectHistory(state);
    return task && isLoaded(history)
      ? `${totalsOnTask(history, task.id).completed}/${task.estimateBlocks}`
      : null;
  });
