import { history } from "../support/factories";
import { seed } from "../support/process";
import { get, openApp, press, pressAll, screen, settle, textOf } from "../support/screens";
import { TODAY } from "../support/time";

test("Stats moves by week, and future cells are inert", async () => {
  seed(history(300, TODAY));
  await openApp("/stats");
  expect(textOf("week")).toBe("4 – 10 Jan");
  expect(get("next-week")).toBeDisabled();
  await pressAll("previous-week", "heat-2027-01-07");
  expect(textOf("week")).toBe("28 Dec – 3 Jan");
  await press("previous-week");
  expect(textOf("week")).toBe("21 – 27 Dec 2026");
  expect(get("heat-2027-01-04")).toHaveAccessibleName(/^Monday 4 January · \d+ blocks/);
});

test("a double tap on a heatmap cell opens one Day log", async () => {
  seed(history(30, TODAY));
  await openApp("/stats");
  const [cell] = screen.UNSAFE_getAllByProps({ testID: "heat-2027-01-04" });
  await press(cell, { timestamp: 1e9, pageX: 100, pageY: 500 });
  await settle(() =>
    cell.props.onPress({ nativeEvent: { timestamp: 1e9 + 150, pageX: 100, pageY: 500 } }),
  );
  await press("close");
  expect(screen).toHavePathname("/stats");
});
