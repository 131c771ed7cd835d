import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Differences } from "./Differences";

import { Labelled } from "@/components/forms/Labelled";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { ConfirmButtons } from "@/components/ui/ConfirmButtons";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Panel } from "@/components/ui/Panel";
import { PillChoice } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { allKeysText } from "@/features/shell/storageWording";
import type { Side } from "@/lib/backup/comparison";
import { RECORD_KINDS } from "@/lib/backup/contents";
import { sum } from "@/lib/lists";
import { dayText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useInstantText } from "@/state/AppProvider";
import type { OpenedBackup } from "@/state/backup/backups";

const COLUMNS = [
  "fresh",
  "same",
  "filledIn",
  "different",
  "overlapping",
  "leftOut",
  "unreadable",
] as const;
const SIDES = (["mine", "file"] as const).map((value) => ({
  value,
  label: t(`restore.side.${value}`),
}));

/** A line for each kind of record, with those of its counts that are not 0. */
function Tallies({ tallies, backup }: OpenedBackup): ReactNode {
  return (
    <Panel>
      {[...RECORD_KINDS, "settings" as const].map((kind) => {
        const unreadable = kind === "settings" ? 0 : backup.unreadable[kind];
        const counts = { ...tallies[kind], unreadable };
        const parts = COLUMNS.filter((column) => counts[column] > 0).map((column) =>
          t(`restore.count.${column}`, {
            count: counts[column],
            number: counts[column].toLocaleString("en"),
          }),
        );
        return (
          <View key={kind} accessible style={[layout.wrap, layout.apart]}>
            <AppText variant="strong">{t(`restore.kind.${kind}`)}</AppText>
            <AppText color="soft" testID={`restore-${kind}`}>
              {joinWithDot(...parts) ||
                t(kind === "settings" ? "restore.noSettings" : "restore.count.none")}
            </AppText>
          </View>
        );
      })}
    </Panel>
  );
}

function gapsText({ backup, unreadHere, tallies, fitsFrom }: OpenedBackup): string {
  return [
    sum(Object.values(backup.unreadable)) > 0 && t("restore.unreadable"),
    backup.missing.length > 0 && t("restore.missing", { what: allKeysText(backup.missing) }),
    unreadHere.length > 0 && t("restore.unreadHere", { what: allKeysText(unreadHere) }),
    tallies.blocks.leftOut + tallies.tasks.leftOut > 0 && t("restore.noRoom"),
    fitsFrom && t("restore.fitsFrom", { month: dayText(`${fitsFrom}-01`, "MMMM yyyy") }),
  ]
    .filter(Boolean)
    .join(" ");
}

interface Props {
  opened: OpenedBackup;
  isBusy: boolean;
  onConfirm: (side: Side) => void;
  onClose: () => void;
}

export function PreviewSheet({ opened, isBusy, onConfirm, onClose }: Props): ReactNode {
  const instantText = useInstantText();
  const [side, setSide] = useState<Side>("mine");
  const { backup, tallies, hasNews } = opened;
  const different = sum(Object.values(tallies).map((tally) => tally.different));
  const gaps = gapsText(opened);

  const footer = hasNews ? (
    <ConfirmButtons
      kind="main"
      confirmLabel={t(isBusy ? "restore.restoring" : "restore.confirm")}
      onConfirm={() => onConfirm(side)}
      onCancel={onClose}
    />
  ) : (
    <ActionButton kind="main" label={t("restore.done")} onPress={onClose} testID="confirm" />
  );

  return (
    <Sheet
      title={t(hasNews ? "restore.preview" : "restore.nothingNew")}
      onClose={onClose}
      footer={footer}
    >
      <AppText color="soft" testID="restore-date">
        {t("restore.savedAt", { date: instantText(backup.savedAt) })}
      </AppText>
      {gaps !== "" && (
        <Notice kind="problem" icon="alert-circle" text={gaps} testID="restore-notice" />
      )}
      <Tallies {...opened} />
      {different > 0 && (
        <Labelled label={t("restore.differ", { count: different })} hint={t("restore.eitherWay")}>
          <PillChoice
            label={t("restore.differ", { count: different })}
            options={SIDES}
            value={side}
            onChange={setSide}
            testID="restore-keep"
          />
        </Labelled>
      )}
      <Differences opened={opened} side={side} />
    </Sheet>
  );
}
