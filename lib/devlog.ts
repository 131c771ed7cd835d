import type { Day } from "./calendar";
import type { Data } from "./data";
import { blocksOn, minutesOf, totalMinutes } from "./history";
import { escapeMarkdown } from "./markdown";
import { taskTitle } from "./wording";

/** A day's blocks as Markdown. */
export function devlog({ blocks, tasks }: Pick<Data, "blocks" | "tasks">, day: Day): string {
  const logged = blocksOn(blocks, day);
  const lines = logged.map((block) => {
    const title = escapeMarkdown(taskTitle(tasks, block.taskId));
    const note = block.note && ` — ${escapeMarkdown(block.note)}`;
    return `- ${block.time} [${block.discipline}] ${title} (${minutesOf(block)}m)${note}`;
  });
  return `# Devlog ${day}\n\n${lines.join("\n")}\n\nTotal: ${totalMinutes(logged)} min\n`;
}
