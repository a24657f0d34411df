import { getSwipeStep } from "./deck";

it.each([
  ["advances after a long drag", 0.5, 0, 1],
  ["advances after a short flick", 0.1, 2, 1],
  ["goes back after a long drag backward", -0.5, 0, -1],
  ["stays after a short, slow drag", 0.1, 0.2, 0],
  ["stays after a drag that is flicked back", 0.4, -5, 0],
])("%s", (_title, distance, velocity, expectedStep) => {
  expect(getSwipeStep(distance, velocity)).toBe(expectedStep);
});
