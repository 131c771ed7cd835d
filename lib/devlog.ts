import type { Day } from "./calendar";
import { blocksOn, type History, minutesOf, totalMinutes } from "./history";
import { escapeMarkdown } from "./markdown";
import { taskTitle } from "./wording";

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
