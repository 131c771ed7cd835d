/** More of the ring than one second of the shortest phase. */
const JUMP = 0.03;
const EASE_MS = 450;

export interface ArcMotion {
  /** Follows `share` exactly, except that it eases over a jump and winds up for a new block. */
  moveTo: (share: number, blockId: string | undefined, mayEase: boolean) => void;
  stop: () => void;
}

export function createArcMotion(draw: (share: number) => void): ArcMotion {
  let target: { share: number; blockId: string | undefined } | undefined;
  /** How far the arc is from its target. */
  let lag = 0;
  let frame: number | undefined;

  const redraw = (): void => draw(Math.min(Math.max((target?.share ?? 0) + lag, 0), 1));

  function stop(): void {
    if (frame !== undefined) cancelAnimationFrame(frame);
    frame = undefined;
    lag = 0;
  }

  function easeAway(distance: number): void {
    const start = performance.now();
    function step(): void {
      const left = Math.max(1 - (performance.now() - start) / EASE_MS, 0);
      lag = distance * left ** 3;
      redraw();
      frame = left > 0 ? requestAnimationFrame(step) : undefined;
    }
    stop();
    step();
  }

  function moveTo(share: number, blockId: string | undefined, mayEase: boolean): void {
    const last = target ?? { share, blockId };
    target = { share, blockId };
    if (!mayEase) stop();
    else if (blockId && blockId !== last.blockId) return easeAway(-share);
    else if (Math.abs(last.share - share) >= JUMP) return easeAway(last.share + lag - share);
    redraw();
  }

  return { moveTo, stop };
}
