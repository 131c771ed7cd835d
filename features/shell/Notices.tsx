import type { ReactNode } from "react";
import { View } from "react-native";

import { faultsText, keysText } from "./storageWording";

import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { t } from "@/locales/i18n";
import { useApp, useStoreState } from "@/state/AppProvider";

/** Toasts and storage problems. They stay until they are mended or dismissed. */
export function Notices(): ReactNode {
  const { commands, lifecycle } = useApp();
  const toasts = useStoreState((state) => state.toasts);
  const repaired = useStoreState((state) => state.repaired);
  const lacksBackup = useStoreState((state) => state.withoutBackup.length > 0);
  const faults = faultsText(useStoreState((state) => state.faults));
  if (toasts.length === 0 && repaired.length === 0 && !faults) return null;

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
      {toasts.map((toast) => (
        <Notice
          key={toast}
          kind="problem"
          icon="alert-circle"
          text={toast === "full" ? t("refusal.full") : t(`toast.${toast}`)}
          onDismiss={() => commands.setToast(toast, false)}
          testID="toast"
        />
      ))}
    </View>
  );
}
