import type { ReactNode } from "react";
import { View } from "react-native";

import { layout } from "../ui/layout";
import { Notice, type NoticeAction } from "../ui/Notice";

import { t } from "@/locales/i18n";
import { useCommands, useStoreState } from "@/state/AppProvider";
import { SUCCESS_TOASTS, type Toast } from "@/state/store";

/** They stay until they are mended or dismissed. */
export function Toasts({ actions }: { actions?: Partial<Record<Toast, NoticeAction>> }): ReactNode {
  const { setToast } = useCommands();
  const toasts = useStoreState((state) => state.toasts);
  if (toasts.length === 0) return null;
  return (
    <View style={[layout.content, layout.stack]}>
      {toasts.map((toast) => (
        <Notice
          key={toast}
          kind={SUCCESS_TOASTS.includes(toast) ? "success" : "problem"}
          icon={SUCCESS_TOASTS.includes(toast) ? "check" : "alert-circle"}
          text={toast === "full" ? t("refusal.full") : t(`toast.${toast}`)}
          action={actions?.[toast]}
          onDismiss={() => setToast(toast, false)}
          testID="toast"
        />
      ))}
    </View>
  );
}
