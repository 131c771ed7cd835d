import type { ScrollView, View } from "react-native";

/** Enough to show the field above a message, and the hint below a field. */
const [HEADROOM, FOOTROOM] = [96, 32];

/** React Native has these, though its type declarations lack them. */
type Measurable = { getInnerViewRef: () => View; scrollTop: number; clientHeight: number };

/** Scrolls no further than it takes. */
export function reveal(target: Pick<View, "measureLayout">, scrollView: ScrollView): void {
  const { getInnerViewRef, scrollTop, clientHeight } = scrollView as ScrollView & Measurable;
  target.measureLayout(getInnerViewRef(), (_x, top, _width, height) => {
    const least = Math.min(top + height + FOOTROOM - clientHeight, top);
    const y = Math.max(Math.min(scrollTop, top - HEADROOM), least, 0);
    if (y !== scrollTop) scrollView.scrollTo({ y });
  });
}
