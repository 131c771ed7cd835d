import * as v from "valibot";

import { isDay } from "../calendar";
import { LIMITS, type Project } from "../records";
import { line } from "./fields";

import { t } from "@/locales/i18n";

const orNull = v.transform((text: string) => text || null);

export type ProjectFields = Pick<Project, "name" | "milestoneName" | "milestoneDate" | "active">;

export const projectForm = v.object({
  name: line(LIMITS.projectName),
  milestoneName: v.pipe(line(LIMITS.milestoneName), orNull),
  milestoneDate: v.pipe(
    v.string(),
    v.check(
      (text) => text === "" || isDay(text),
      () => t("invalid.date"),
    ),
    orNull,
  ),
  active: v.boolean(),
});
