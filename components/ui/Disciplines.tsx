import type { ReactNode } from "react";

import { Pill } from "./Pill";
import { PillChoice, type PillChoiceProps } from "./PillChoice";

import { disciplineColors } from "@/constants/theme";
import { type Discipline, DISCIPLINES } from "@/lib/records";
import { t } from "@/locales/i18n";

const OPTIONS = DISCIPLINES.map((value) => ({ value, label: value, hue: disciplineColors[value] }));

export function DisciplineChoice(
  props: Omit<PillChoiceProps<Discipline>, "label" | "options">,
): ReactNode {
  return <PillChoice {...props} label={t("common.discipline")} options={OPTIONS} />;
}

export function DisciplinePill({
  discipline,
  selected,
}: {
  discipline: Discipline;
  selected?: boolean;
}): ReactNode {
  return <Pill label={discipline} hue={disciplineColors[discipline]} selected={selected} />;
}
