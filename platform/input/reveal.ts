import type { ScrollView, View } from "react-native";

/** Enough to show the field above its message. */
const HEADROOM = 96;

export function reveal(target: View, scrollView: ScrollView): void {
  // React Native has this method, though its type declarations lack it.
  const content = (scrollView as ScrollView & { getInnerViewRef: () => View }).getInnerViewRef();
  target.measureLayout(content, (_x, y) => scrollView.scrollTo({ y: Math.max(y - HEADROOM, 0) }));
}
