// A browser: the tab's title, which a timeout changes at the end of each phase.
import { nextTask } from "../nextTask";
import type { LockScreen } from "../types";

let plainTitle: string | undefined;
let timeouts: ReturnType<typeof setTimeout>[] = [];

function setTitle(title: string | undefined): void {
  plainTitle ??= document.title;
  document.title = title ?? plainTitle;
}

export const lockScreen: LockScreen = {
  async show(cards) {
    timeouts.forEach(clearTimeout);
    setTitle(cards[0]?.title);
    if (!cards[0]?.countdown) return;
    // In a hidden tab Chrome holds back by up to a minute any timer that was set from a timer.
    await nextTask();
    timeouts = cards.flatMap(({ countdown }, index) =>
      countdown ? setTimeout(setTitle, countdown.to - Date.now(), cards[index + 1]?.title) : [],
    );
  },
};
