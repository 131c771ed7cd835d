import { useLocalSearchParams, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";

import { DaySelector } from "./DaySelector";
import { LogRow } from "./LogRow";
import { useNoteEditor } from "./useNoteEditor";

import { ActionButton } from "@/components/ActionButton";
import { AfterHistory } from "@/components/AfterHistory";
import { AppText } from "@/components/AppText";
import { useMarkBusy } from "@/components/Busy";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { layout } from "@/components/layout";
import { Message } from "@/components/Message";
import { Missing } from "@/components/Missing";
import { ModalPage } from "@/components/Page";
import { type Day, isDay } from "@/lib/calendar";
import { devlog } from "@/lib/devlog";
import { blocksOn, countCompleted, totalMinutes } from "@/lib/history";
import type { Block } from "@/lib/records";
import { dayText, dotted, durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { shareMarkdown } from "@/platform/share";
import { useApp, useAppState, useData } from "@/state/AppProvider";
import { isDayWhole } from "@/state/store";

function Summary({ day, blocks }: { day: Day; blocks: readonly Block[] }): ReactNode {
  return (
    <AppText variant="small" color="quiet" centered testID="log-summary">
      {dotted(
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
  const [doomed, setDoomed] = useState<Block | null>(null);
  const [isSharing, setSharing] = useState(false);
  const blocks = blocksOn(
    useData((data) => data.blocks),
    day,
  );
  const isWhole = useAppState((state) => isDayWhole(state, day));
  const editor = useNoteEditor();

  useMarkBusy(editor.blockId !== null || isSharing);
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
      disabled={!isWhole || blocks.length === 0}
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
      <AfterHistory isWhole={isWhole}>
        <FlatList
          data={blocks}
          renderItem={({ item }) => (
            <LogRow
              block={item}
              editor={editor}
              onDelete={() => editor.finish() && setDoomed(item)}
            />
          )}
          ListHeaderComponent={blocks.length > 0 ? <Summary day={day} blocks={blocks} /> : null}
          ListEmptyComponent={
            <Message icon="book-open" title={t("dayLog.empty")} detail={t("dayLog.emptyDetail")} />
          }
          keyboardShouldPersistTaps="handled"
          removeClippedSubviews={false}
          contentContainerStyle={[layout.content, layout.stack, { flexGrow: 1 }]}
        />
      </AfterHistory>
      {doomed && (
        <ConfirmSheet
          title={t("dayLog.delete")}
          message={t("dayLog.deleteMessage", { time: doomed.time })}
          confirmLabel={t("common.delete")}
          onCancel={() => setDoomed(null)}
          onConfirm={() => {
            commands.deleteBlock(doomed.id);
            setDoomed(null);
          }}
        />
      )}
    </ModalPage>
  );
}

export function DayLogScreen(): ReactNode {
  const { day } = useLocalSearchParams<{ day: string }>();
  return isDay(day) ? <DayLog firstDay={day} /> : <Missing what="day" />;
}
