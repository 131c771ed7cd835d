import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { DisciplineBars } from "@/components/ui/Disciplines";
import { IconAction } from "@/components/ui/IconAction";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { PillButton } from "@/components/ui/Pill";
import { useAnnounceChange } from "@/components/ui/useAnnounce";
import { gaps } from "@/constants/theme";
import { useShareDevlog } from "@/features/dayLog/useShareDevlog";
import { type Day, mondayOf, shiftDay } from "@/lib/calendar";
import { weekDevlog, workOfWeek } from "@/lib/devlog";
import type { History } from "@/lib/history";
import { sum } from "@/lib/lists";
import { weekSplit } from "@/lib/stats/splits";
import { dayText, durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useToday } from "@/state/AppProvider";

function weekText(monday: Day, today: Day): string {
  const sunday = shiftDay(monday, 6);
  const first = dayText(monday, monday.slice(0, 7) === sunday.slice(0, 7) ? "d" : "d MMM");
  return `${first} – ${dayText(sunday, sunday.slice(0, 4) === today.slice(0, 4) ? "d MMM" : "d MMM yyyy")}`;
}

export function WeekCard({ history }: { history: History }): ReactNode {
  const today = useToday();
  const [weeksBack, setWeeksBack] = useState(0);
  const share = useShareDevlog();
  const monday = shiftDay(mondayOf(today), -7 * weeksBack);
  useAnnounceChange(weekText(monday, today));
  const split = weekSplit(history, monday);
  const { logged, done } = workOfWeek(history, monday);
  const total = sum(split.map(({ minutes }) => minutes));
  return (
    <Panel>
      <View style={[layout.row, styles.selector]}>
        <IconAction
          icon="chevron-left"
          label={t("stats.previousWeek")}
          repeats
          onPress={() => setWeeksBack(weeksBack + 1)}
          testID="previous-week"
        />
        <AppText
          variant="strong"
          role="heading"
          aria-level={2}
          aria-live="polite"
          centered
          fills
          testID="week"
        >
          {weekText(monday, today)}
        </AppText>
        <IconAction
          icon="chevron-right"
          label={t("stats.nextWeek")}
          repeats
          disabled={weeksBack === 0}
          onPress={() => setWeeksBack(weeksBack - 1)}
          testID="next-week"
        />
      </View>
      <DisciplineBars shares={split} testID="week" />
      {logged.length === 0 && <Caption centered>{t("stats.emptyWeek")}</Caption>}
      {logged.length + done.length > 0 && (
        <View style={[layout.wrap, layout.apart]}>
          <PillButton
            label={t("dayLog.export")}
            aria-label={t("stats.exportWeek")}
            icon="share"
            onPress={() => share(`week-${monday}`, weekDevlog(history, monday))}
            testID="export-week"
          />
          <AppText variant="small" color="soft" testID="week-total">
            {t("stats.weekTotal", { duration: durationText(total) })}
          </AppText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  selector: { marginHorizontal: -gaps.smd, marginVertical: -gaps.sm },
});
