// What holds for the records after any step of a run, whatever a naive timer would have done.
const MINUTE = 60_000;

/** The instants at which each stretch of a record's focus began and ended. */
function stretchesOf({ startedAt, endedAt, pauses = [] }) {
  const edges = [Date.parse(startedAt)];
  let paused = 0;
  for (const [before, secs] of pauses)
    edges.push(edges[0] + 1000 * (before + paused), edges[0] + 1000 * (before + (paused += secs)));
  edges.push(Date.parse(endedAt));
  return edges.flatMap((from, n) => (n % 2 === 0 ? [[from, edges[n + 1]]] : []));
}

const sharedTime = (a, b) =>
  stretchesOf(a)
    .flatMap(([from, to]) =>
      stretchesOf(b).map(([start, end]) => Math.min(to, end) - Math.max(from, start)),
    )
    .reduce((sum, shared) => sum + Math.max(shared, 0), 0);

export function recordChecker() {
  // A clock that is set back shows an hour twice, so only records of one setting can be compared.
  const settingOf = new Map();
  let setting = 0;
  let isDisowned = false;

  return (name, before, app) => {
    const [blocks, timer] = [app.blocks(), app.timer()];
    const earlier = Object.values(before.blocks).flat();
    if (name === "clockBack") setting += 1;

    for (const block of blocks) {
      if (!settingOf.has(block.id)) settingOf.set(block.id, setting);
      const others = blocks.filter(
        ({ id }) => id !== block.id && settingOf.get(id) === settingOf.get(block.id),
      );
      expect(others.filter((other) => sharedTime(block, other) >= MINUTE)).toEqual([]);
      // Seconds are rounded down, and a part hands its fraction on.
      expect(sharedTime(block, block)).toBeGreaterThan(1000 * (block.focusSecs - 2));
    }

    // The Stop question names the running block's day, and so does the switch that leaves a part.
    if (["stop", "skip", "finishNow", "switchNow"].includes(name) && before.timer.block) {
      const recorded = blocks.find(({ id }) => id === before.timer.block.id);
      if (recorded) expect(recorded.day).toBe(before.timer.block.day);
      const rest =
        recorded?.continuedAt &&
        [timer.block, ...blocks].find((each) => each?.startedAt === recorded.continuedAt);
      if (rest) expect(rest.day).toBe(recorded.day);
    }

    if (name === "start") isDisowned = false;
    const isNewBlock =
      timer.block?.partsSecs === 0 &&
      ![before.timer.block?.id, before.timer.lastBlock?.id].includes(timer.block.id);
    if (isDisowned) expect([name, isNewBlock]).toEqual([name, false]);
    isDisowned ||=
      name === "disown" && earlier.some(({ id }) => !blocks.some((block) => block.id === id));
  };
}
