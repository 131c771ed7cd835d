import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconAction } from "@/components/ui/IconAction";
import { layout } from "@/components/ui/layout";
import { useReveal } from "@/components/ui/ScrollArea";
import { Touchable } from "@/components/ui/Touchable";
import { palette, corners, gaps } from "@/constants/theme";
import { MILESTONE } from "@/lib/cadences";
import { activeProject, deadlineOf, milestoneDays, wasMilestoneUsed } from "@/lib/milestone";
import type { Cadence } from "@/lib/records";
import { goalFor } from "@/lib/stats/goal";
import { deadlineText, durationText, lengthsText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import {
  useStoreState,
  useData,
  useCalendarDay,
  useClockText,
  useToday,
} from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

const USAGE_DAYS = 14;

/** What choosing Milestone means today. */
function MilestoneFacts(): ReactNode {
  const calendarDay = useCalendarDay();
  const deadline = deadlineOf(
    useData((data) => activeProject(data.projects)),
    calendarDay,
  );
  const goal = useData((data) => goalFor(data.settings, true));
  const clockText = useClockText();
  const today = useToday();
  const history = useStoreState(selectHistory);
  return (
    <>
      {deadline && (
        <AppText variant="small" color={deadline.isClose ? "danger" : "soft"}>
          {deadlineText(deadline, clockText)}
        </AppText>
      )}
      {isLoaded(history) && wasMilestoneUsed(history.blocks) && (
        <Caption>
          {t("milestoneCadence.used", {
            days: milestoneDays(history, today, USAGE_DAYS),
            span: USAGE_DAYS,
          })}
        </Caption>
      )}
      <Caption>
        {t("milestoneCadence.goal", {
          count: goal,
          duration: durationText(goal * MILESTONE.focusMin),
        })}
      </Caption>
    </>
  );
}

interface Props {
  cadence: Cadence;
  isChosen: boolean;
  /** It was just saved, and so is scrolled into view. */
  isFresh: boolean;
  onChoose: () => void;
  /** Only on the Timer. */
  onEdit?: () => void;
}

export function CadenceRow({ cadence, isChosen, isFresh, onChoose, onEdit }: Props): ReactNode {
  const isMilestone = cadence === MILESTONE;
  return (
    <View ref={useReveal(isFresh)} style={[layout.card, styles.card, isChosen && layout.chosen]}>
      <Touchable
        role="radio"
        aria-checked={isChosen}
        onPress={onChoose}
        testID={`cadence-${cadence.name}`}
        style={styles.choice}
      >
        <View style={layout.row}>
          <View style={[layout.wrap, styles.name]}>
            <AppText variant="strong">{cadence.name}</AppText>
            {isMilestone && (
              <AppText variant="tiny" color="accent" style={styles.hint}>
                {t("cadences.milestoneHint")}
              </AppText>
            )}
          </View>
          {isChosen && <Icon name="check" color="accent" size={16} />}
          <AppText variant="figure" style={styles.lengths}>
            {lengthsText(cadence)}
          </AppText>
        </View>
        {isMilestone && onEdit && <MilestoneFacts />}
      </Touchable>
      {!cadence.builtIn && onEdit && (
        <IconAction
          icon="edit-2"
          label={t("common.editNamed", { name: cadence.name })}
          onPress={onEdit}
          testID={`edit-cadence-${cadence.name}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingHorizontal: 0, paddingVertical: 0 },
  choice: { flex: 1, gap: gaps.xs, paddingHorizontal: gaps.md, paddingVertical: gaps.smd },
  name: { flex: 1, alignItems: "center", rowGap: gaps.xs },
  hint: {
    paddingHorizontal: gaps.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: corners.field,
  },
  lengths: { flexShrink: 0 },
});
