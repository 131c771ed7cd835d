import { type ReactNode, useState } from "react";

import { PreviewSheet } from "./PreviewSheet";

import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { useModalLock } from "@/components/ui/ModalLock";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { SheetHost } from "@/components/ui/SheetHost";
import { isEmpty } from "@/lib/months";
import { t } from "@/locales/i18n";
import { useApp, useStoreState } from "@/state/AppProvider";
import type { OpenedBackup, RestoreProblem } from "@/state/backup/backups";
import { APP_ID, MOST_MEGABYTES, MOST_RECORDS } from "@/state/backup/format";

interface Props {
  /** For an empty screen: it shows only while the app has no block and no task. */
  onlyWhenFresh?: boolean;
  testID?: string;
}

function Refusal({
  problem,
  onClose,
}: {
  problem: RestoreProblem;
  onClose: () => void;
}): ReactNode {
  const limits = Object.entries(MOST_RECORDS).map(
    ([kind, most]) => [kind, most.toLocaleString("en")] as const,
  );
  const cause = t(`restore.problem.${problem}`, {
    ...Object.fromEntries(limits),
    megabytes: MOST_MEGABYTES,
    app: APP_ID,
  });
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

export function RestoreButton({ onlyWhenFresh, testID = "restore-backup" }: Props): ReactNode {
  const { backups } = useApp();
  const isFresh = useStoreState(
    ({ historyLoaded, data }) => historyLoaded && isEmpty(data.blocks) && isEmpty(data.tasks),
  );
  const [opened, setOpened] = useState<OpenedBackup | RestoreProblem | null>(null);
  const [isBusy, setBusy] = useState(false);
  // iOS would drop a note sheet that came up under the file picker.
  useModalLock(isBusy);
  const close = (): void => setOpened(null);

  async function run(step: () => Promise<typeof opened>): Promise<void> {
    if (isBusy) return;
    setBusy(true);
    setOpened(await step());
    setBusy(false);
  }

  if (onlyWhenFresh && !isFresh) return null;
  return (
    <>
      <ActionButton
        icon="upload"
        label={t(isBusy ? "restore.reading" : "restore.open")}
        onPress={() => run(backups.open)}
        testID={testID}
      />
      {opened && (
        <SheetHost onLeave={close}>
          {typeof opened === "string" ? (
            <Refusal problem={opened} onClose={close} />
          ) : (
            <PreviewSheet
              opened={opened}
              isBusy={isBusy}
              onConfirm={(side) => run(() => backups.restore(opened.backup, side))}
              onClose={close}
            />
          )}
        </SheetHost>
      )}
    </>
  );
}
