// Stands in for expo-widgets and for the app extension that draws its Live Activities.
import { nativeCall, phone } from "./phone";

const MOST_BYTES = 4096;

const effect = (run) => nativeCall("liveActivities", run, { isEffect: true });

function contentOf(props, staleDate) {
  const json = JSON.stringify(props);
  if (Buffer.byteLength(json) > MOST_BYTES) throw new Error("The content is too large");
  return { props: JSON.parse(json), staleAt: staleDate?.getTime() ?? Infinity };
}

const instanceOf = (activity) => ({
  update: effect((props, staleDate) => void Object.assign(activity, contentOf(props, staleDate))),
  end: effect((policy) => {
    // By default an activity that has ended stays on the lock screen for hours.
    if (policy !== "immediate") activity.hasEnded = true;
    else phone.activities = phone.activities.filter((other) => other !== activity);
  }),
});

export const createLiveActivity = (_name, layout) => ({
  start(props, _url, staleDate) {
    phone.calls += 1;
    if (phone.effectsUntilKill-- <= 0) phone.isDead = true;
    if (phone.isDead) return;
    if (phone.broken.has("liveActivities")) throw new Error("Live Activities are not supported");
    if (phone.appState === "background") throw new Error("The app is not in the foreground");
    phone.activities.push({ layout, ...contentOf(props, staleDate) });
  },
  getInstances: () => phone.activities.filter(({ hasEnded }) => !hasEnded).map(instanceOf),
});

const VIEWS = ["HStack", "Image", "Spacer", "Text", "VStack"];
const MODIFIERS = [
  "activityBackgroundTint",
  "font",
  "foregroundStyle",
  "frame",
  "lineLimit",
  "monospacedDigit",
  "multilineTextAlignment",
  "padding",
];
const element = (type, props) => ({ type, ...props });

/** The extension gets the layout as a string, and runs it with only its own globals. */
const GLOBALS = {
  ...Object.fromEntries(VIEWS.map((name) => [name, name])),
  ...Object.fromEntries(MODIFIERS.map((name) => [name, () => name])),
  _jsx: element,
  _jsxs: element,
  _jsxDEV: element,
  _jsxFileName: "widget",
};

const textsIn = (node) =>
  node?.type === "Text" ? [node] : [node?.children ?? []].flat().flatMap(textsIn);

export function draw({ layout, props, staleAt }) {
  const render = new Function(...Object.keys(GLOBALS), `return ${layout}`)(
    ...Object.values(GLOBALS),
  );
  const texts = textsIn(render(props, { isStale: Date.now() >= staleAt }).banner);
  return {
    lines: texts.flatMap(({ children }) => children ?? []),
    countsDownTo: texts.find((text) => text.countsDown)?.timerInterval.upper.getTime() ?? null,
  };
}
