// A scroll view whose content can ask to be seen.
import {
  createContext,
  type ReactElement,
  type Ref,
  type RefObject,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  type TextInput,
  type View,
} from "react-native";

import { gaps } from "@/constants/theme";
import { reveal } from "@/platform/input/reveal";
import type { Unsubscribe } from "@/platform/types";

interface Revealer {
  request: (target: View | TextInput) => void;
  /** Keeps a field above the keyboard. */
  follow: (field: TextInput) => Unsubscribe;
}

export const NearestScrollArea = createContext<Revealer | null>(null);

export function ScrollArea({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const isRevealing = useRef(false);
  const onResize = useRef<() => void>(undefined);
  useImperativeHandle(ref, () => scrollView.current as ScrollView, []);

  const [revealer] = useState((): Revealer => {
    // Of several that ask at once, the first is shown.
    function request(target: View | TextInput): void {
      if (isRevealing.current) return;
      isRevealing.current = true;
      queueMicrotask(() => {
        isRevealing.current = false;
        if (scrollView.current) reveal(target, scrollView.current);
      });
    }

    // The area shrinks before the keyboard is up on iOS, and after it on Android.
    function follow(field: TextInput): Unsubscribe {
      const show = (): void => void (Keyboard.isVisible() && request(field));
      const subscription = Keyboard.addListener("keyboardDidShow", show);
      onResize.current = show;
      show();
      return () => {
        subscription.remove();
        if (onResize.current === show) onResize.current = undefined;
      };
    }

    return { request, follow };
  });

  return (
    <NearestScrollArea value={revealer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...props}
        ref={scrollView}
        onLayout={(event) => {
          props.onLayout?.(event);
          onResize.current?.();
        }}
      />
    </NearestScrollArea>
  );
}

/** For a list of rows, which can ask too. */
export const listProps = {
  renderScrollComponent: (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
    <ScrollArea {...props} />
  ),
  windowSize: 5,
  contentContainerStyle: { flexGrow: 1, paddingHorizontal: gaps.md, paddingBottom: gaps.sm },
};

/** Scrolls the view that gets this ref into sight, whenever `cause` is something new. */
export function useReveal(cause: unknown): RefObject<View | null> {
  const target = useRef<View>(null);
  const request = use(NearestScrollArea)?.request;
  useEffect(() => {
    if (cause && target.current) request?.(target.current);
  }, [cause, request]);
  return target;
}

const FIRST_ROWS = 12;

/** The rows that a section list must render at first for one of them to scroll into view. */
export function rowsToReach<Item>(
  sections: readonly { data: readonly Item[] }[],
  isWanted: (item: Item) => boolean,
): number {
  let rows = 0;
  for (const { data } of sections) {
    const index = data.findIndex(isWanted);
    // The list counts each section's header and footer as rows too.
    if (index >= 0) return Math.max(FIRST_ROWS, rows + index + 2);
    rows += data.length + 2;
  }
  return FIRST_ROWS;
}
