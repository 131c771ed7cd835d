import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList } from "react-native";

import { LogRow } from "./LogRow";
import { type NoteEditing, NoteField } from "./NoteField";

import { Placeholder } from "@/components/states/Placeholder";
import { Caption } from "@/components/ui/AppText";
import { positionOf } from "@/components/ui/GroupedRow";
import { listProps } from "@/components/ui/ScrollArea";
import { gaps } from "@/constants/theme";
import type { Day } from "@/lib/calendar";
import { countCompleted, type History, totalMinutes } from "@/lib/history";
import type { Block } from "@/lib/records";
import { dayText, joinWithDot, taskTitle } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useClockText, useToday } from "@/state/AppProvider";

const FIRST_ROWS = 10;

interface Props {
  day: Day;
  blocks: readonly Block[];
  history: History;
  editing: NoteEditing;
  /** A block that was just saved, which is scrolled into view. */
  saved: Block | undefined;
}

/** In minutes, as its rows, the editor and the export are. */
function Summary({ day, blocks }: Pick<Props, "day" | "blocks">): ReactNode {
  return (
    <Caption centered testID="log-summary" style={{ paddingBottom: gaps.smd }}>
      {joinWithDot(
        dayText(day, "EEEE"),
        t("dayLog.finished", { count: countCompleted(blocks) }),
        t("timer.focused", { duration: t("duration.minutes", { minutes: totalMinutes(blocks) }) }),
      )}
    </Caption>
  );
}

export function LogList({ day, blocks, history, editing, saved }: Props): ReactNode {
  const clockText = useClockText();
  const isFuture = day > useToday();
  const { blockId, field, begin, finish } = editing;
  const lastNeeded = blocks.findLastIndex((block) => block === saved || block.id === blockId);
  return (
    <FlatList
      {...listProps}
      data={blocks}
      renderItem={({ item: block, index }) => (
        <LogRow
          {...positionOf(index, blocks.length)}
          block={block}
          time={clockText(block.time)}
          title={taskTitle(history.tasks, block.taskId)}
          isFresh={block === saved}
          noteField={
            block.id === blockId && <NoteField block={block} onSubmit={finish} ref={field} />
          }
          onEdit={() => finish() && router.push(`/block/${block.id}`)}
          onEditNote={() => begin(block.id)}
        />
      )}
      ListHeaderComponent={blocks.length > 0 ? <Summary day={day} blocks={blocks} /> : null}
      ListEmptyComponent={
        <Placeholder
          icon="book-open"
          title={t("dayLog.empty")}
          detail={t(isFuture ? "dayLog.future" : "dayLog.emptyDetail")}
        />
      }
      initialNumToRender={Math.max(FIRST_ROWS, lastNeeded + 1)}
      // A day is short enough to keep its rows, which a browser measures as empty behind the editor.
      disableVirtualization
      removeClippedSubviews={false}
    />
  );
}
