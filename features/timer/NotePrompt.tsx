import { type ReactNode, useState } from "react";

import { NoteSheet } from "./NoteSheet";

import { useIsModalLocked } from "@/components/ui/ModalLock";
import { waitingPrompts } from "@/lib/history";
import { byId } from "@/lib/lists";
import { useData } from "@/state/AppProvider";

/** Asks about finished blocks, oldest first, once nothing else is open. */
export function NotePrompt(): ReactNode {
  const waiting = useData((data) => waitingPrompts(data.blocks));
  const isLocked = useIsModalLocked();
  // Once shown, a block stays until it is answered, even if an older one turns up.
  const [shownId, setShownId] = useState<string | null>(null);
  const oldestId = waiting[0]?.id ?? null;

  const mayOpen = shownId === null ? !isLocked : !byId(waiting, shownId);
  if (mayOpen && shownId !== oldestId) setShownId(oldestId);

  const block = byId(waiting, shownId);
  return block ? <NoteSheet block={block} waiting={waiting} /> : null;
}
