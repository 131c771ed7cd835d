import * as v from "valibot";

import { BUILT_IN_CADENCES } from "../cadences";
import { type Cadence, LIMITS } from "../records";
import { type Form, uniqueName, wholeNumber } from "./fields";

import { t } from "@/locales/i18n";

export type CadenceFields = Pick<Cadence, "name" | "focusMin" | "breakMin">;
export type TypedCadence = Record<keyof CadenceFields, string>;

export const cadenceForm = (otherCustom: readonly Cadence[]): Form<TypedCadence, CadenceFields> =>
  v.object({
    name: uniqueName(LIMITS.cadenceName, [...BUILT_IN_CADENCES, ...otherCustom], () =>
      t("invalid.nameTaken"),
    ),
    focusMin: wholeNumber(LIMITS.focusMin),
    breakMin: wholeNumber(LIMITS.breakMin),
  });
