import type { ReactNode } from "react";

import { Placeholder } from "./Placeholder";
import { ActionButton } from "../ui/ActionButton";
import { goBack, ModalPage } from "../ui/Page";

import { t } from "@/locales/i18n";

export function NotFound({
  what,
}: {
  what: "task" | "block" | "project" | "day" | "page";
}): ReactNode {
  return (
    <ModalPage title={t("missing.title")}>
      <Placeholder icon="compass" title={t(`missing.${what}`)}>
        <ActionButton kind="main" label={t("missing.back")} onPress={goBack} testID="go-back" />
      </Placeholder>
    </ModalPage>
  );
}
