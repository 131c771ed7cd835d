import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PlanList } from "./PlanList";
import { ShipQuestion } from "./ShipQuestion";
import { usePlan } from "./usePlan";
import { VerdictLine } from "./VerdictCard";

import { HistoryGate } from "@/components/states/HistoryGate";
import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { goBack, ModalPage } from "@/components/ui/Page";
import { Touchable } from "@/components/ui/Touchable";
import { useScreenEvent } from "@/components/ui/useScreenEvent";
import { gaps } from "@/constants/theme";
import { MILESTONE } from "@/lib/cadences";
import { byId } from "@/lib/lists";
import { type Deadline, deadlineOf } from "@/lib/milestone";
import type { Plan } from "@/lib/plan/plan";
import type { Project } from "@/lib/records";
import { isolate } from "@/lib/text";
import { daysLeftText, dayText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCalendarDay, useCommands, useData, useStoreState } from "@/state/AppProvider";
import { selectHistory } from "@/state/selectors";

interface Props {
  project: Project;
  deadline: Deadline;
}

function DueLine({ project, deadline }: Props): ReactNode {
  const { date, daysLeft, isClose, name } = deadline;
  const isThisYear = useCalendarDay().slice(0, 4) === date.slice(0, 4);
  const day = dayText(date, isThisYear ? "EEE d MMM" : undefined);
  return (
    <AppText variant="small" color="quiet" capped fills testID="plan-due">
      {`${joinWithDot(name !== project.name && isolate(project.name), day)} · `}
      <AppText variant="small" color={isClose ? "danger" : "soft"} capped>
        {daysLeftText(daysLeft)}
      </AppText>
    </AppText>
  );
}

function EditLink({ projectId }: { projectId: string }): ReactNode {
  return (
    <Touchable
      onPress={() => router.push(`/project/${projectId}?from=plan`)}
      aria-label={t("projects.edit")}
      testID="edit-project"
      style={styles.edit}
    >
      <AppText variant="label" color="accent">
        {t("plan.edit")}
      </AppText>
    </Touchable>
  );
}

interface ActionProps {
  projectId: string;
  plan: Plan;
  onShip: () => void;
}

function Actions({ projectId, plan, onShip }: ActionProps): ReactNode {
  const commands = useCommands();
  const isOnMilestone = useData((data) => data.timer.cadenceId === MILESTONE.id);
  const offersMilestone = plan.outlook.kind === "tight" && !isOnMilestone;
  const isDue = plan.deadline.daysLeft <= 0;
  const isEmpty = plan.included.length + plan.putOff.length === 0;

  function takeMilestone(): void {
    commands.chooseCadence(MILESTONE.id);
    router.dismissTo("/");
  }

  return (
    <View style={layout.row}>
      <ActionButton
        fills
        kind={isDue && !offersMilestone ? "main" : "plain"}
        icon="flag"
        label={t("shipping.shipped")}
        onPress={onShip}
        testID="ship"
      />
      {offersMilestone ? (
        <ActionButton
          fills
          kind="main"
          label={t("plan.useMilestone")}
          onPress={takeMilestone}
          testID="use-milestone"
        />
      ) : (
        <ActionButton
          fills
          kind={isEmpty && !isDue ? "main" : "plain"}
          icon="plus"
          label={t("tasks.add")}
          onPress={() => router.push(`/task/new?plan=${projectId}`)}
          testID="plan-add-task"
        />
      )}
    </View>
  );
}

function MilestonePlan({ project, deadline }: Props): ReactNode {
  const history = useStoreState(selectHistory);
  const plan = usePlan(project);
  const [isAsking, setAsking] = useState(false);
  const [isVerdictHidden, setVerdictHidden] = useState(false);
  return (
    <ModalPage
      title={deadline.name}
      holdsList
      footer={plan && <Actions projectId={project.id} plan={plan} onShip={() => setAsking(true)} />}
    >
      <View style={[layout.row, styles.due]}>
        {plan && isVerdictHidden ? (
          <VerdictLine plan={plan} />
        ) : (
          <DueLine project={project} deadline={deadline} />
        )}
        <EditLink projectId={project.id} />
      </View>
      <HistoryGate value={history}>
        {() =>
          plan && <PlanList projectId={project.id} plan={plan} onVerdictHidden={setVerdictHidden} />
        }
      </HistoryGate>
      {isAsking && (
        <ShipQuestion
          project={project}
          deadline={deadline}
          onShipped={router.replace}
          onClose={() => setAsking(false)}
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
  edit: { alignItems: "flex-end" },
});
