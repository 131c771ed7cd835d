import type { Day } from "./calendar";
import { blocksOn, type History, minutesOf, totalMinutes } from "./history";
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

/** A day's blocks as Markdown. */
export function devlog(history: History, day: Day): string {
  const logged = blocksOn(history, day);
  const lines = logged.map((block) => {
    const title = escapeMarkdown(taskTitle(history.tasks, block.taskId));
    const note = block.note && ` — ${escapeMarkdown(block.note)}`;
    return `- ${block.time} [${block.discipline}] ${title} (${minutesOf(block)}m)${note}`;
  });
  return `# Devlog ${day}\n\n${lines.join("\n")}\n\nTotal: ${totalMinutes(logged)} min\n`;
}
