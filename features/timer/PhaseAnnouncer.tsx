import { useEffect, useRef } from "react";

import { t } from "@/locales/i18n";
import { announce } from "@/platform/announce";
import { useData } from "@/state/AppProvider";

/** Tells a screen reader when the phase changes, on whichever tab is open. */
export function PhaseAnnouncer(): null {
  const phase = useData((data) => data.timer.phase);
  const blockId = useData((data) => data.timer.block?.id);
  const last = useRef({ phase, blockId });
  useEffect(() => {
    if (last.current.phase !== phase || last.current.blockId !== blockId)
      announce(t(`timer.announce.${phase}`));
    last.current = { phase, blockId };
  }, [phase, blockId]);
  return null;
}
