import { buildBarPath, buildHatchPath } from "./svg-paths";

test("hatch lines end on the rectangle's edges", () => {
  expect(buildHatchPath({ x: 100, width: 10 }, 20, 10)).toBe(
    "M105 0L100 5M110 5L100 15M110 15L105 20",
  );
});

test("a narrow bar's corners shrink to half its width", () => {
  expect(buildBarPath({ x: 10, width: 4 }, 0, 20)).toMatch(/^M12 0h0a2 2 0 0 1 2 2v16/);
});
