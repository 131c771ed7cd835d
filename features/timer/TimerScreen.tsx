import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AlertsBanner } from "./AlertsBanner";
import { Controls } from "./Controls";
import { Dial } from "./Dial";
import { NextBlock } from "./NextBlock";
import { ScheduleLine } from "./ScheduleLine";
import { TodayCard } from "./TodayCard";
import { WorkTag } from "./WorkTag";

import { layout } from "@/components/layout";
import { gaps } from "@/constants/theme";
import { AdviceLine } from "@/features/cadences/AdviceLine";
import { MilestoneBanner } from "@/features/projects/MilestoneBanner";

export function TimerScreen(): ReactNode {
  return (
    <View style={layout.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <MilestoneBanner />
        <AdviceLine />
        <AlertsBanner />
        <Dial above={<WorkTag />} below={<ScheduleLine />} />
        <NextBlock />
      </ScrollView>
      <View style={[layout.content, layout.stack]}>
        <Controls />
        <TodayCard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: gaps.md, paddingTop: gaps.sm, gap: gaps.xs },
});
