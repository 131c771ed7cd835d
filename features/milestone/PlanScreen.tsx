import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PlanList } from "./PlanList";
import { ShipQuestion } from "./ShipQuestion";
import { usePlan } from "./usePlan";
import { VerdictLine } from "./VerdictCard";
import { WeekEditor } from "./WeekEditor";

import { HistoryGate } from "@/components/states/HistoryGate";
import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText, Caption } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { goBack, ModalPage } from "@/components/ui/Page";
import { TextLink } from "@/components/ui/TextLink";
import { useScreenEvent } from "@/components/ui/useScreenEvent";
import { gaps } from "@/constants/theme";
import { useTaskTick } from "@/features/tasks/useTaskTick";
import { MILESTONE } from "@/lib/cadences";
import { byId } from "@/lib/lists";
import { type Deadline, deadlineOf } from "@/lib/milestone";
import type { Plan } from "@/lib/plan/plan";
import type { Project } from "@/lib/records";
import { isolate } from "@/lib/text";
import { daysLeftText, dayText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import {
  useCalendarDay,
  useClockText,
  useCommands,
  useData,
  useStoreState,
} from "@/state/AppProvider";
import { selectHistory } from "@/state/selectors";

interface Props {
  project: Project;
  deadline: Deadline;
}

function DueLine({ project, deadline }: Props): ReactNode {
  const { date, isClose, name } = deadline;
  const clockText = useClockText();
  const isThisYear = useCalendarDay().slice(0, 4) === date.slice(0, 4);
  const day = dayText(date, isThisYear ? "EEE d MMM" : undefined);
  return (
    <Caption capped fills testID="plan-due">
      {`${joinWithDot(name !== project.name && isolate(project.name), day)} · `}
      <AppText variant="small" color={isClose ? "danger" : "soft"} capped>
        {daysLeftText(deadline, clockText)}
      </AppText>
    </Caption>
  );
}

interface ActionProps {
  projectId: string;
  plan: Plan;
  onShip: () => void;
  onEditWeek: () => void;
}

function Actions({ projectId, plan, onShip, onEditWeek }: ActionProps): ReactNode {
  const commands = useCommands();
  const isOnMilestone = useData((data) => data.timer.cadenceId === MILESTONE.id);
  const offersMilestone = plan.forecast?.verdict === "tight" && !isOnMilestone;
  const { isClose, daysLeft } = plan.deadline;

  function takeMilestone(): void {
    commands.chooseCadence(MILESTONE.id);
    router.dismissTo("/");
  }

  const nextStep =
    plan.week || plan.hasPassed
      ? offersMilestone && {
          label: t("plan.useMilestone"),
          onPress: takeMilestone,
          testID: "use-milestone",
        }
      : { label: t("week.set"), onPress: onEditWeek, testID: "edit-week" };
  const nextButton = nextStep && <ActionButton fills={!isClose} kind="main" {...nextStep} />;
  return (
    <>
      <View style={layout.row}>
        <ActionButton
          fills
          icon="plus"
          label={t("tasks.add")}
          onPress={() => router.push(`/task/new?plan=${projectId}`)}
          testID="plan-add-task"
        />
        {isClose ? (
          <ActionButton
            fills
            kind={daysLeft <= 0 && !nextStep ? "main" : "plain"}
            icon="flag"
            label={t("shipping.shipped")}
            onPress={onShip}
            testID="ship"
          />
        ) : (
          nextButton
        )}
      </View>
      {isClose && nextButton}
    </>
  );
}

function MilestonePlan({ project, deadline }: Props): ReactNode {
  const history = useStoreState(selectHistory);
  const plan = usePlan(project, (whole) => whole);
  const [sheet, setSheet] = useState<"ship" | "week" | null>(null);
  const [isVerdictHidden, setVerdictHidden] = useState(false);
  const [doneNotice, markDone] = useTaskTick();
  const askToShip = (): void => setSheet("ship");
  const editWeek = (): void => setSheet("week");
  const closeSheet = (): void => setSheet(null);
  const shipLink = deadline.isClose ? null : (
    <ActionButton
      bare
      kind="quiet"
      icon="flag"
      label={t("shipping.mark")}
      onPress={askToShip}
      testID="ship"
    />
  );
  return (
    <ModalPage
      title={deadline.name}
      holdsList
      footer={
        plan && (
          <>
            {doneNotice}
            <Actions projectId={project.id} plan={plan} onShip={askToShip} onEditWeek={editWeek} />
          </>
        )
      }
    >
      <View style={[layout.row, styles.due]}>
        {plan && isVerdictHidden ? (
          <VerdictLine plan={plan} />
        ) : (
          <DueLine project={project} deadline={deadline} />
        )}
        <TextLink
          label={t("plan.edit")}
          aria-label={t("projects.edit")}
          onPress={() => router.push(`/project/${project.id}?from=plan`)}
          testID="edit-project"
        />
      </View>
      <HistoryGate value={history}>
        {() =>
          plan && (
            <PlanList
              project={project}
              plan={plan}
              footer={shipLink}
              onEditWeek={editWeek}
              onDone={markDone}
              onVerdictHidden={setVerdictHidden}
            />
          )
        }
      </HistoryGate>
      {sheet === "week" && plan && (
        <WeekEditor project={project} learntWeek={plan.learntWeek} onClose={closeSheet} />
      )}
      {sheet === "ship" && (
        <ShipQuestion
          project={project}
          deadline={deadline}
          onShipped={router.replace}
          onClose={closeSheet}
        />
      )}
    </ModalPage>
  );
}

export function PlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useData((data) => byId(data.projects, id));
  const deadline = deadlineOf(project, useCalendarDay());
  const hadMilestone = useLastDefined(deadline?.date) !== undefined;
  // Project edit, on top of this screen, can clear the date or delete the project.
  useScreenEvent("focus", () => (hadMilestone || project) && !deadline && goBack());
  if (project && deadline) return <MilestonePlan project={project} deadline={deadline} />;
  return hadMilestone ? null : <NotFound what="page" />;
}

const styles = StyleSheet.create({
  due: { paddingHorizontal: gaps.md, marginTop: -gaps.sm },
});
