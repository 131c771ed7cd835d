import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";

import { CadenceEditor } from "./CadenceEditor";
import { CadenceRow } from "./CadenceRow";

import { ActionButton } from "@/components/ui/ActionButton";
import { Caption } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { listProps } from "@/components/ui/ScrollArea";
import { Sheet } from "@/components/ui/Sheet";
import { SheetHost } from "@/components/ui/SheetHost";
import { BUILT_IN_CADENCES } from "@/lib/cadences";
import type { Cadence } from "@/lib/records";
import { chosenCadence } from "@/lib/timer/session";
import { isActive } from "@/lib/timer/state";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

const FIRST_ROWS = 14;

interface ListProps {
  chosenId: string;
  onChoose: (id: string) => void;
  onClose: () => void;
  /** On the Timer, where cadences can be made and edited. `savedId` is the one that was just saved. */
  editing?: { savedId: string | null; onEdit: (cadence: Cadence | null) => void };
}

export function CadenceList({ chosenId, onChoose, onClose, editing }: ListProps): ReactNode {
  const savedId = editing?.savedId;
  const custom = useData((data) => data.cadences);
  const isForNextBlock = useData((data) => !!editing && isActive(data.timer));
  const cadences = [...BUILT_IN_CADENCES, ...[...custom].reverse()];

  function choose({ id }: Cadence): void {
    onChoose(id);
    onClose();
  }

  return (
    <Sheet
      title={t("common.cadence")}
      onClose={onClose}
      holdsList
      footer={
        editing && (
          <ActionButton
            icon="plus"
            label={t("cadences.new")}
            onPress={() => editing.onEdit(null)}
            testID="new-cadence"
          />
        )
      }
    >
      <FlatList
        {...listProps}
        data={cadences}
        renderItem={({ item, index }) => (
          <View style={layout.stack}>
            {index === BUILT_IN_CADENCES.length && <Caption>{t("cadences.yours")}</Caption>}
            <CadenceRow
              cadence={item}
              isChosen={item.id === chosenId}
              isFresh={item.id === savedId}
              onEdit={editing && (() => editing.onEdit(item))}
              onChoose={() => choose(item)}
            />
          </View>
        )}
        ListHeaderComponent={
          <Caption>{t(isForNextBlock ? "cadences.legendNext" : "cadences.legend")}</Caption>
        }
        initialNumToRender={Math.max(
          FIRST_ROWS,
          1 + cadences.findIndex(({ id }) => id === savedId),
        )}
        contentContainerStyle={[layout.content, layout.stack]}
      />
    </Sheet>
  );
}

export function CadencePicker({ onClose }: { onClose: () => void }): ReactNode {
  const commands = useCommands();
  const chosen = useData(chosenCadence);
  const [editing, setEditing] = useState<{ cadence: Cadence | null } | null>(null);
  const [savedId, setSavedId] = useState<string | null>(null);

  function showList(id: string | null): void {
    setSavedId(id);
    setEditing(null);
  }

  return (
    <SheetHost onLeave={onClose}>
      {editing ? (
        <CadenceEditor {...editing} onSaved={showList} onClose={() => showList(null)} />
      ) : (
        <CadenceList
          chosenId={chosen.id}
          onChoose={commands.chooseCadence}
          editing={{ savedId, onEdit: (cadence) => setEditing({ cadence }) }}
          onClose={onClose}
        />
      )}
    </SheetHost>
  );
}
