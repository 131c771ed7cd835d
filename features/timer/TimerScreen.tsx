import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { AlertsBanner } from "./components/AlertsBanner";
import { Controls } from "./components/Controls";
import { Dial, useDialLayout } from "./components/Dial";
import { NextBlock } from "./components/NextBlock";
import { ScheduleLine } from "./components/ScheduleLine";
import { TodayCard } from "./components/TodayCard";
import { WorkTag } from "./components/WorkTag";

import { layout } from "@/components/ui/layout";
import { gaps, sizes } from "@/constants/theme";
import { AdviceLine } from "@/features/milestone/AdviceLine";
import { MilestoneBanner } from "@/features/milestone/MilestoneBanner";
import { isInFocus } from "@/lib/timer/state";
import { useData } from "@/state/AppProvider";

export function TimerScreen(): ReactNode {
  const isShort = useWindowDimensions().height < sizes.shortWindow;
  const { size, heightAbove } = useDialLayout();
  const isFocusing = useData((data) => isInFocus(data.timer));
  return (
    <>
      {/* Its sheets are its children, so it would take their first tap to close the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {/* Each second React visits every sibling of what holds the digits, so they are grouped. */}
        <>
          <MilestoneBanner />
          <View style={{ minHeight: heightAbove, justifyContent: "center" }}>
            {isFocusing ? <WorkTag /> : <AdviceLine />}
          </View>
        </>
        <Dial size={size} />
        <>
          <ScheduleLine />
          <AlertsBanner />
          <NextBlock compact={isShort} />
          {/* Where not everything fits, this gives way before the choices that Start needs. */}
          {isShort && <TodayCard />}
        </>
      </ScrollView>
      <View style={[layout.content, layout.stack]}>
        <Controls />
        {!isShort && <TodayCard />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: gaps.md, paddingTop: gaps.sm, gap: gaps.xs },
});
