// A file's blocks: none empties a note, and none makes a minute count twice.
import { dayNumber } from "../calendar";
import { firstOverlap } from "../focusTime";
import { append, DAYS_AROUND } from "../history";
import { byId } from "../lists";
import { type ByMonth, findById, inOrder, monthOf } from "../months";
import type { Block } from "../records";
import type { MonthlyRules } from "./monthly";

const hasSameSpan = (a: Block, b?: Block): boolean =>
  a.startedAt === b?.startedAt && a.endedAt === b.endedAt && a.focusSecs === b.focusSecs;

/** Those of `wanted` that share a minute with a block that stays here. */
function overlapping(wanted: Block[], here: Block[], file: ByMonth<Block>): Block[] {
  const staying = new Map<number, Block[]>();
  for (const own of here) if (!byId(wanted, own.id)) append(staying, dayNumber(own.day), own);
  const refused = wanted.filter((block) => {
    const day = dayNumber(block.day);
    const others = DAYS_AROUND.flatMap((by) => staying.get(day + by) ?? [])
      .filter((own) => own.startedAt < block.endedAt && own.endedAt > block.startedAt)
      // Overlaps within the file stay, also where a kill has let only one month's block in.
      .filter(
        (own) =>
          monthOf(own.day) === monthOf(block.day) || !hasSameSpan(own, findById(file, own.id)),
      );
    return firstOverlap(block, others);
  });
  // A version that is refused leaves the one here in place, where it may be in the way of another.
  if (!refused.some(({ id }) => byId(here, id))) return refused;
  const rest = wanted.filter(({ id }) => !byId(refused, id));
  return [...refused, ...overlapping(rest, here, file)];
}

/** `here` includes the running block. */
export const blockRules = (here: Block[], file: ByMonth<Block>): MonthlyRules<Block> => ({
  merge: ({ own, theirs }) => ({ ...theirs, note: theirs.note || own.note }),
  refuse(fresh, taken) {
    const moved = taken.flatMap(({ own, theirs }) => (hasSameSpan(own, theirs) ? [] : theirs));
    return overlapping([...inOrder(fresh).flat(), ...moved], here, file);
  },
});
