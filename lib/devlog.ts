import { type Day, shiftDay } from "./calendar";
import { append, blocksOn, type History, minutesOf, totalMinutes } from "./history";
import { byId } from "./lists";
import type { Block, Task } from "./records";
import { blocksOfWeek, disciplineSplit } from "./stats/splits";
import { doneBetween } from "./taskGroups";
import { oneLine } from "./text";
import { taskTitle } from "./wording";

/** Characters that are markup only where they stand, so that ordinary text gains no backslash. */
const MARKUP = new RegExp(
  [
    String.raw`\\(?=[!-/:-@[-\x60{-~])`, // a backslash that would escape what follows
    "`",
    String.raw`<(?=\S)`, // a tag or an autolink
    String.raw`&(?=#?\w+;)`, // an entity
    String.raw`(?<=[^ ])\*|\*(?=[^ ])`, // emphasis, unless it stands alone
    String.raw`(?<![\p{L}\p{N}]_*)_|_(?!_*[\p{L}\p{N}])`, // the same, unless inside a word
    String.raw`(?<=\S)~`, // the end of GitHub's strikethrough
  ].join("|"),
  "gu",
);

/** Escapes one line of text so that, in the middle of a Markdown line, it renders as typed. */
export function escapeMarkdown(text: string): string {
  const escaped = oneLine(text).replace(MARKUP, "\\$&");
  return text.includes("](") ? escaped.replace(/[[\]]/g, "\\$&") : escaped;
}

/** At the start of a list item, more is markup: a heading, a quote, a rule, a list or a link's definition. */
const escapeItem = (text: string): string =>
  escapeMarkdown(text)
    .replace(/^(?:#(?=#*(?: |$))|[-+*](?=[- *]|$)|[>[]|~(?=\\?~))/, "\\$&")
    .replace(/^(\d+)([.)])(?= |$)/, "$1\\$2");

const page = (title: string, lines: string[], blocks: Block[]): string =>
  `# Devlog ${title}\n\n${lines.join("\n")}\n\nTotal: ${totalMinutes(blocks)} min\n`;

/** A block of 0 minutes with no note was a slip of the finger. */
export const isWorthLogging = (block: Block): boolean => minutesOf(block) > 0 || block.note !== "";

/** A day's blocks as Markdown. */
export function devlog(history: History, day: Day): string {
  const logged = blocksOn(history, day).filter(isWorthLogging);
  const lines = logged.map((block) => {
    const title = escapeMarkdown(taskTitle(history.tasks, block.taskId));
    const note = block.note && ` — ${escapeMarkdown(block.note)}`;
    return `- ${block.time} [${block.discipline}] ${title} (${minutesOf(block)}m)${note}`;
  });
  return page(day, lines, logged);
}

/** What a week's devlog tells of. A task may be done in a week in which it had no block. */
export const workOfWeek = (history: History, monday: Day): { logged: Block[]; done: Task[] } => ({
  logged: blocksOfWeek(history, monday).filter(isWorthLogging),
  done: doneBetween(history, monday, shiftDay(monday, 6)),
});

/** A week as Markdown: by task, or else by discipline, most minutes first. */
export function weekDevlog(history: History, monday: Day): string {
  const { tasks } = history;
  const { logged, done } = workOfWeek(history, monday);
  const groups = new Map<string, Block[]>();
  for (const block of logged) append(groups, block.taskId ?? block.discipline, block);

  function linesOf(blocks: Block[]): string[] {
    const [{ taskId, discipline }] = blocks as [Block];
    const isDone = byId(done, taskId);
    const tag = disciplineSplit(blocks)[0]?.discipline ?? discipline;
    const title = escapeMarkdown(taskTitle(tasks, taskId));
    const notes = new Set(blocks.map(({ note }) => note).filter(Boolean));
    return [
      `- [${tag}] ${title} (${totalMinutes(blocks)}m)${isDone ? ", done" : ""}`,
      ...[...notes].map((note) => `  - ${escapeItem(note)}`),
    ];
  }

  const lines = [...groups.values()]
    .sort((a, b) => totalMinutes(b) - totalMinutes(a))
    .flatMap(linesOf);
  const untimed = done
    .filter(({ id }) => !groups.has(id))
    .map(({ discipline, title }) => `- [${discipline}] ${escapeMarkdown(title)}, done`);
  return page(`${monday} to ${shiftDay(monday, 6)}`, [...lines, ...untimed], logged);
}
