import type { ReactNode } from "react";
import { useStore } from "zustand";

import { PreviewSheet } from "./PreviewSheet";
import { ProgressSheet } from "./ProgressSheet";
import { ResultSheet } from "./ResultSheet";
import { useRestoreFlow } from "./useRestoreFlow";

import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { useModalLock } from "@/components/ui/ModalLock";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { SheetHost } from "@/components/ui/SheetHost";
import { t } from "@/locales/i18n";
import { MOST_MEGABYTES } from "@/state/backup/format";
import type { RestoreProblem } from "@/state/backup/restoreFlow";

function RefusalSheet({
  problem,
  onClose,
}: {
  problem: RestoreProblem;
  onClose: () => void;
}): ReactNode {
  const cause = t(`restore.problem.${problem}`, { megabytes: MOST_MEGABYTES });
  return (
    <Sheet
      title={t("restore.refused")}
      onClose={onClose}
      footer={<ActionButton label={t("common.close")} onPress={onClose} testID="restore-done" />}
    >
      <Notice kind="problem" icon="alert-circle" text={cause} testID="restore-notice" />
      <AppText color="soft">{t("restore.unchanged")}</AppText>
    </Sheet>
  );
}

/** One modal from the file to the result, so that restored note prompts wait until that is read. */
export function RestoreSheet(): ReactNode {
  const { stage: stages, close } = useRestoreFlow();
  const stage = useStore(stages);
  useModalLock(stage.name !== "idle");
  if (stage.name === "idle" || stage.name === "picking") return null;

  return (
    <SheetHost>
      {stage.name === "reading" && (
        <Sheet title={t("restore.open")} onClose={close}>
          <AppText color="soft">{t("restore.reading")}</AppText>
        </Sheet>
      )}
      {stage.name === "refused" && <RefusalSheet problem={stage.problem} onClose={close} />}
      {stage.name === "preview" && <PreviewSheet backup={stage.backup} preview={stage.preview} />}
      {stage.name === "restoring" && <ProgressSheet share={stage.share} onStop={close} />}
      {stage.name === "done" && <ResultSheet result={stage.result} onClose={close} />}
    </SheetHost>
  );
}
