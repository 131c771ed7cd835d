import { reveal } from "@/platform/input/reveal";

/** A view can be measured only against a view above it, and the content is what scrolls. */
function scrollFor(y) {
  const content = {};
  const scrollView = { getInnerViewRef: () => content, scrollTo: jest.fn() };
  const measureLayout = (ancestor, onSuccess) => ancestor === content && onSuccess(16, y, 300, 18);
  reveal({ measureLayout }, scrollView);
  return scrollView.scrollTo.mock.calls;
}

test("a message is scrolled into view with room for its field, and never past the top", () => {
  expect([scrollFor(700), scrollFor(40)]).toEqual([[[{ y: 604 }]], [[{ y: 0 }]]]);
});
