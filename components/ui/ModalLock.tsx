// One thing at a time: the note prompt waits while a sheet, a form or a field is in use.
import { createContext, type ReactNode, use, useLayoutEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import { MODAL_EXIT_MS } from "@/platform/input/modals";

interface Counts {
  locks: number;
  sheets: number;
}

const createCounts = (): StoreApi<Counts> => createStore(() => ({ locks: 0, sheets: 0 }));

const OpenCounts = createContext(createCounts());

export function ModalLockProvider({ children }: { children: ReactNode }): ReactNode {
  const [counts] = useState(createCounts);
  return <OpenCounts value={counts}>{children}</OpenCounts>;
}

function useCounted(name: keyof Counts, isCounted: boolean, releaseDelay: number): void {
  const counts = use(OpenCounts);
  useLayoutEffect(() => {
    if (!isCounted) return;
    const add = (amount: number): void =>
      counts.setState((now) => ({ [name]: now[name] + amount }));
    add(1);
    return () => void (releaseDelay > 0 ? setTimeout(add, releaseDelay, -1) : add(-1));
  }, [name, isCounted, releaseDelay, counts]);
}

export const useModalLock = (isLocked: boolean): void =>
  useCounted("locks", isLocked, MODAL_EXIT_MS);

export function useCountSheet(): void {
  useModalLock(true);
  useCounted("sheets", true, 0);
}

export const useIsModalLocked = (): boolean => useStore(use(OpenCounts), ({ locks }) => locks > 0);

export const useIsSheetOpen = (): boolean => useStore(use(OpenCounts), ({ sheets }) => sheets > 0);
