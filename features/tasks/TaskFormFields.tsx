import { type ReactNode, type RefObject, use, useMemo, useRef } from "react";
import type { TextInput } from "react-native";

import { ProjectField } from "./ProjectField";

import { Labelled } from "@/components/forms/Labelled";
import { SaveAndClose, TextField } from "@/components/forms/TextField";
import type { FormState } from "@/components/forms/useForm";
import { DisciplineChoice } from "@/components/ui/Disciplines";
import { readForm } from "@/lib/forms/fields";
import { estimateForm, type TaskInput, type TypedTask } from "@/lib/forms/task";
import { LIMITS } from "@/lib/records";
import { type Multiplier, multiplierOf, type NoMultiplier, planFor } from "@/lib/stats/multiplier";
import { t } from "@/locales/i18n";
import { useStoreState, useToday } from "@/state/AppProvider";
import { isLoaded, selectHistory, type Unloaded } from "@/state/selectors";

function useMultiplier(): Multiplier | NoMultiplier | Unloaded {
  const history = useStoreState(selectHistory);
  const today = useToday();
  return useMemo(
    () => (isLoaded(history) ? multiplierOf(history, today) : history),
    [history, today],
  );
}

function useEstimateHint(typed: string): string {
  const multiplier = useMultiplier();
  const estimate = readForm(estimateForm, typed).fields;
  return typeof multiplier === "object" && estimate
    ? t("stats.planFor", { estimate, plan: planFor(estimate, multiplier) })
    : t("common.range", LIMITS.estimateBlocks);
}

interface Props {
  form: FormState<TypedTask, TaskInput>;
  /** Given for a new task, whose title takes the focus. */
  titleRef?: RefObject<TextInput | null>;
  titleHint?: string;
  /** Instead of saving and closing. */
  onEnter?: () => void;
}

/** Enter keeps the keyboard up, for the next field or the next task. */
const KEEPS_FOCUS = { submitBehavior: "submit", blurOnSubmit: false } as const;

export function TaskFormFields({ form, titleRef, titleHint, onEnter }: Props): ReactNode {
  const saveAndClose = use(SaveAndClose);
  const enter = onEnter ?? saveAndClose;
  const estimate = useRef<TextInput>(null);
  const estimateHint = useEstimateHint(form.typed.estimateBlocks);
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
      <TextField
        {...form.text("estimateBlocks")}
        {...KEEPS_FOCUS}
        ref={estimate}
        label={t("tasks.estimate")}
        hint={estimateHint}
        inputMode="numeric"
        onSubmitEditing={enter}
        testID="task-estimate"
      />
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
