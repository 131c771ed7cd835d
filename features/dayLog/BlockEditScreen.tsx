import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BlockForm } from "./BlockForm";

import { HistoryGate } from "@/components/states/HistoryGate";
import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { isDay } from "@/lib/calendar";
import { findById } from "@/lib/months";
import { useData, useStoreState, useToday } from "@/state/AppProvider";
import { selectReadableHistory } from "@/state/selectors";

export function BlockEditScreen(): ReactNode {
  const { id, day } = useLocalSearchParams<{ id: string; day?: string }>();
  const today = useToday();
  const history = useStoreState(selectReadableHistory);
  const block = useLastDefined(useData((data) => findById(data.blocks, id)));
  return (
    <HistoryGate value={history}>
      {() =>
        block || id === "new" ? (
          <BlockForm block={block} day={day && isDay(day) ? day : today} />
        ) : (
          <NotFound what="block" />
        )
      }
    </HistoryGate>
  );
}
