import type { ReactNode } from "react";
import { View } from "react-native";

import { faultsText, keysText } from "./storageWording";

import { Toasts } from "@/components/states/Toasts";
import { layout } from "@/components/ui/layout";
import { useIsSheetOpen } from "@/components/ui/ModalLock";
import { Notice } from "@/components/ui/Notice";
import { useSaveBackup } from "@/features/backup/SaveBackupButton";
import { t } from "@/locales/i18n";
import { useApp, useStoreState } from "@/state/AppProvider";

function StorageNotices(): ReactNode {
  const { commands, lifecycle } = useApp();
  const repaired = useStoreState((state) => state.repaired);
  const lacksBackup = useStoreState((state) => state.withoutBackup.length > 0);
  const faults = faultsText(useStoreState((state) => state.faults));
  if (repaired.length === 0 && !faults) return null;

  return (
    <View style={[layout.content, layout.stack]}>
      {faults !== "" && (
        <Notice
          kind="problem"
          icon="alert-triangle"
          text={faults}
          action={{ label: t("common.retry"), onPress: lifecycle.retry }}
          testID="storage-fault"
        />
      )}
      {repaired.length > 0 && (
        <Notice
          kind="problem"
          icon="tool"
          text={t(lacksBackup ? "storage.damaged" : "storage.repaired", {
            what: keysText(repaired),
          })}
          onDismiss={commands.acknowledgeRepairs}
          testID="storage-repaired"
        />
      )}
    </View>
  );
}

/** A full storage cannot keep the latest changes, but a backup can. */
function ToastsWithBackup(): ReactNode {
  const isSheetOpen = useIsSheetOpen();
  const { label, save, notice } = useSaveBackup();
  if (isSheetOpen) return null;
  return (
    <>
      <Toasts actions={{ storageFull: { label, onPress: save } }} />
      {notice && <View style={layout.content}>{notice}</View>}
    </>
  );
}

/** What needs the user's attention, above every screen. An open sheet shows the toasts itself. */
export function Notices(): ReactNode {
  return (
    <>
      <StorageNotices />
      <ToastsWithBackup key={useStoreState((state) => state.erasures)} />
    </>
  );
}
