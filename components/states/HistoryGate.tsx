import type { ReactNode } from "react";

import { Placeholder } from "./Placeholder";

import { t } from "@/locales/i18n";
import { useStoreState } from "@/state/AppProvider";

interface Props {
  /** False while a month that the children need cannot be read. */
  isComplete?: boolean;
  children: ReactNode;
}

/** Shows its children once every month has been tried. */
export function HistoryGate({ isComplete = true, children }: Props): ReactNode {
  const isLoaded = useStoreState((state) => state.historyLoaded);
  if (!isLoaded) return <Placeholder icon="clock" title={t("history.loading")} />;
  if (!isComplete) {
    return (
      <Placeholder
        icon="alert-triangle"
        title={t("history.partial")}
        detail={t("history.partialDetail")}
      />
    );
  }
  return children;
}
