import { type ReactNode, type RefObject, use, useMemo, useRef } from "react";
import type { TextInput } from "react-native";

import { ProjectField } from "./ProjectField";

import { Labelled } from "@/components/forms/Labelled";
import { SaveAndClose, TextField } from "@/components/forms/TextField";
import type { FormState } from "@/components/forms/useForm";
import { DisciplineChoice } from "@/components/ui/Disciplines";
import { readForm } from "@/lib/forms/fields";
import { estimateForm, type TaskInput, type TypedTask } from "@/lib/forms/task";
import { ordinaryCadence, rateOf } from "@/lib/plan/rate";
import { forecastText } from "@/lib/plan/wording";
import { LIMITS } from "@/lib/records";
import { multiplierOf, planFor } from "@/lib/stats/multiplier";
import { t } from "@/locales/i18n";
import { useData, useStoreState, useToday } from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

/** What the estimate comes to in time, and in the blocks that such tasks really take. */
function useEstimateHints({ estimateBlocks, projectId }: TypedTask): {
  blocks?: string;
  time?: string;
} {
  const history = useStoreState(selectHistory);
  const today = useToday();
  const custom = useData((data) => data.cadences);
  const ordinary = useData(ordinaryCadence);
  const learnt = useMemo(
    () =>
      isLoaded(history) && {
        multiplier: multiplierOf(history, today),
        rate: rateOf(history, projectId, today, custom, ordinary),
      },
    [history, projectId, today, custom, ordinary],
  );
  const estimate = readForm(estimateForm, estimateBlocks).fields;
  if (!learnt || !estimate) return { blocks: t("common.range", LIMITS.estimateBlocks) };
  const { multiplier, rate } = learnt;
  return {
    blocks:
      typeof multiplier === "object"
        ? t("stats.planFor", { estimate, plan: planFor(estimate, multiplier) })
        : undefined,
    time: t("tasks.about", { duration: forecastText(estimate * rate.minutes) }),
  };
}

interface Props {
  form: FormState<TypedTask, TaskInput>;
  /** Given for a new task, whose title takes the focus. */
  titleRef?: RefObject<TextInput | null>;
  titleHint?: string;
  /** Instead of saving and closing. */
  onEnter?: () => void;
  /** Further fields, after the estimate. */
  children?: ReactNode;
}

/** Enter keeps the keyboard up, for the next field or the next task. */
const KEEPS_FOCUS = { submitBehavior: "submit", blurOnSubmit: false } as const;

export function TaskFormFields({ form, titleRef, titleHint, onEnter, children }: Props): ReactNode {
  const saveAndClose = use(SaveAndClose);
  const enter = onEnter ?? saveAndClose;
  const estimate = useRef<TextInput>(null);
  const hints = useEstimateHints(form.typed);
  const lacksEstimate = form.typed.estimateBlocks === "";
  return (
    <>
      <TextField
        {...form.text("title")}
        {...KEEPS_FOCUS}
        ref={titleRef}
        autoFocus={!!titleRef}
        label={t("tasks.title")}
        hint={titleHint}
        returnKeyType={titleRef ? "next" : "done"}
        onSubmitEditing={() => (lacksEstimate ? estimate.current?.focus() : enter())}
        testID="task-title"
      />
      <Labelled hint={hints.time}>
        <TextField
          {...form.text("estimateBlocks")}
          {...KEEPS_FOCUS}
          ref={estimate}
          label={t("tasks.estimate")}
          hint={hints.blocks}
          inputMode="numeric"
          onSubmitEditing={enter}
          testID="task-estimate"
        />
      </Labelled>
      {children}
      <Labelled label={t("common.discipline")} error={form.errors.discipline}>
        <DisciplineChoice
          value={form.typed.discipline}
          onChange={form.set("discipline")}
          testID="task-discipline"
        />
      </Labelled>
      <ProjectField projectId={form.typed.projectId} onChange={form.set("projectId")} />
    </>
  );
}
