import { useState } from "react";

import { useModalLock } from "@/components/ui/ModalLock";
import { shareMarkdown } from "@/platform/files/share";
import { logged } from "@/platform/log";
import { useCommands } from "@/state/AppProvider";

/** Gives a function that opens the share sheet with a devlog, and says so if that fails. */
export function useShareDevlog(): (name: string, markdown: string) => Promise<void> {
  const commands = useCommands();
  const [isSharing, setSharing] = useState(false);
  useModalLock(isSharing);
  return async (name, markdown) => {
    setSharing(true);
    const hasFailed = await shareMarkdown(`devlog-${name}`, markdown).then(
      () => false,
      logged("share the log", true),
    );
    commands.setToast("shareFailed", hasFailed);
    setSharing(false);
  };
}
