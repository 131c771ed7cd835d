import { type ReactNode, useState } from "react";

import { KeepQuestion } from "./KeepQuestion";
import { NoteSheet } from "./NoteSheet";

import { useIsModalLocked } from "@/components/ui/ModalLock";
import { SheetHost } from "@/components/ui/SheetHost";
import { useOncePerGesture } from "@/components/ui/useOncePerGesture";
import { waitingPrompts } from "@/lib/history";
import { byId } from "@/lib/lists";
import { isQuestioned } from "@/lib/timer/disown";
import { useData } from "@/state/AppProvider";

/** Asks about finished blocks, oldest first, once nothing else is open. */
export function NotePrompt(): ReactNode {
  const waiting = useData((data) => waitingPrompts(data.blocks));
  const asksToKeep = useData((data) => isQuestioned(data.timer));
  const isLocked = useIsModalLocked();
  const isNewEnter = useOncePerGesture();

  const [isOpen, setOpen] = useState(false);
  const shouldBeOpen = (waiting.length > 0 || asksToKeep) && (isOpen || !isLocked);
  if (isOpen !== shouldBeOpen) setOpen(shouldBeOpen);

  // Once shown, a block stays until it is answered, even if an older one turns up.
  const [shownId, setShownId] = useState<string | null>(null);
  const block = shouldBeOpen ? (byId(waiting, shownId) ?? waiting[0]) : undefined;
  if (shownId !== (block?.id ?? null)) setShownId(block?.id ?? null);

  if (!shouldBeOpen) return null;
  return (
    <SheetHost closesOncePerGesture>
      {block ? (
        <NoteSheet key={block.id} block={block} waiting={waiting} isNewEnter={isNewEnter} />
      ) : (
        <KeepQuestion />
      )}
    </SheetHost>
  );
}
