import * as v from "valibot";

import { LIMITS } from "../records";
import { visibleText } from "../text";
import { wholeNumber } from "./fields";

import { t } from "@/locales/i18n";

export const goalForm = v.object({ dailyGoal: wholeNumber(LIMITS.dailyGoal) });

export const eraseForm = v.object({
  word: v.pipe(
    v.string(),
    v.check(
      (text) => visibleText(text) === t("erase.word"),
      () => t("erase.mismatch"),
    ),
  ),
});
