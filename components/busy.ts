// One thing at a time: the note prompt waits while a sheet or a form is open.
import { useLayoutEffect } from "react";
import { Platform } from "react-native";
import { create } from "zustand";

const useOpenCount = create(() => 0);

/** iOS drops a modal that is presented while the last one is still sliding away. */
const IOS_DISMISSAL_MS = 600;

export function useMarkBusy(isBusy: boolean): void {
  useLayoutEffect(() => {
    if (!isBusy) return;
    useOpenCount.setState((count) => count + 1);
    const release = (): void => useOpenCount.setState((count) => count - 1);
    return Platform.OS === "ios" ? () => void setTimeout(release, IOS_DISMISSAL_MS) : release;
  }, [isBusy]);
}

export const useIsBusy = (): boolean => useOpenCount((count) => count > 0);
