// Writes straight to the DOM, since a render costs more than the frame that shows it.
import { useState } from "react";

import type { LiveProp, LiveProps } from "./useLiveProp";

/** What react-native-svg gives as a shape's ref in a browser. */
interface Shape {
  elementRef: { current: SVGElement };
}

/** Each takes the element's ref, and gives the way to write the prop. */
const WRITERS: Record<keyof LiveProps, (ref: unknown) => (value: string) => void> = {
  children(ref) {
    const text = new Text();
    (ref as HTMLElement).replaceChildren(text);
    return (value) => (text.data = value);
  },
  strokeDashoffset: (ref) => (value) =>
    (ref as Shape).elementRef.current.setAttribute("stroke-dashoffset", value),
};

function createLiveProp<Name extends keyof LiveProps>(name: Name): LiveProp<Name> {
  let write: ((value: string) => void) | undefined;
  let shown: LiveProps[Name] | undefined;
  const props: LiveProp<Name>[0] = {};
  props.ref = (element) => {
    write = element ? WRITERS[name](element) : undefined;
    if (shown !== undefined) write?.(String(shown));
  };
  return [
    props,
    (value) => {
      if (value !== shown) write?.(String(value));
      shown = value;
    },
  ];
}

export const useLiveProp = <Name extends keyof LiveProps>(name: Name): LiveProp<Name> =>
  useState(() => createLiveProp(name))[0];
