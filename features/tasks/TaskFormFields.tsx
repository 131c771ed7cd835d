import { type ReactNode, type RefObject, use, useRef } from "react";
import type { TextInput } from "react-native";

import { EstimateField } from "./EstimateField";
import { ProjectField } from "./ProjectField";

import { Labelled } from "@/components/forms/Labelled";
import { SaveAndClose, TextField } from "@/components/forms/TextField";
import type { FormState } from "@/components/forms/useForm";
import { DisciplineChoice } from "@/components/ui/Disciplines";
import type { TaskInput, TypedTask } from "@/lib/forms/task";
import { t } from "@/locales/i18n";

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
      <EstimateField {...KEEPS_FOCUS} form={form} ref={estimate} onSubmitEditing={enter} />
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
