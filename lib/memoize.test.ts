import { memoize } from "./memoize";

test("computes once per distinct list of parameters", () => {
  const compute = jest.fn((first: string, second: string) => `${first}/${second}`);
  const join = memoize(compute);
  expect([join("ab", "c"), join("a", "bc"), join("ab", "c")]).toEqual(["ab/c", "a/bc", "ab/c"]);
  expect(compute).toHaveBeenCalledTimes(2);
});
