import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { t } from "@/locales/i18n";
import { useClockText, useCommands, useData } from "@/state/AppProvider";

/** After one auto-started block was disowned, asks about the one that is still running. */
export function KeepQuestion(): ReactNode {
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
