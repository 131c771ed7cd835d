import { reveal } from "@/platform/input/reveal";

/** A view can be measured only against a view above it, and the content is what scrolls. */
function scrollsFor(y, height, viewport) {
  const content = {};
  const scrollView = { ...viewport, getInnerViewRef: () => content, scrollTo: jest.fn() };
  const measureLayout = (ancestor, onSuccess) =>
    ancestor === content && onSuccess(16, y, 300, height);
  reveal({ measureLayout }, scrollView);
  return scrollView.scrollTo.mock.calls.map(([to]) => to.y);
}

test.each([
  ["below the view comes up, with room for a hint", 900, 52, [584]],
  ["above the view comes down, with room for its field", 250, 18, [154]],
  ["at the very top goes no further", 40, 18, [0]],
  ["in view stays where it is", 500, 52, []],
  ["taller than the view shows its top", 900, 500, [900]],
])("a target %s", (_name, y, height, scrolls) => {
  expect(scrollsFor(y, height, { scrollTop: 300, clientHeight: 400 })).toEqual(scrolls);
});
