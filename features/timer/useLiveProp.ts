import { type RefCallback, useState } from "react";

/** The props that change with the clock. */
export interface LiveProps {
  children: string;
  strokeDashoffset: number;
}

export type LiveProp<Name extends keyof LiveProps> = [
  /** To spread on the element. */
  props: Partial<Pick<LiveProps, Name>> & { ref?: RefCallback<unknown> },
  set: (value: LiveProps[Name]) => void,
];

/** One prop of an element, set from outside a render. On a phone only a render can change it. */
export function useLiveProp<Name extends keyof LiveProps>(name: Name): LiveProp<Name> {
  const [value, set] = useState<LiveProps[Name]>();
  const props: Partial<Pick<LiveProps, Name>> = {};
  props[name] = value;
  return [props, set];
}
