import { type ReactNode, useState } from "react";

import { NoteSheet } from "./NoteSheet";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useIsModalLocked } from "@/components/ui/ModalLock";
import { SheetHost } from "@/components/ui/SheetHost";
import { useOncePerGesture } from "@/components/ui/useOncePerGesture";
import { waitingPrompts } from "@/lib/history";
import { byId } from "@/lib/lists";
import { isConfirming } from "@/lib/timer/disown";
import { t } from "@/locales/i18n";
import { useClockText, useCommands, useData } from "@/state/AppProvider";

/** After one auto-started block was disowned, asks about the one that is still running. */
function KeepQuestion(): ReactNode {
  const commands = useCommands();
  const clockText = useClockText();
  const time = useData((data) => data.timer.block?.time ?? "");
  return (
    <ConfirmSheet
      title={t("timer.keep.title")}
      message={t("timer.keep.message", { time: clockText(time) })}
      cancelLabel={t("timer.keep.keep")}
      confirmLabel={t("timer.discard")}
      confirmID="discard-block"
      onCancel={commands.keepBlock}
      onConfirm={commands.discardBlock}
    />
  );
}

/** Asks about finished blocks, oldest first, once nothing else is open. */
export function NotePrompt(): ReactNode {
  const waiting = useData((data) => waitingPrompts(data.blocks));
  const asksToKeep = useData((data) => isConfirming(data.timer));
  const isLocked = useIsModalLocked();
  const isNewEnter = useOncePerGesture();

  const [isOpen, setOpen] = useState(false);
  const shouldBeOpen = (waiting.length > 0 || asksToKeep) && (isOpen || !isLocked);
  if (isOpen !== shouldBeOpen) setOpen(shouldBeOpen);

  // Once shown, a block stays until it is answered, even if an older one turns up.
  const [shownId, setShownId] = useState<string | null>(null);
  const block = shouldBeOpen ? (byId(waiting, shownId) ?? waiting[0]) : undefined;
  if (shownId !== (block?.id ?? null)) setShownId(block?.id ?? null);

  const [wasSeries, setSeries] = useState(false);
  const isSeries = shouldBeOpen && (wasSeries || waiting.length > 1);
  if (wasSeries !== isSeries) setSeries(isSeries);

  if (!shouldBeOpen) return null;
  return (
    <SheetHost closesOncePerGesture>
      {block ? (
        <NoteSheet key={block.id} {...{ block, waiting, isSeries, isNewEnter }} />
      ) : (
        <KeepQuestion />
      )}
    </SheetHost>
  );
}
