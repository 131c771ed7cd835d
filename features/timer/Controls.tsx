import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/ui/ActionButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { layout } from "@/components/ui/layout";
import { needsConfirm } from "@/lib/timer/controls";
import { chosenDiscipline } from "@/lib/timer/session";
import { isActive, isInFocus, type Timer } from "@/lib/timer/state";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

type Ending = "skip" | "stop";

/** One button throughout, so that keyboard and screen-reader focus stay on it. */
function MainButton({ timer }: { timer: Timer }): ReactNode {
  const commands = useCommands();
  const needsDiscipline = useData((data) => chosenDiscipline(data) === null) && !isActive(timer);
  const activeAction = timer.phase === "paused" ? "resume" : "pause";
  const action = isActive(timer) ? activeAction : "start";
  const label = timer.phase === "breakDone" ? t("timer.startNext") : t(`timer.${action}`);
  return (
    <ActionButton
      kind="main"
      icon={action === "pause" ? "pause" : "play"}
      label={needsDiscipline ? t("timer.needsDiscipline") : label}
      disabled={needsDiscipline}
      onPress={commands[action]}
      testID={action}
    />
  );
}

export function Controls(): ReactNode {
  const commands = useCommands();
  const timer = useData((data) => data.timer);
  const [asked, setAsked] = useState<{ ending: Ending; blockId?: string } | null>(null);
  // The question lapses when its focus ends by itself.
  const ending = isInFocus(timer) && asked?.blockId === timer.block?.id ? asked?.ending : undefined;

  function end(how: Ending): void {
    setAsked(null);
    commands[how]();
  }

  function request(how: Ending): void {
    if (needsConfirm(timer, Date.now())) setAsked({ ending: how, blockId: timer.block?.id });
    else end(how);
  }

  return (
    <>
      <MainButton timer={timer} />
      {isActive(timer) && (
        <View style={layout.row}>
          <ActionButton
            fills
            icon="skip-forward"
            label={t("timer.skip")}
            onPress={() => request("skip")}
            testID="skip"
          />
          <ActionButton
            fills
            icon="square"
            label={t("timer.stop")}
            onPress={() => request("stop")}
            testID="stop"
          />
        </View>
      )}
      {ending && (
        <ConfirmSheet
          title={t(`timer.confirm.${ending}`)}
          message={t("timer.confirm.message")}
          confirmLabel={t(`timer.${ending}`)}
          cancelLabel={t("timer.confirm.cancel")}
          onConfirm={() => end(ending)}
          onCancel={() => setAsked(null)}
        />
      )}
    </>
  );
}
