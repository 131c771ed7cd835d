import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Figures } from "./Figures";

import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText, Caption } from "@/components/ui/AppText";
import { DisciplineBars } from "@/components/ui/Disciplines";
import { layout } from "@/components/ui/layout";
import { goBack, ModalPage } from "@/components/ui/Page";
import { Panel } from "@/components/ui/Panel";
import { SaveBackupButton } from "@/features/backup/SaveBackupButton";
import { dayOf } from "@/lib/calendar";
import { byId, sum } from "@/lib/lists";
import { shippedText } from "@/lib/plan/wording";
import type { Project, Recap } from "@/lib/records";
import { isolate } from "@/lib/text";
import { dayText, durationText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

const COUNTS = ["blocks", "tasksDone", "milestoneDays"] as const;

function RecapFigures({ recap }: { recap: Recap }): ReactNode {
  return (
    <Figures
      perRow={2}
      figures={[
        {
          value: durationText(recap.minutes),
          caption: t("shipping.focused"),
          testID: "recap-focused",
        },
        ...COUNTS.map((name) => ({
          value: String(recap[name]),
          caption: t(`shipping.${name}`, { count: recap[name] }),
          testID: `recap-${name}`,
        })),
      ]}
    />
  );
}

function LargestDisciplines({ recap: { disciplines, minutes } }: { recap: Recap }): ReactNode {
  const other = minutes - sum(disciplines.map((share) => share.minutes));
  return (
    <Panel title={t("shipping.disciplines")}>
      <DisciplineBars
        shares={other > 0 ? [...disciplines, { discipline: null, minutes: other }] : disciplines}
        testID="recap"
      />
    </Panel>
  );
}

function NextSteps({ project }: { project: Project }): ReactNode {
  const commands = useCommands();
  return (
    <>
      <ActionButton
        bare
        icon="rotate-ccw"
        label={t("shipping.undo")}
        onPress={() => commands.undoShipping(project.id) ?? goBack()}
        testID="undo-ship"
      />
      <ActionButton
        kind="main"
        label={t("shipping.next")}
        onPress={() => router.dismissTo(`/project/${project.id}?from=timer`)}
        testID="next-milestone"
      />
    </>
  );
}

export function RecapScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; index: string }>();
  const index = Number(params.index);
  const project = useData((data) => byId(data.projects, params.id));
  const milestone = useLastDefined(project?.shipped[index]);
  if (!project || !milestone) return <NotFound what="page" />;

  const { name, dueOn, recap } = milestone;
  const previous = project.shipped[index - 1];
  const isJustShipped = project.canUndoShipping && milestone === project.shipped.at(-1);
  return (
    <ModalPage
      title={name ?? project.name}
      footer={isJustShipped && <NextSteps project={project} />}
    >
      <View testID="recap" style={layout.stack}>
        <Caption>
          {joinWithDot(name && isolate(project.name), t("shipping.due", { date: dayText(dueOn) }))}
        </Caption>
        <Panel>
          <View style={layout.tightStack}>
            <AppText variant="heading" color="good" role="heading" aria-level={2}>
              {t("shipping.shipped")}
            </AppText>
            <AppText testID="recap-date">{shippedText(milestone)}</AppText>
          </View>
          <RecapFigures recap={recap} />
          <Caption>
            {t(`shipping.basis.${recap.basis}`)}
            {previous &&
              ` ${t("shipping.since", { date: dayText(dayOf(Date.parse(previous.shippedAt))) })}`}
          </Caption>
        </Panel>
        {recap.disciplines.length > 0 && <LargestDisciplines recap={recap} />}
        {isJustShipped && <SaveBackupButton testID="recap-save-backup" />}
      </View>
    </ModalPage>
  );
}
