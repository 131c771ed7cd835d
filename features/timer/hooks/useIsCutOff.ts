import { useRef, useState } from "react";
import type { ScrollViewProps, ViewProps } from "react-native";

import { gaps } from "@/constants/theme";

/** Whether a scroll view hides some of its content below, apart from a footer that may give way. */
export function useIsCutOff(): [boolean, scrollView: ScrollViewProps, footer: ViewProps] {
  const [isCutOff, setCutOff] = useState(false);
  const heights = useRef({ content: 0, footer: 0, view: Infinity, scrolled: 0 });

  function note(measured: Partial<typeof heights.current>): void {
    const { content, footer, view, scrolled } = Object.assign(heights.current, measured);
    // The last row's margin is nothing to scroll to.
    setCutOff(content - footer - view - scrolled > gaps.smd);
  }

  return [
    isCutOff,
    {
      onLayout: ({ nativeEvent }) => note({ view: nativeEvent.layout.height }),
      onContentSizeChange: (_width, content) => note({ content }),
      onScroll: ({ nativeEvent }) => note({ scrolled: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 100,
    },
    { onLayout: ({ nativeEvent }) => note({ footer: nativeEvent.layout.height }) },
  ];
}
