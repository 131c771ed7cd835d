import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import { activeProject, deadlineOf } from "@/lib/milestone";
import { deadlineText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData, useCalendarDay } from "@/state/AppProvider";

export function MilestoneBanner(): ReactNode {
  const project = useData((data) => activeProject(data.projects));
  const deadline = deadlineOf(project, useCalendarDay());
  const isClose = deadline?.isClose ?? false;
  const calmColor = deadline ? "text" : "quiet";
  return (
    <Touchable
      onPress={() => router.push(`/project/${project?.id ?? "new"}`)}
      testID="milestone-banner"
      style={[layout.card, layout.row, styles.banner, isClose && layout.alarming]}
    >
      <Icon
        name={isClose ? "alert-triangle" : "flag"}
        color={isClose ? "danger" : "quiet"}
        size={16}
      />
      <AppText variant="strong" color={isClose ? "danger" : calmColor} fills capped>
        {deadline ? deadlineText(deadline) : t("deadline.prompt")}
      </AppText>
      <Icon name="chevron-right" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ banner: { paddingVertical: gaps.sm } });
