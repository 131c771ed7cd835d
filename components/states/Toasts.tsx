import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { layout } from "../ui/layout";
import { Notice, type NoticeAction } from "../ui/Notice";
import { announceOnPhone } from "../ui/useAnnounce";

import { t } from "@/locales/i18n";
import { useCommands, useStoreState } from "@/state/AppProvider";
import { SUCCESS_TOASTS, type Toast } from "@/state/store";

const textOf = (toast: Toast): string => t(toast === "full" ? "refusal.full" : `toast.${toast}`);

/** Outside the component, since toasts that move into a sheet or out of it are no news. */
let announced: readonly Toast[] = [];

/** They stay until they are mended or dismissed. */
export function Toasts({ actions }: { actions?: Partial<Record<Toast, NoticeAction>> }): ReactNode {
  const { setToast } = useCommands();
  const toasts = useStoreState((state) => state.toasts);
  useEffect(() => {
    for (const toast of toasts) if (!announced.includes(toast)) announceOnPhone(textOf(toast));
    announced = toasts;
  }, [toasts]);
  if (toasts.length === 0) return null;
  return (
    <View style={[layout.content, layout.stack]}>
      {toasts.map((toast) => (
        <Notice
          key={toast}
          kind={SUCCESS_TOASTS.includes(toast) ? "success" : "problem"}
          icon={SUCCESS_TOASTS.includes(toast) ? "check" : "alert-circle"}
          text={textOf(toast)}
          isAnnounced
          action={actions?.[toast]}
          onDismiss={() => setToast(toast, false)}
          testID="toast"
        />
      ))}
    </View>
  );
}
