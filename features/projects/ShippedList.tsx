import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { GroupedRow, GroupTitle, positionOf } from "@/components/ui/GroupedRow";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import { shippedText } from "@/lib/plan/wording";
import type { Project } from "@/lib/records";
import { t } from "@/locales/i18n";

/** The milestones that a project has shipped, newest first. Each opens its recap. */
export function ShippedList({ project }: { project: Project }): ReactNode {
  const { shipped } = project;
  if (shipped.length === 0) return null;
  const newestFirst = [...shipped.entries()].reverse();
  return (
    <View>
      <GroupTitle>{t("shipping.shipped")}</GroupTitle>
      {newestFirst.map(([index, milestone], position) => (
        <GroupedRow key={index} {...positionOf(position, shipped.length)}>
          <Touchable
            onPress={() => router.push(`/recap/${project.id}?index=${index}`)}
            testID="shipped-row"
            style={[layout.row, styles.row]}
          >
            <View style={layout.fill}>
              <AppText variant="strong">{milestone.name ?? project.name}</AppText>
              <Caption>{shippedText(milestone)}</Caption>
            </View>
            <Icon name="chevron-right" size={16} />
          </Touchable>
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: gaps.sm } });
