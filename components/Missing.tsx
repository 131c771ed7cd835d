import type { ReactNode } from "react";

import { ActionButton } from "./ActionButton";
import { Message } from "./Message";
import { goBack, ModalPage } from "./Page";

import { t } from "@/locales/i18n";

export function Missing({ what }: { what: "task" | "project" | "day" | "page" }): ReactNode {
  return (
    <ModalPage title={t("missing.title")}>
      <Message icon="compass" title={t(`missing.${what}`)}>
        <ActionButton kind="main" label={t("missing.back")} onPress={goBack} testID="go-back" />
      </Message>
    </ModalPage>
  );
}
