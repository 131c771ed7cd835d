import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { type Ending, EndingQuestion } from "../sheets/EndingQuestion";

import { ActionButton } from "@/components/ui/ActionButton";
import { layout } from "@/components/ui/layout";
import { canExtend, EXTENSION_MIN } from "@/lib/timer/adjustments";
import { needsConfirm } from "@/lib/timer/controls";
import { canDiscard } from "@/lib/timer/disown";
import { chosenDiscipline } from "@/lib/timer/session";
import { type ActiveTimer, isActive, isInFocus, type Timer } from "@/lib/timer/state";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

/** One button throughout, so that the thumb, the keyboard and a screen reader stay on it. */
function MainButton({ timer }: { timer: Timer }): ReactNode {
  const commands = useCommands();
  const needsDiscipline = useData((data) => chosenDiscipline(data) === null) && !isActive(timer);
  const activeAction = timer.phase === "paused" ? "resume" : "pause";
  const action = isActive(timer) ? activeAction : "start";
  const label = timer.phase === "breakDone" ? t("timer.startNext") : t(`timer.${action}`);
  return (
    <ActionButton
      kind={action === "pause" ? "plain" : "main"}
      icon={action === "pause" ? "pause" : "play"}
      label={needsDiscipline ? t("timer.needsDiscipline") : label}
      disabled={needsDiscipline}
      onPress={commands[action]}
      testID={action}
    />
  );
}

function SideButtons({ timer }: { timer: ActiveTimer }): ReactNode {
  const commands = useCommands();
  const [asked, setAsked] = useState<{ ending: Ending; blockId: string } | null>(null);
  // The question lapses when its focus ends by itself.
  if (asked && !(isInFocus(timer) && asked.blockId === timer.block.id)) setAsked(null);

  function request(ending: Ending): void {
    const mayDiscard = ending === "stop" && canDiscard(timer);
    if (mayDiscard || needsConfirm(timer, Date.now()))
      setAsked({ ending, blockId: timer.block.id });
    else commands[ending]();
  }

  return (
    <View style={layout.row}>
      {isInFocus(timer) && (
        <ActionButton
          fills
          compact
          repeats
          icon="plus"
          label={t("duration.minutes", { minutes: EXTENSION_MIN })}
          aria-label={t("timer.extend", { minutes: EXTENSION_MIN })}
          disabled={!canExtend(timer)}
          onPress={commands.extend}
          testID="extend"
        />
      )}
      <ActionButton
        fills
        compact
        icon="skip-forward"
        label={t("timer.skip")}
        onPress={() => request("skip")}
        testID="skip"
      />
      <ActionButton
        fills
        compact
        icon="square"
        label={t("timer.stop")}
        onPress={() => request("stop")}
        testID="stop"
      />
      {asked && (
        <EndingQuestion timer={timer} ending={asked.ending} onClose={() => setAsked(null)} />
      )}
    </View>
  );
}

export function Controls(): ReactNode {
  const timer = useData((data) => data.timer);
  return (
    <>
      {isActive(timer) && <SideButtons timer={timer} />}
      <MainButton timer={timer} />
    </>
  );
}
