import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { AlertsBanner } from "./components/AlertsBanner";
import { Controls } from "./components/Controls";
import { Dial, useDialLayout } from "./components/Dial";
import { NextBlock } from "./components/NextBlock";
import { ScheduleLine } from "./components/ScheduleLine";
import { TodayCard } from "./components/TodayCard";
import { WorkTag } from "./components/WorkTag";
import { useIsCutOff } from "./hooks/useIsCutOff";

import { layout } from "@/components/ui/layout";
import { PillButton } from "@/components/ui/Pill";
import { gaps, sizes } from "@/constants/theme";
import { AdviceLine } from "@/features/milestone/AdviceLine";
import { MilestoneBanner } from "@/features/milestone/MilestoneBanner";
import { isActive, isInFocus } from "@/lib/timer/state";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

export function TimerScreen(): ReactNode {
  const isShort = useWindowDimensions().height < sizes.shortWindow;
  const { size, heightAbove } = useDialLayout();
  const isFocusing = useData((data) => isInFocus(data.timer));
  const isReady = useData((data) => !isActive(data.timer));
  const scroller = useRef<ScrollView>(null);
  const [isCutOff, scrollView, footer] = useIsCutOff();
  return (
    <>
      {/* Its sheets are its children, so it would take their first tap to close the keyboard. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollView}
        ref={scroller}
      >
        {/* Each second React visits every sibling of what holds the digits, so they are grouped. */}
        <>
          <MilestoneBanner />
          <View style={{ minHeight: heightAbove, justifyContent: "center" }}>
            {!isFocusing && <AlertsBanner />}
            {isFocusing ? <WorkTag /> : <AdviceLine />}
          </View>
        </>
        <Dial size={size} />
        <>
          <ScheduleLine />
          {isFocusing && <AlertsBanner />}
          <NextBlock />
          {/* Where not everything fits, this gives way before the choices that Start needs. */}
          {isShort && (
            <View {...footer}>
              <TodayCard />
            </View>
          )}
        </>
      </ScrollView>
      <View style={[layout.content, layout.stack]}>
        {isCutOff && isReady && (
          <View style={styles.more}>
            <PillButton
              label={t("timer.moreBelow")}
              icon="chevron-down"
              onPress={() => scroller.current?.scrollToEnd({ animated: false })}
              testID="more-below"
            />
          </View>
        )}
        <Controls />
        {!isShort && <TodayCard />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: gaps.md, paddingTop: gaps.sm, gap: gaps.xs },
  more: { position: "absolute", top: gaps.sm - sizes.touch, alignSelf: "center" },
});
