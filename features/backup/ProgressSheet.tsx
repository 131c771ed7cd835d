import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";
import { corners, gaps, palette } from "@/constants/theme";
import { t } from "@/locales/i18n";

interface Props {
  /** From 0 to 1. */
  share: number;
  onStop: () => void;
}

export function ProgressSheet({ share, onStop }: Props): ReactNode {
  const percent = Math.floor(share * 100);
  return (
    <Sheet
      title={t("restore.restoring")}
      onClose={onStop}
      footer={<ActionButton label={t("restore.stop")} onPress={onStop} testID="restore-stop" />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t("restore.restoring")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText color="soft" testID="restore-progress">
        {t("restore.progress", { percent })}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: corners.pill, backgroundColor: palette.border, overflow: "hidden" },
  bar: { height: gaps.sm, backgroundColor: palette.accent },
});
