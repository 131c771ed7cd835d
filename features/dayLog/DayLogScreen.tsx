import { useLocalSearchParams, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";

import { DaySelector } from "./DaySelector";
import { LogRow } from "./LogRow";
import { useNoteEditor } from "./useNoteEditor";

import { HistoryGate } from "@/components/states/HistoryGate";
import { NotFound } from "@/components/states/NotFound";
import { Placeholder } from "@/components/states/Placeholder";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { layout } from "@/components/ui/layout";
import { useModalLock } from "@/components/ui/ModalLock";
import { ModalPage } from "@/components/ui/Page";
import { type Day, isDay } from "@/lib/calendar";
import { devlog } from "@/lib/devlog";
import { blocksOn, countCompleted, totalMinutes } from "@/lib/history";
import type { Block } from "@/lib/records";
import { dayText, joinWithDot, durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { shareMarkdown } from "@/platform/share";
import { useApp, useStoreState } from "@/state/AppProvider";
import { isLoaded, selectHistoryOfDay } from "@/state/selectors";

function Summary({ day, blocks }: { day: Day; blocks: readonly Block[] }): ReactNode {
  return (
    <AppText variant="small" color="quiet" centered testID="log-summary">
      {joinWithDot(
        dayText(day, "EEEE"),
        t("dayLog.finished", { count: countCompleted(blocks) }),
        t("timer.focused", { duration: durationText(totalMinutes(blocks)) }),
      )}
    </AppText>
  );
}

function DayLog({ firstDay }: { firstDay: Day }): ReactNode {
  const { commands, store } = useApp();
  const navigation = useNavigation();
  const [day, setDay] = useState(firstDay);
  const [pendingDelete, setPendingDelete] = useState<Block | null>(null);
  const [isSharing, setSharing] = useState(false);
  const history = useStoreState((state) => selectHistoryOfDay(state, day));
  const blocks = isLoaded(history) ? blocksOn(history, day) : [];
  const editor = useNoteEditor();

  useModalLock(editor.blockId !== null || isSharing);
  usePreventRemove(editor.blockId !== null, ({ data }) => {
    if (editor.finish()) navigation.dispatch(data.action);
  });

  async function share(): Promise<void> {
    setSharing(true);
    await shareMarkdown(`devlog-${day}`, devlog(store.getState().data, day)).then(
      () => commands.setToast("shareFailed", false),
      () => commands.setToast("shareFailed", true),
    );
    setSharing(false);
  }

  const noteButtons = (
    <View style={layout.row}>
      <ActionButton fills label={t("common.cancel")} onPress={editor.cancel} testID="cancel" />
      <ActionButton
        fills
        kind="main"
        label={t("common.save")}
        onPress={editor.finish}
        testID="save"
      />
    </View>
  );
  const exportButton = (
    <ActionButton
      kind="main"
      icon="share"
      label={t("dayLog.export")}
      disabled={blocks.length === 0}
      onPress={share}
      testID="export"
    />
  );

  return (
    <ModalPage
      title={t("dayLog.title")}
      footer={editor.blockId ? noteButtons : exportButton}
      holdsList
    >
      <DaySelector day={day} onChange={(next) => editor.finish() && setDay(next)} />
      <HistoryGate value={history}>
        {() => (
          <FlatList
            data={blocks}
            renderItem={({ item }) => (
              <LogRow
                block={item}
                editor={editor}
                onDelete={() => editor.finish() && setPendingDelete(item)}
              />
            )}
            ListHeaderComponent={blocks.length > 0 ? <Summary day={day} blocks={blocks} /> : null}
            ListEmptyComponent={
              <Placeholder
                icon="book-open"
                title={t("dayLog.empty")}
                detail={t("dayLog.emptyDetail")}
              />
            }
            keyboardShouldPersistTaps="handled"
            removeClippedSubviews={false}
            contentContainerStyle={[layout.content, layout.stack, { flexGrow: 1 }]}
          />
        )}
      </HistoryGate>
      {pendingDelete && (
        <ConfirmSheet
          title={t("dayLog.delete")}
          message={t("dayLog.deleteMessage", { time: pendingDelete.time })}
          confirmLabel={t("common.delete")}
          onCancel={() => setPendingDelete(null)}
          onConfirm={() => {
            commands.deleteBlock(pendingDelete.id);
            setPendingDelete(null);
          }}
        />
      )}
    </ModalPage>
  );
}

export function DayLogScreen(): ReactNode {
  const { day } = useLocalSearchParams<{ day: string }>();
  return isDay(day) ? <DayLog firstDay={day} /> : <NotFound what="day" />;
}
