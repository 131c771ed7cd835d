import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { type Counts, RECORD_KINDS } from "@/lib/backup/contents";
import { joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import type { Preview } from "@/state/backup/preview";

type Column = "fresh" | "alreadyHere" | "unreadable" | "added" | "leftOut";

interface Props {
  counts: Partial<Record<Column, Counts>>;
  settings: Preview["settings"];
}

function Row({ name, text, testID }: { name: string; text: string; testID: string }): ReactNode {
  return (
    <View accessible style={[layout.wrap, styles.row]}>
      <AppText variant="strong">{name}</AppText>
      <AppText color="soft" testID={testID}>
        {text}
      </AppText>
    </View>
  );
}

/** A line for each kind of record, with those of its counts that are not 0. */
export function Tally({ counts, settings }: Props): ReactNode {
  const columns = Object.entries(counts) as [Column, Counts][];
  return (
    <Panel>
      {RECORD_KINDS.map((kind) => {
        const parts = columns.map(
          ([column, { [kind]: count }]) =>
            count > 0 && t(`restore.count.${column}`, { number: count.toLocaleString("en") }),
        );
        return (
          <Row
            key={kind}
            name={t(`restore.kind.${kind}`)}
            text={joinWithDot(...parts) || t("restore.count.none")}
            testID={`restore-${kind}`}
          />
        );
      })}
      <Row
        name={t("tabs.settings")}
        text={t(`restore.settings.${settings}`)}
        testID="restore-settings"
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: "space-between" } });
