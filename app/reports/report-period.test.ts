import { createPeriod, formatPeriod, shiftPeriod } from "./report-period";

const TODAY = "2027-06-12";

it("steps from a long month to a short one", () => {
  expect(shiftPeriod(createPeriod("month", "2028-03-31"), -1)).toEqual({
    unit: "month",
    startDate: "2028-02-01",
    endDate: "2028-02-29",
  });
});

it("steps a custom range by its own length", () => {
  const period = { unit: "custom", startDate: "2027-06-01", endDate: "2027-06-10" } as const;

  expect(shiftPeriod(period, 1)).toMatchObject({ startDate: "2027-06-11", endDate: "2027-06-20" });
});

it.each([
  ["day", TODAY, "Today, Jun 12"],
  ["day", "2026-06-12", "Fri, Jun 12, 2026"],
  ["week", "2027-06-01", "May 31 – Jun 6"],
  ["week", "2027-01-01", "Dec 28, 2026 – Jan 3, 2027"],
] as const)("formats the %s of %s", (unit, date, expected) => {
  expect(formatPeriod(createPeriod(unit, date), TODAY)).toBe(expected);
});
