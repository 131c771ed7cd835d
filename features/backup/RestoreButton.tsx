import type { ReactNode } from "react";

import { useRestoreFlow } from "./useRestoreFlow";

import { ActionButton } from "@/components/ui/ActionButton";
import { isFreshInstall } from "@/lib/backup/additions";
import { t } from "@/locales/i18n";
import { useStoreState } from "@/state/AppProvider";

interface Props {
  /** For an empty screen: it shows only while the app has no block and no task. */
  onlyWhenFresh?: boolean;
  testID?: string;
}

export function RestoreButton({ onlyWhenFresh, testID = "restore-backup" }: Props): ReactNode {
  const { start } = useRestoreFlow();
  const isFresh = useStoreState(({ historyLoaded, data }) => historyLoaded && isFreshInstall(data));
  if (onlyWhenFresh && !isFresh) return null;
  return <ActionButton icon="upload" label={t("restore.open")} onPress={start} testID={testID} />;
}
