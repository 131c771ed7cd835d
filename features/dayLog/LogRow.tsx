import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { NoteEditor } from "./useNoteEditor";

import { ErrorLine } from "@/components/forms/Labelled";
import { TextBox } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { DisciplinePill } from "@/components/ui/Disciplines";
import { Icon } from "@/components/ui/Icon";
import { IconAction } from "@/components/ui/IconAction";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import { minutesOf } from "@/lib/history";
import type { Block } from "@/lib/records";
import { joinWithDot, taskTitle } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

function NoteField({ editor: { form, finish } }: { editor: NoteEditor }): ReactNode {
  return (
    <View style={[layout.tightStack, styles.note]}>
      <TextBox
        {...form.text("note")}
        label={t("note.label")}
        autoFocus
        onSubmitEditing={finish}
        testID="log-note-input"
      />
      <ErrorLine message={form.errors.note ?? form.problem} />
    </View>
  );
}

interface Props {
  block: Block;
  editor: NoteEditor;
  onDelete: () => void;
}

export function LogRow({ block, editor, onDelete }: Props): ReactNode {
  const title = useData((data) => taskTitle(data.tasks, block.taskId));
  const length = t(block.completed ? "duration.minutes" : "dayLog.stopped", {
    minutes: minutesOf(block),
  });
  return (
    <View testID="log-row" style={[layout.card, styles.card]}>
      <View style={[layout.row, styles.top]}>
        <View style={[layout.wrap, styles.when]}>
          <AppText variant="figure">{block.time}</AppText>
          <DisciplinePill discipline={block.discipline} />
        </View>
        <IconAction
          icon="trash-2"
          label={t("dayLog.deleteAt", { time: block.time })}
          onPress={onDelete}
          testID="delete-block"
        />
      </View>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="small" color="quiet">
        {joinWithDot(block.cadenceName, length)}
      </AppText>
      {editor.blockId === block.id ? (
        <NoteField editor={editor} />
      ) : (
        <Touchable
          onPress={() => editor.begin(block)}
          accessibilityHint={t("dayLog.editNote")}
          testID="log-note"
          style={layout.row}
        >
          <AppText color={block.note ? "soft" : "quiet"} fills style={styles.note}>
            {block.note || t("dayLog.addNote")}
          </AppText>
          <Icon name="edit-2" size={16} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: gaps.xs, gap: 2 },
  top: { marginRight: -gaps.smd },
  when: { flex: 1, alignItems: "center" },
  note: { paddingVertical: gaps.sm },
});
