import type { ReactNode } from "react";
import { View } from "react-native";

import { Labelled } from "@/components/forms/Labelled";
import { LevelSlider } from "@/components/forms/LevelSlider";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { PillButton } from "@/components/ui/Pill";
import { PillChoice } from "@/components/ui/PillChoice";
import { type Tone, TONES } from "@/lib/records";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

const TONE_OPTIONS = TONES.map((value) => ({ value, label: t(`settings.tones.${value}`) }));

export function ChimePanel(): ReactNode {
  const commands = useCommands();
  const { chimeTone, chimeVolume } = useData((data) => data.settings);

  function chooseTone(tone: Tone): void {
    commands.changeSettings({ chimeTone: tone });
    commands.previewChime();
  }

  return (
    <Panel title={t("settings.chime")}>
      <View style={[layout.wrap, { justifyContent: "space-between" }]}>
        <PillChoice
          label={t("settings.tone")}
          options={TONE_OPTIONS}
          value={chimeTone}
          onChange={chooseTone}
          testID="tone"
        />
        <PillButton
          label={t("settings.preview")}
          icon="volume-2"
          onPress={commands.previewChime}
          testID="preview-chime"
        />
      </View>
      <Labelled
        label={t("settings.volumeAt", { percent: Math.round(chimeVolume * 100) })}
        hint={t("settings.volumeHint")}
      >
        <LevelSlider
          label={t("settings.volume")}
          value={chimeVolume}
          onChange={(volume) => commands.changeSettings({ chimeVolume: volume })}
          testID="chime-volume"
        />
      </Labelled>
    </Panel>
  );
}
