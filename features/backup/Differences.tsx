// Names what a restore would change or leave out.
import type { ReactNode } from "react";

import { AppText, Caption } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import type { Difference, Side } from "@/lib/backup/comparison";
import type { PortableSettings } from "@/lib/backup/contents";
import type { UserSetting } from "@/lib/backup/settings";
import { twoDigits } from "@/lib/calendar";
import type { Data } from "@/lib/data";
import { estimatedMinutes } from "@/lib/estimates";
import { minutesOf } from "@/lib/history";
import { sum } from "@/lib/lists";
import type { Block, Project, Task } from "@/lib/records";
import { isolate } from "@/lib/text";
import {
  cadenceText,
  type ClockText,
  dayText,
  durationText,
  joinWithDot,
  workLabel,
} from "@/lib/wording";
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

const taskText = (task: Task): string =>
  joinWithDot(
    isolate(task.title),
    t(`tasks.filter.${task.status}`),
    durationText(estimatedMinutes(task)),
  );

const projectText = ({ name, milestoneName, milestoneDate, week, shipped }: Project): string =>
  joinWithDot(
    isolate(name),
    milestoneName && isolate(milestoneName),
    milestoneDate && dayText(milestoneDate),
    week && t("week.sum", { duration: durationText(sum(week)) }),
    shipped.length > 0 && t("shipping.count", { count: shipped.length }),
  );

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

type Source = Pick<Data, "tasks">;

export function Differences({ opened, side }: { opened: OpenedBackup; side: Side }): ReactNode {
  const data = useData((all) => all);
  const clockText = useClockText();
  const { backup, differences, overlapping } = opened;

  const blockText = (block: Block, { tasks }: Source): string =>
    joinWithDot(
      `${dayText(block.day)}, ${clockText(block.time)}`,
      workLabel(tasks, block),
      t("duration.minutes", { minutes: minutesOf(block) }),
      isolate(block.note),
    );

  const versions = <T,>(
    all: Difference<T>[],
    textOf: (record: T, source: Source) => string,
  ): string[] =>
    all.slice(-MOST_NAMED).map(({ own, theirs }) => {
      const [here, inFile] = [textOf(own, data), textOf(theirs, backup)];
      if (here === inFile) return here;
      return `${t("restore.here", { record: here })}\n${t("restore.inFile", { record: inFile })}`;
    });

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
          ...versions(differences.projects, projectText),
          ...versions(differences.cadences, cadenceText),
          ...versions(differences.tasks, taskText),
          ...versions(differences.blocks, blockText),
        ]}
        count={sum(Object.values(opened.tallies).map((tally) => tally.different + tally.filledIn))}
      />
      <List
        title={t("restore.overlapping")}
        lines={overlapping[side].slice(-MOST_NAMED).map((block) => blockText(block, backup))}
        count={overlapping[side].length}
      />
    </>
  );
}
