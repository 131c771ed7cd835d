import { type Day, mondayOf, shiftDay, workdayAt } from "./calendar";
import { append, blocksOn, type History, minutesOf, totalMinutes } from "./history";
import { findById } from "./months";
import type { Block } from "./records";
import { blocksOfWeek, disciplineSplit } from "./stats/splits";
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

/** A day's blocks as Markdown. */
export function devlog(history: History, day: Day): string {
  const logged = blocksOn(history, day);
  const lines = logged.map((block) => {
    const title = escapeMarkdown(taskTitle(history.tasks, block.taskId));
    const note = block.note && ` — ${escapeMarkdown(block.note)}`;
    return `- ${block.time} [${block.discipline}] ${title} (${minutesOf(block)}m)${note}`;
  });
  return page(day, lines, logged);
}

/** A week as Markdown: by task, or else by discipline, most minutes first. */
export function weekDevlog(history: History, monday: Day): string {
  const { tasks, settings } = history;
  const logged = blocksOfWeek(history, monday);
  const groups = new Map<string, Block[]>();
  for (const block of logged) append(groups, block.taskId ?? block.discipline, block);

  function linesOf(blocks: Block[]): string[] {
    const [{ taskId, discipline }] = blocks as [Block];
    const completedAt = findById(tasks, taskId)?.completedAt;
    const isDone = completedAt && mondayOf(workdayAt(Date.parse(completedAt), settings)) === monday;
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
  return page(`${monday} to ${shiftDay(monday, 6)}`, lines, logged);
}
