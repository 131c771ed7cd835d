import * as v from "valibot";

import { LIMITS } from "../records";
import { visibleText } from "../text";
import { type Form, orBlank, westernDigits, wholeNumber } from "./fields";

import { t } from "@/locales/i18n";

export const goalForm = wholeNumber(LIMITS.dailyGoal);

/** An empty box means no goal of its own. */
export const milestoneGoalForm = orBlank(goalForm, null);

/** An hour, also as people write one: "04:00", "4 am" or "12 AM". */
export const dayStartForm: Form<string, number> = v.pipe(
  v.string(),
  v.transform((text) =>
    westernDigits(text)
      .trim()
      .replace(/^12(?=([:.]00)?\s*a)/i, "0")
      .replace(/^(\d+)([:.]00)?\s*(a\.?m\.?|h)?$/i, "$1"),
  ),
  v.check(
    (text) => !/^\d+:\d+/.test(text),
    () => t("invalid.wholeHour"),
  ),
  wholeNumber(LIMITS.dayStartHour),
);

export const eraseForm = v.object({
  word: v.pipe(
    v.string(),
    v.check(
      (text) => visibleText(text) === t("erase.word"),
      () => t("erase.mismatch"),
    ),
  ),
});
