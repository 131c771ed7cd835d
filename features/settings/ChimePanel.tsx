import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { Labelled } from "@/components/forms/Labelled";
import { LevelSlider } from "@/components/forms/LevelSlider";
import { ToggleRow } from "@/components/forms/ToggleRow";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { PillButton, PillChoice } from "@/components/ui/Pill";
import { type Tone, TONES } from "@/lib/records";
import { t } from "@/locales/i18n";
import { useApp, useData } from "@/state/AppProvider";

const TONE_OPTIONS = TONES.map((value) => ({ value, label: t(`chime.tones.${value}`) }));
const BANNER_STYLE_HINT = Platform.OS === "ios" ? ` ${t("chime.bannerStyleHint")}` : "";

export function ChimePanel(): ReactNode {
  const { commands, ringer } = useApp();
  const { chimeTone, chimeVolume, longRing } = useData((data) => data.settings);

  function chooseTone(tone: Tone): void {
    commands.changeSettings({ chimeTone: tone });
    void ringer.chime();
  }

  return (
    <Panel title={t("chime.chime")}>
      <View style={[layout.wrap, { justifyContent: "space-between" }]}>
        <PillChoice
          label={t("chime.tone")}
          options={TONE_OPTIONS}
          value={chimeTone}
          onChange={chooseTone}
          testID="tone"
        />
        <PillButton
          label={t("chime.preview")}
          icon="volume-2"
          onPress={ringer.chime}
          testID="preview-chime"
        />
      </View>
      <Labelled
        label={t("chime.volumeAt", { percent: Math.round(chimeVolume * 100) })}
        hint={t(chimeVolume === 0 ? "chime.quietHint" : "chime.volumeHint")}
      >
        <LevelSlider
          label={t("chime.volume")}
          value={chimeVolume}
          onChange={(volume) => commands.changeSettings({ chimeVolume: volume })}
          testID="chime-volume"
        />
      </Labelled>
      <ToggleRow
        label={t("chime.longRing")}
        hint={t("chime.longRingHint") + BANNER_STYLE_HINT}
        value={longRing}
        onChange={(isOn) => commands.changeSettings({ longRing: isOn })}
        testID="long-ring"
      />
    </Panel>
  );
}
