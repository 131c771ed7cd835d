// Opens every route and every sheet, starting from a released backup.
import { wait } from "./clock";
import { pickedFile } from "./expoModules";
import { components, find } from "./fabric";
import { get, openLink, press, type } from "./gestures";
import backup from "../../__tests__/fixtures/backup-schema-3.json";

const MINUTE = 60_000;

const routes = new Set();
const sheets = new Set();

/** Presses each control in turn, after which the view with the id `expected` must be there. */
async function see(expected, ...controls) {
  await wait(1000);
  for (const id of controls) {
    await press(id);
    await wait(1000);
  }
  get(expected);
  for (const { path, props } of components()) {
    if (path.at(-1) === "Route" && props.node) routes.add(props.node.contextKey);
    if (path.at(-1) === "Sheet") path.forEach((name) => sheets.add(name));
  }
}

async function settings() {
  await see("erase-input", "tab-settings", "delete-all");
  pickedFile.text = "# Devlog";
  await see("restore-notice", "close", "restore-backup");
  pickedFile.text = JSON.stringify(backup);
  await see("restore-date", "restore-done", "restore-backup");
  await see("start", "confirm", "auto-start", "tab-timer");
}

async function cadences() {
  await see("new-cadence", "open-cadences");
  await see("focus-input", "edit-cadence-Jam");
  await see("confirm", "delete");
  await see("start", "confirm", "cadence-Sprint");
}

async function timer() {
  await see("task-row", "open-tasks");
  await see("earlier-5", "task-row", "start", "schedule");
  await see("pause", "close");
  await wait(15 * MINUTE);
  await see("finish-now", "stop");
  await see("task-row", "cancel", "dial-work");
  await see("switch-whole", "discipline-Art");
  await see("pause", "switch-whole");
  // Into the third block, so that disowning the second asks about it.
  await wait(47 * MINUTE);
  await see("note-input");
  await type("note-input", "Lit the crypt");
  await see("discard-block", "note-save", "note-not-working");
  await see("start", "discard-block");
}

async function dayLog() {
  await see("streak", "tab-stats");
  await see("log-row", "heat-2027-01-06");
  await see("log-note-input", "log-note");
  await see("block-minutes", "cancel", "edit-block");
  await see("cadence-Sprint", "block-cadence");
  await see("task-row", "close", "block-task");
  await see("confirm", "close", "delete-block");
  await see("streak", "confirm", "close");
}

async function tasks() {
  await see("task-title", "tab-tasks", "task-row");
  await see("save-and-add", "close", "add-task", "save");
  await see("project-row", "close", "open-projects");
  await see("project-name", "add-project");
  await type("project-name", "Jam entry");
  await see("project-row", "save");
}

async function milestone() {
  await see("plan-verdict", "back", "tab-timer", "milestone-banner");
  await see("week-6", "edit-week");
  await see("project-name", "save", "edit-project");
  await see("project-name", "milestone-date");
  if (find("date-picker")) await see("project-name", "confirm");
  // With no active project, the banner asks for one.
  await see("confirm", "project-active", "save", "ship");
  await see("recap", "confirm");
  await see("project-row", "close", "milestone-banner");
  await see("start", "close");
}

export async function tour() {
  for (const part of [settings, cadences, timer, dayLog, tasks, milestone]) await part();
  await openLink("nowhere");
  await see("go-back");
  return { routes: [...routes], sheets: [...sheets] };
}
