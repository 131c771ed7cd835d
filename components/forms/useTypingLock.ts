import { useRef, useState } from "react";

import { useModalLock } from "../ui/ModalLock";
import { useScreenEvent } from "../ui/useScreenEvent";

/** Long enough for the tap that took the focus away to land. */
const TAP_MS = 300;

/** Holds back the note sheet while a field has the focus, since it would take the rest of the keys. */
export function useTypingLock(): (hasFocus: boolean) => void {
  const [isLocked, setLocked] = useState(false);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  useModalLock(isLocked);
  useScreenEvent("blur", () => setLocked(false));
  return (hasFocus) => {
    clearTimeout(release.current);
    if (hasFocus) setLocked(true);
    else release.current = setTimeout(setLocked, TAP_MS, false);
  };
}
