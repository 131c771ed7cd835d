import type { Href } from "expo-router";
import { type ReactNode, useState } from "react";

import { ErrorLine } from "@/components/forms/Labelled";
import { ActionButton } from "@/components/ui/ActionButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { Day } from "@/lib/calendar";
import type { Deadline } from "@/lib/milestone";
import type { Project } from "@/lib/records";
import { isolate } from "@/lib/text";
import { dayText } from "@/lib/wording";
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
  const isLate = deadline.daysLeft < 0;

  function ship(day?: Day): void {
    const result = commands.ship(project.id, day);
    if (result) return setError(result);
    onClose();
    onShipped(`/recap/${project.id}?index=${project.shipped.length}`);
  }

  return (
    <ConfirmSheet
      title={t("shipping.question", { name: isolate(deadline.name) })}
      message={t("shipping.message")}
      kind="main"
      confirmLabel={t(isLate ? "shipping.confirmToday" : "shipping.confirm")}
      cancelLabel={t("shipping.notYet")}
      onConfirm={() => ship()}
      onCancel={onClose}
    >
      <ErrorLine message={error ? t(`refusal.${error}`) : undefined} />
      {isLate && (
        <ActionButton
          label={t("shipping.confirmOnDate", { date: dayText(deadline.date, "EEE d MMM") })}
          onPress={() => ship(deadline.date)}
          testID="ship-on-date"
        />
      )}
    </ConfirmSheet>
  );
}
