import { countdownEndOf, ongoingNow } from "./notificationCenter";
import { phone } from "./phone";
import { draw } from "./widgets";

/** What a look at the locked phone shows: each card's words, and the end of its countdown. */
export const lockScreen = () =>
  [
    ...phone.activities.map(draw),
    ...ongoingNow().map((shown) => ({
      lines: [shown.title, shown.body],
      countsDownTo: countdownEndOf(shown),
    })),
  ].map(({ lines, countsDownTo }) => ({ text: lines.filter(Boolean).join(" · "), countsDownTo }));
