import type { ReactNode } from "react";

import { Message } from "./Message";

import { t } from "@/locales/i18n";
import { useAppState } from "@/state/AppProvider";

interface Props {
  /** False while a month that the children need cannot be read. */
  isWhole?: boolean;
  children: ReactNode;
}

/** Shows its children once every month has been tried. */
export function AfterHistory({ isWhole = true, children }: Props): ReactNode {
  const isLoaded = useAppState((state) => state.historyLoaded);
  if (!isLoaded) return <Message icon="clock" title={t("history.loading")} />;
  if (!isWhole) {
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
