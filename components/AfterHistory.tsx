import type { ReactNode } from "react";

import { Message } from "./Message";

import { t } from "@/locales/i18n";
import { useAppState } from "@/state/AppProvider";
import { isHistoryWhole } from "@/state/store";

/** Shows its children once every month has been tried; with `strict`, only if all could be read. */
export function AfterHistory({
  strict,
  children,
}: {
  strict?: boolean;
  children: ReactNode;
}): ReactNode {
  const isLoaded = useAppState((state) => state.historyLoaded);
  const isWhole = useAppState(isHistoryWhole);
  if (!isLoaded) return <Message icon="clock" title={t("history.loading")} />;
  if (strict && !isWhole) {
    return (
      <Message
        icon="alert-triangle"
        title={t("history.partial")}
        detail={t("history.partialDetail")}
      />
    );
  }
  return children;
}
