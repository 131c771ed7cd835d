import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { layout } from "./layout";
import { PillChoice, type PillChoiceProps } from "./Pill";

import { disciplineColors } from "@/constants/theme";
import { type Discipline, DISCIPLINES } from "@/lib/records";
import { joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";

const OPTIONS = DISCIPLINES.map((value) => ({ value, label: value, hue: disciplineColors[value] }));

export function DisciplineChoice(
  props: Omit<PillChoiceProps<Discipline>, "label" | "options">,
): ReactNode {
  return <PillChoice {...props} label={t("common.discipline")} options={OPTIONS} />;
}

export function DisciplineDot({ discipline }: { discipline: Discipline }): ReactNode {
  return <View style={[layout.dot, { backgroundColor: disciplineColors[discipline] }]} />;
}

interface LineProps {
  discipline: Discipline;
  /** What follows the discipline's name. */
  details?: (string | false | null | undefined)[];
}

/** A row's second line, such as "Code · Sprint · 25 min" behind a dot. */
export function DisciplineLine({ discipline, details = [] }: LineProps): ReactNode {
  return (
    <View style={layout.row}>
      <DisciplineDot discipline={discipline} />
      <AppText variant="small" color="quiet" fills>
        {joinWithDot(discipline, ...details)}
      </AppText>
    </View>
  );
}
