// Names what a restore would change or leave out.
import type { ReactNode } from "react";

import {
  type Describe,
  describeBlock,
  describeCadence,
  describeProject,
  describeTask,
  versionsText,
} from "./recordWording";

import { AppText, Caption } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import type { Difference, Side } from "@/lib/backup/comparison";
import type { PortableSettings } from "@/lib/backup/contents";
import type { UserSetting } from "@/lib/backup/settings";
import { twoDigits } from "@/lib/calendar";
import { sum } from "@/lib/lists";
import type { ClockText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useClockText, useData } from "@/state/AppProvider";
import type { OpenedBackup } from "@/state/backup/backups";

/** Of each kind, the latest. */
const MOST_NAMED = 3;

const SETTING_NAMES = {
  dailyGoal: "settings.goal",
  milestoneGoal: "settings.milestoneGoal",
  dayStartHour: "settings.dayStart",
  autoStart: "settings.autoStart",
  keepAwake: "settings.keepAwake",
  chimeTone: "chime.tone",
  chimeVolume: "chime.volume",
  longRing: "chime.longRing",
} as const satisfies Record<UserSetting, string>;

function settingText(settings: PortableSettings, name: UserSetting, clockText: ClockText): string {
  const value = settings[name];
  if (name === "chimeVolume") return `${Math.round(100 * settings[name])}%`;
  if (name === "dayStartHour") return clockText(`${twoDigits(settings[name])}:00`);
  if (name === "chimeTone") return t(`chime.tones.${settings[name]}`);
  if (typeof value === "boolean") return t(value ? "restore.on" : "restore.off");
  return String(value ?? t("restore.unset"));
}

function List({
  title,
  lines,
  count = lines.length,
}: {
  title: string;
  lines: string[];
  count?: number;
}): ReactNode {
  if (count === 0) return null;
  const number = (count - lines.length).toLocaleString("en");
  return (
    <Panel title={title}>
      {lines.map((line, index) => (
        <AppText key={index} variant="small" color="soft" testID="restore-difference">
          {line}
        </AppText>
      ))}
      {count > lines.length && <Caption>{t("restore.andMore", { number })}</Caption>}
    </Panel>
  );
}

export function Differences({ opened, side }: { opened: OpenedBackup; side: Side }): ReactNode {
  const data = useData((all) => all);
  const clockText = useClockText();
  const { backup, differences, overlapping } = opened;

  const here = { ...data, clockText };
  // The file's tasks may have joined a namesake of their project.
  const inFile = { ...backup, projects: [...backup.projects, ...data.projects], clockText };

  const versions = <T,>(all: Difference<T>[], describe: Describe<T>): string[] =>
    all
      .slice(-MOST_NAMED)
      .map(({ own, theirs }) => versionsText(describe(own, here), describe(theirs, inFile)));

  const settingLines = (areTaken: boolean): string[] =>
    differences.settings
      .filter(({ isTaken }) => isTaken === areTaken)
      .map(({ name }) =>
        t(areTaken ? "restore.settingTaken" : "restore.settingDiffers", {
          name: t(SETTING_NAMES[name]),
          own: settingText(data.settings, name, clockText),
          theirs: backup.settings && settingText(backup.settings, name, clockText),
        }),
      );

  return (
    <>
      <List title={t("restore.settingsTaken")} lines={settingLines(true)} />
      <List
        title={t("restore.differences")}
        lines={[
          ...settingLines(false),
          ...versions(differences.projects, describeProject),
          ...versions(differences.cadences, describeCadence),
          ...versions(differences.tasks, describeTask),
          ...versions(differences.blocks, describeBlock),
        ]}
        count={sum(Object.values(opened.tallies).map((tally) => tally.different + tally.filledIn))}
      />
      <List
        title={t("restore.overlapping")}
        lines={overlapping[side]
          .slice(-MOST_NAMED)
          .map((block) => describeBlock(block, inFile).summary)}
        count={overlapping[side].length}
      />
    </>
  );
}
