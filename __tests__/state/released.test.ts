// Each fixture is the storage of a real run of its release. Never edit one: add the next.
import schema1 from "../fixtures/schema-1.json";
import { phone } from "../support/phone";
import { launch, pendingAlerts } from "../support/process";

import { devlog } from "@/lib/devlog";
import { valueAt } from "@/state/storage/keys";

test("what schema version 1 stored opens whole, and its block runs on", async () => {
  Object.entries(schema1).forEach(([name, text]) => phone.disk.set(name, text));
  jest.setSystemTime(Date.parse("2027-02-05T09:00:00Z"));
  const app = await launch();
  expect(app.state()).toMatchObject({ status: "ready", repaired: [], toasts: [] });
  expect(app.state().faults).toEqual({});

  for (const [name, text] of Object.entries(schema1)) {
    // Opening the app is a touch, which is all that may differ.
    const stored = JSON.parse(text, (field, value) =>
      field === "touchedAt" ? undefined : value,
    ).data;
    expect(valueAt(app.data(), name.replace("focus-timer:", ""))).toMatchObject(stored);
  }
  expect(app.blocks()).toHaveLength(15);
  expect(devlog(app.data(), "2027-01-25")).toContain(
    "- 09:00 [Build] Fix the Steam Deck build (90m) — Shader cache was stale 🎮",
  );
  expect(pendingAlerts()[0]).toMatchObject({
    at: Date.parse("2027-02-05T09:30:07Z"),
    sound: "bell_low.wav",
  });
});
