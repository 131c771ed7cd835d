import * as v from "valibot";

import { type Day, isDay, isTimeOfDay } from "../calendar";
import type { Milestone } from "../milestone";
import { LIMITS, type Project } from "../records";
import { visibleText } from "../text";
import { type Form, hours, line, orBlank, uniqueName } from "./fields";

import { t } from "@/locales/i18n";

/** A year outside these is a slip of the finger. */
const YEARS_BACK = 1;
const YEARS_AHEAD = 20;

const orNull = v.transform((text: string) => text || null);

const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const projectDraftId = (projectId: string): string => `project:${projectId}`;

export type ProjectFields = Milestone & Pick<Project, "name" | "active">;
export type TypedProject = Record<"name" | keyof Milestone, string> & Pick<Project, "active">;

/** `old` is the project that is being edited, which may keep the name and the date that it has. */
export function projectForm(
  projects: readonly Project[],
  today: Day,
  old?: Project,
): Form<TypedProject, ProjectFields> {
  const ownName = old && visibleText(old.name);
  const others = projects.filter(({ name }) => !old || visibleText(name) !== ownName);
  const isLikely = (day: Day): boolean =>
    yearOf(day) >= yearOf(today) - YEARS_BACK && yearOf(day) <= yearOf(today) + YEARS_AHEAD;

  return v.pipe(
    v.object({
      name: uniqueName(LIMITS.projectName, others, () => t("projects.nameTaken")),
      milestoneName: v.pipe(line(LIMITS.milestoneName), orNull),
      milestoneDate: v.pipe(
        v.string(),
        v.check(
          (text) => text === "" || isDay(text),
          () => t("invalid.date"),
        ),
        v.check(
          (day) => day === "" || isLikely(day) || day === old?.milestoneDate,
          ({ input }) => t("invalid.year", { year: input.slice(0, 4) }),
        ),
        orNull,
      ),
      milestoneTime: v.pipe(
        v.string(),
        v.check(
          (text) => text === "" || isTimeOfDay(text),
          () => t("invalid.time"),
        ),
        orNull,
      ),
      active: v.boolean(),
    }),
    v.forward(
      v.check(
        (typed) => !!typed.milestoneDate || !(typed.milestoneName ?? typed.milestoneTime),
        () => t("projects.needsDate"),
      ),
      ["milestoneDate"],
    ),
  );
}

export const weekdayForm = orBlank(hours(LIMITS.weekday), 0);

/** Its fields are the weekdays by number, from 0 for Monday. */
export const weekForm: Form<Record<string, string>, Record<string, number>> = v.record(
  v.string(),
  weekdayForm,
);
