import type { ReactNode } from "react";

import { CadenceRow } from "./CadenceRow";
import { useCadenceEditor } from "./useCadenceEditor";

import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";
import { BUILT_IN_CADENCES } from "@/lib/cadences";
import type { Cadence } from "@/lib/records";
import { chosenCadence } from "@/lib/timer/session";
import { isActive } from "@/lib/timer/state";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

/** The picker. Its form takes over the same sheet, because iOS shows one at a time. */
export function CadencePicker({ onClose }: { onClose: () => void }): ReactNode {
  const commands = useCommands();
  const custom = useData((data) => data.cadences);
  const chosen = useData(chosenCadence);
  const isForNextBlock = useData((data) => isActive(data.timer));
  const editor = useCadenceEditor();
  if (editor.sheet) return <Sheet {...editor.sheet} />;

  const row = (cadence: Cadence): ReactNode => (
    <CadenceRow
      key={cadence.id}
      cadence={cadence}
      isChosen={cadence === chosen}
      onEdit={() => editor.open(cadence)}
      onChoose={() => {
        commands.chooseCadence(cadence.id);
        onClose();
      }}
    />
  );

  return (
    <Sheet
      title={t("common.cadence")}
      onClose={onClose}
      footer={
        <ActionButton
          icon="plus"
          label={t("cadences.new")}
          onPress={() => editor.open(null)}
          testID="new-cadence"
        />
      }
    >
      <AppText variant="small" color="quiet">
        {t(isForNextBlock ? "cadences.legendNext" : "cadences.legend")}
      </AppText>
      {BUILT_IN_CADENCES.map(row)}
      {custom.length > 0 && (
        <AppText variant="small" color="quiet">
          {t("cadences.yours")}
        </AppText>
      )}
      {custom.map(row)}
    </Sheet>
  );
}
