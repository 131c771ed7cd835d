// One thing at a time: the note prompt waits while a sheet or a form is open.
import { createContext, type ReactNode, use, useLayoutEffect, useState } from "react";
import { Platform } from "react-native";
import { createStore, useStore } from "zustand";

const OpenCount = createContext(createStore(() => 0));

/** iOS drops a modal that is presented while the last one is still sliding away. */
const IOS_DISMISSAL_MS = 600;

export function ModalLockProvider({ children }: { children: ReactNode }): ReactNode {
  const [openCount] = useState(() => createStore(() => 0));
  return <OpenCount value={openCount}>{children}</OpenCount>;
}

export function useModalLock(isLocked: boolean): void {
  const openCount = use(OpenCount);
  useLayoutEffect(() => {
    if (!isLocked) return;
    openCount.setState((count) => count + 1);
    const release = (): void => openCount.setState((count) => count - 1);
    return Platform.OS === "ios" ? () => void setTimeout(release, IOS_DISMISSAL_MS) : release;
  }, [isLocked, openCount]);
}

export const useIsModalLocked = (): boolean => useStore(use(OpenCount), (count) => count > 0);
