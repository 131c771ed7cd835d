import type { Href } from "expo-router";
import { type ReactNode, useState } from "react";

import { ErrorLine } from "@/components/forms/Labelled";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { Deadline } from "@/lib/milestone";
import type { Project } from "@/lib/records";
import { isolate } from "@/lib/text";
import { t } from "@/locales/i18n";
import { useCommands } from "@/state/AppProvider";
import type { CommandResult } from "@/state/engine/engine";

interface Props {
  project: Project;
  deadline: Deadline;
  /** Goes to the recap. */
  onShipped: (recap: Href) => void;
  onClose: () => void;
}

export function ShipQuestion({ project, deadline, onShipped, onClose }: Props): ReactNode {
  const commands = useCommands();
  const [error, setError] = useState<CommandResult>(null);

  function ship(): void {
    const result = commands.ship(project.id);
    if (result) return setError(result);
    onClose();
    onShipped(`/recap/${project.id}?index=${project.shipped.length}`);
  }

  return (
    <ConfirmSheet
      title={t("shipping.question", { name: isolate(deadline.name) })}
      message={t("shipping.message")}
      kind="main"
      confirmLabel={t("shipping.confirm")}
      cancelLabel={t("shipping.notYet")}
      onConfirm={ship}
      onCancel={onClose}
    >
      <ErrorLine message={error ? t(`refusal.${error}`) : undefined} />
    </ConfirmSheet>
  );
}
