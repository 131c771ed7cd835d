import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DaySelector } from "./DaySelector";
import { LogList } from "./LogList";
import { type NoteEditing, useNoteEditing } from "./NoteField";
import { useShareDevlog } from "./useShareDevlog";

import { HistoryGate } from "@/components/states/HistoryGate";
import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { ActionButton } from "@/components/ui/ActionButton";
import { ConfirmButtons, DiscardQuestion } from "@/components/ui/ConfirmButtons";
import { layout } from "@/components/ui/layout";
import { useModalLock } from "@/components/ui/ModalLock";
import { ModalPage } from "@/components/ui/Page";
import { type Day, isDay } from "@/lib/calendar";
import { devlog, isWorthLogging } from "@/lib/devlog";
import { blocksOn } from "@/lib/history";
import { t } from "@/locales/i18n";
import { useApp, useStoreState, useToday } from "@/state/AppProvider";
import { isLoaded, selectHistoryOfDay } from "@/state/selectors";

function DayButtons({ day, hasBlocks }: { day: Day; hasBlocks: boolean }): ReactNode {
  const { store } = useApp();
  const share = useShareDevlog();
  return (
    <View style={layout.row}>
      <ActionButton
        fills
        icon="plus"
        label={t("block.add")}
        disabled={day > useToday()}
        onPress={() => router.push(`/block/new?day=${day}`)}
        testID="add-block"
      />
      <ActionButton
        fills
        kind="main"
        icon="share"
        label={t("dayLog.export")}
        disabled={!hasBlocks}
        onPress={() => share(day, devlog(store.getState().data, day))}
        testID="export"
      />
    </View>
  );
}

function NoteButtons({ editing: { field, finish, cancel } }: { editing: NoteEditing }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  if (isAsking) return <DiscardQuestion onDiscard={cancel} onKeep={() => setAsking(false)} />;
  const askOrCancel = (): void => (field.current?.isDirty ? setAsking(true) : cancel());
  return (
    <ConfirmButtons
      kind="main"
      confirmLabel={t("common.save")}
      confirmID="save"
      onConfirm={finish}
      onCancel={askOrCancel}
    />
  );
}

function DayLog({ day, savedId }: { day: Day; savedId?: string }): ReactNode {
  const navigation = useNavigation();
  const loadable = useStoreState((state) => selectHistoryOfDay(state, day));
  const blocks = isLoaded(loadable) ? blocksOn(loadable, day) : [];
  const saved = blocks.find(({ id }) => id === savedId);
  const lastSave = useLastDefined(saved?.startedAt);
  const editing = useNoteEditing(blocks);

  // The day is the route's, so that a reload or a browser's Forward returns to it.
  const show = (to: Day): void => router.setParams({ day: to, saved: undefined });

  useModalLock(editing.blockId !== null);
  usePreventRemove(editing.blockId !== null, ({ data }) => {
    if (editing.finish()) navigation.dispatch(data.action);
  });

  return (
    <ModalPage
      title={t("dayLog.title")}
      footer={
        editing.blockId ? (
          <NoteButtons key={editing.blockId} editing={editing} />
        ) : (
          <DayButtons day={day} hasBlocks={blocks.some(isWorthLogging)} />
        )
      }
      holdsList
    >
      <DaySelector day={day} onChange={(to) => editing.finish() && show(to)} />
      <HistoryGate value={loadable}>
        {(history) => (
          // A list of its own for each day and each save, which starts from the top.
          <LogList key={`${day} ${lastSave}`} {...{ day, blocks, history, editing, saved }} />
        )}
      </HistoryGate>
    </ModalPage>
  );
}

export function DayLogScreen(): ReactNode {
  const { day, saved } = useLocalSearchParams<{ day: string; saved?: string }>();
  return isDay(day) ? <DayLog day={day} savedId={saved} /> : <NotFound what="day" />;
}
