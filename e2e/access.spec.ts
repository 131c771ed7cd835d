import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./app";
import { TOURS } from "./tour";

async function expectNoViolations(app, name) {
  await app.finishAnimations();
  const { violations } = await new AxeBuilder({ page: app.page }).setLegacyMode().analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      name,
    )
    .toEqual([]);
}

for (const { name: which, data, walk } of TOURS) {
  test(`axe finds no violation on any screen of ${which}`, async ({ app }) => {
    test.slow();
    await app.context.clock.resume();
    await app.seed(data());
    await app.open();
    await walk(app, (name) => expectNoViolations(app, name));
  });
}

test.describe(() => {
  test.use({ permissions: [] });

  test("nor on the empty screens and the problem screens", async ({ app }) => {
    await app.context.clock.resume();
    for (const path of [
      "/",
      "/tasks",
      "/stats",
      "/projects",
      "/day/2027-01-06",
      "/task/new",
      "/nowhere",
    ]) {
      await app.open(path);
      await expectNoViolations(app, path);
    }
    await app.page.evaluate(() =>
      localStorage.setItem("focus-timer:projects", '{"schemaVersion":99}'),
    );
    const replaced = app.page;
    await app.open();
    await expectNoViolations(app, "blocked");
    await app.press("continue", "discipline-Code", "start");
    await expectNoViolations(app, "notices");
    app.page = replaced;
    await expectNoViolations(app, "in another tab");
  });
});

/** Does what a phone's text size does. The dial and the tab bar cap their own text. */
function scaleText(scale) {
  const texts = [...document.querySelectorAll("[dir=auto], input")].filter(
    (text) =>
      !text.dataset.scaled &&
      !text.closest("[data-testid=dial], [role=tablist], [aria-hidden][dir]"),
  );
  for (const text of texts) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
    const by = fontFamily.includes("Syne") ? Math.min(scale, 1.4) : scale;
    Object.assign(text.style, {
      fontSize: `calc(${fontSize} * ${by})`,
      lineHeight: `calc(${lineHeight} * ${by})`,
    });
    text.dataset.scaled = "yes";
  }
}

function layoutFaults() {
  const top = document.querySelector("[aria-modal]") ?? document.body;
  const shown = (selector) =>
    [...top.querySelectorAll(selector)].filter((each) => each.checkVisibility());
  const isSmall = (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44;
  const sticksOut = (text) => {
    const { left, right } = text.getBoundingClientRect();
    const isCut =
      text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== "ellipsis";
    return left < 0 || right > innerWidth || isCut;
  };
  return [
    ...shown("button, input, [role=radio], [role=switch], [role=tab]").filter(isSmall),
    ...shown("[dir=auto]:not(input)").filter(sticksOut),
  ].map((each) => each.textContent || each.outerHTML);
}

for (const [width, height, scale] of [
  [320, 568, 1],
  [320, 640, 2],
]) {
  for (const { name: which, data, walk } of TOURS)
    test(`the layouts of ${which} hold at ${width} × ${height} with ${scale * 100}% text`, async ({
      app,
    }, { outputDir }) => {
      await app.seed(data());
      await app.open();
      await app.page.setViewportSize({ width, height });
      let step = 10;
      await walk(app, async (name) => {
        await app.page.evaluate(scaleText, scale);
        await app.context.clock.runFor(600);
        await app.page.screenshot({
          path: `${outputDir}/${step++} ${name}.png`,
          animations: "disabled",
        });
        expect.soft(await app.page.evaluate(layoutFaults), name).toEqual([]);
      });
    });
}
