import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { TextLink } from "@/components/ui/TextLink";
import { gaps } from "@/constants/theme";
import { daysFrom, mondayOf } from "@/lib/calendar";
import { sum } from "@/lib/lists";
import type { Plan } from "@/lib/plan/plan";
import { hoursText } from "@/lib/plan/wording";
import type { Project, Week } from "@/lib/records";
import { dayText, durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCommands, useToday } from "@/state/AppProvider";

interface Props {
  project: Project;
  plan: Plan;
  onEdit: () => void;
}

function Weekdays({ week }: { week: Week }): ReactNode {
  const today = useToday();
  return (
    <View style={layout.wrap} testID="plan-week">
      {daysFrom(mondayOf(today), 7).map((day, weekday) => (
        <View key={day} accessible style={styles.weekday}>
          <AppText variant="small" color={day === today ? "accent" : "quiet"} capped>
            {dayText(day, "EEE")}
          </AppText>
          <AppText variant="strong" capped>
            {week[weekday] ? hoursText(week[weekday]) : "–"}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function YourWeek({ project, plan, onEdit }: Props): ReactNode {
  const commands = useCommands();
  const { week, learntWeek, shortWeek } = plan;
  if (!week) return null;
  return (
    <Panel style={styles.card}>
      <View style={layout.row}>
        <AppText variant="strong" role="heading" aria-level={2} fills>
          {t(project.week ? "week.typed" : "week.learnt")}
        </AppText>
        <TextLink
          label={t("week.change")}
          aria-label={t("week.changeLabel")}
          onPress={onEdit}
          testID="edit-week"
        />
      </View>
      <Weekdays week={week} />
      {shortWeek !== null && (
        <AppText variant="small" color="caution" testID="short-week">
          {t("week.short", { had: durationText(shortWeek), week: durationText(sum(week)) })}
        </AppText>
      )}
      {shortWeek !== null && learntWeek && (
        <TextLink
          label={t("week.goByHistory", { duration: durationText(sum(learntWeek)) })}
          onPress={() => commands.saveWeek(project.id, null)}
          testID="go-by-history"
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: gaps.xs, gap: gaps.xs },
  weekday: { flexGrow: 1, alignItems: "center" },
});
