import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DisciplineLine } from "@/components/ui/Disciplines";
import { GroupedRow, type RowPosition } from "@/components/ui/GroupedRow";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import { minutesOf, wasWorked } from "@/lib/history";
import type { Block } from "@/lib/records";
import { isolate } from "@/lib/text";
import { t } from "@/locales/i18n";

function lengthText(block: Block): string {
  const length = wasWorked(block)
    ? t("duration.minutes", { minutes: minutesOf(block) })
    : t("duration.seconds", { count: block.focusSecs });
  if (block.completed) return length;
  return t(block.continuedAt ? "dayLog.part" : "dayLog.stopped", { length });
}

interface Props extends RowPosition {
  block: Block;
  time: string;
  title: string;
  isFresh: boolean;
  /** Takes the note's place while it is being edited. */
  noteField: ReactNode;
  onEdit: () => void;
  onEditNote: () => void;
}

export function LogRow(props: Props): ReactNode {
  const { block, time, title, noteField, onEdit, onEditNote, ...position } = props;
  const details = [isolate(block.cadenceName), block.added && t("dayLog.added"), lengthText(block)];
  return (
    <GroupedRow {...position} testID="log-row">
      <Touchable
        onPress={onEdit}
        accessibilityHint={t("dayLog.editBlock")}
        testID="edit-block"
        style={styles.block}
      >
        <View style={[layout.row, styles.top]}>
          <AppText variant="strong" style={styles.time}>
            {time}
          </AppText>
          <AppText variant="strong" fills>
            {title}
          </AppText>
          <Icon name="chevron-right" />
        </View>
        <DisciplineLine discipline={block.discipline} details={details} />
      </Touchable>
      {noteField || (
        <Touchable
          onPress={onEditNote}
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
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: gaps.smd, paddingBottom: 2, gap: 2 },
  top: { alignItems: "flex-start" },
  time: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  note: { paddingVertical: gaps.sm },
});
