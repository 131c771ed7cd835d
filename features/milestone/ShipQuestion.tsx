import type { Href } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ErrorLine } from "@/components/forms/Labelled";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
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
    <Sheet
      title={t("shipping.question", { name: isolate(deadline.name) })}
      onClose={onClose}
      footer={
        <View style={layout.row}>
          <ActionButton fills label={t("shipping.notYet")} onPress={onClose} testID="cancel" />
          <ActionButton
            fills
            kind="main"
            label={t("shipping.confirm")}
            onPress={ship}
            testID="confirm"
          />
        </View>
      }
    >
      <AppText color="soft">{t("shipping.message")}</AppText>
      <ErrorLine message={error ? t(`refusal.${error}`) : undefined} />
    </Sheet>
  );
}
