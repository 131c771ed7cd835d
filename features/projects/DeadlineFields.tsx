import type { ReactNode } from "react";
import { View } from "react-native";

import { DateBox } from "@/components/forms/DateBox";
import { Labelled } from "@/components/forms/Labelled";
import type { FormState } from "@/components/forms/useForm";
import { IconAction } from "@/components/ui/IconAction";
import { layout } from "@/components/ui/layout";
import type { ProjectFields, TypedProject } from "@/lib/forms/project";
import { t } from "@/locales/i18n";

/** There is no milestone without a date, so its name and time go with that. */
const FIELDS = [
  {
    mode: "date",
    name: "milestoneDate",
    cleared: { milestoneName: "", milestoneDate: "", milestoneTime: "" },
  },
  { mode: "time", name: "milestoneTime", cleared: { milestoneTime: "" } },
] as const;

export function DeadlineFields({
  form,
}: {
  form: FormState<TypedProject, ProjectFields>;
}): ReactNode {
  return FIELDS.map(({ mode, name, cleared }) => (
    <Labelled
      key={mode}
      label={t(`projects.optional.${mode}`)}
      error={form.errors[name]}
      hint={mode === "time" ? t("projects.timeHint") : undefined}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <DateBox
            mode={mode}
            label={t(`projects.${mode}`)}
            value={form.typed[name]}
            onChange={form.set(name)}
            testID={`milestone-${mode}`}
          />
        </View>
        {form.typed[name] !== "" && (
          <IconAction
            icon="x-circle"
            label={t(`projects.clear.${mode}`)}
            onPress={() => form.change(cleared)}
            testID={`clear-${mode}`}
          />
        )}
      </View>
    </Labelled>
  ));
}
