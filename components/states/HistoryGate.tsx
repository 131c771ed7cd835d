import type { ReactNode } from "react";

import { Placeholder } from "./Placeholder";

import { t } from "@/locales/i18n";
import { isLoaded, type Loadable } from "@/state/selectors";

interface Props<Value extends object> {
  value: Loadable<Value>;
  children: (value: Value) => ReactNode;
}

/** Shows its children once their value is there, and until then says why it is not. */
export function HistoryGate<Value extends object>({ value, children }: Props<Value>): ReactNode {
  if (isLoaded(value)) return children(value);
  return value === "loading" ? (
    <Placeholder icon="clock" title={t("history.loading")} />
  ) : (
    <Placeholder
      icon="alert-triangle"
      title={t("history.partial")}
      detail={t("history.partialDetail")}
    />
  );
}
