import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorLine, Labelled } from "@/components/forms/Labelled";
import { TextBox, type TextBoxProps } from "@/components/forms/TextField";
import type { FormState } from "@/components/forms/useForm";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { PillChoice } from "@/components/ui/Pill";
import { BUILT_IN_CADENCES } from "@/lib/cadences";
import { readForm } from "@/lib/forms/fields";
import { estimateForm, type TaskInput, type TypedTask } from "@/lib/forms/task";
import { isEmpty } from "@/lib/months";
import { LIMITS } from "@/lib/records";
import { multiplierOf, planFor } from "@/lib/stats/multiplier";
import { durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData, useStoreState, useToday } from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

/** The blocks that such tasks really take. */
function useMultiplierHint(estimate: number | null): string | undefined {
  const history = useStoreState(selectHistory);
  const today = useToday();
  const multiplier = useMemo(
    () => isLoaded(history) && multiplierOf(history, today),
    [history, today],
  );
  if (!estimate || typeof multiplier !== "object") return undefined;
  return t("stats.planFor", { estimate, plan: planFor(estimate, multiplier) });
}

interface Props extends Omit<TextBoxProps, "label"> {
  form: FormState<TypedTask, TaskInput>;
}

/** It reads as one phrase: "4 blocks of 50 min = 3 h 20 min". */
export function EstimateField({ form, ...box }: Props): ReactNode {
  const count = readForm(estimateForm, form.typed.estimateBlocks).fields;
  const minutes = Number(form.typed.blockMin);
  const phrase = count
    ? t("tasks.comesTo", { count, minutes, duration: durationText(count * minutes) })
    : t("tasks.blocksOf", { minutes });
  const cadences = [...BUILT_IN_CADENCES, ...useData((data) => data.cadences)];
  // Its own length stays on offer, though no cadence may have it any more.
  const [first] = useState(minutes);
  const lengths = [...new Set([first, ...cadences.map(({ focusMin }) => focusMin)])]
    .sort((a, b) => a - b)
    .map((length) => ({
      value: String(length),
      label: t("duration.minutes", { minutes: length }),
    }));
  // Each later task opens on the length of the one before.
  const isFirstTask = useData((data) => isEmpty(data.tasks));

  return (
    <Labelled label={t("tasks.estimate")} hint={useMultiplierHint(count)}>
      <View style={layout.row}>
        <TextBox
          {...form.text("estimateBlocks")}
          {...box}
          label={t("tasks.estimate")}
          placeholder={`${LIMITS.estimateBlocks.min}–${LIMITS.estimateBlocks.max}`}
          inputMode="numeric"
          testID="task-estimate"
          style={styles.count}
        />
        <AppText variant="strong" fills testID="task-estimate-time">
          {phrase}
        </AppText>
      </View>
      <ErrorLine message={form.errors.estimateBlocks} />
      <View style={isFirstTask && [layout.card, layout.chosen]}>
        {isFirstTask && <AppText variant="label">{t("tasks.checkLength")}</AppText>}
        <PillChoice
          compact
          label={t("tasks.blockLength")}
          options={lengths}
          value={form.typed.blockMin}
          onChange={form.set("blockMin")}
          testID="task-length"
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  count: { width: 76, paddingHorizontal: 0, textAlign: "center" },
});
