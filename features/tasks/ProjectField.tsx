import { type ReactNode, useState } from "react";

import { Labelled } from "@/components/forms/Labelled";
import { PillChoice } from "@/components/ui/Pill";
import { ProjectPicker } from "@/features/projects/ProjectList";
import { byId } from "@/lib/lists";
import { activeFirst } from "@/lib/taskGroups";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

const MOST_PILLS = 4;
/** The pill that opens the whole list. No project has this id, as ids are instants. */
const MORE = "more";

interface Props {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

export function ProjectField({ projectId, onChange }: Props): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const projects = activeFirst(useData((data) => data.projects));
  const first = projects.slice(0, MOST_PILLS);
  const chosen = byId(projects, projectId);
  const shown = !chosen || first.includes(chosen) ? first : [...first.slice(0, -1), chosen];
  const options = [
    ...shown.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t("projects.none") },
    ...(projects.length > MOST_PILLS ? [{ value: MORE, label: t("projects.more") }] : []),
  ];
  return (
    <Labelled label={t("tasks.project")}>
      <PillChoice
        label={t("tasks.project")}
        options={options}
        value={chosen?.id ?? null}
        onChange={(id) => (id === MORE ? setPicking(true) : onChange(id))}
        testID="task-project"
      />
      {isPicking && (
        <ProjectPicker
          title={t("tasks.project")}
          onPick={({ id }) => {
            onChange(id);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
