import { formatDay, formatMoney, formatTime, setConventions } from "./format";

const INSTANT = "2027-06-13T14:30:00Z";

test("formats for a business in the United States", () => {
  setConventions({ numberLocale: "en-US", dateLocale: "en-US", hasMeridiem: true });
  expect(formatMoney("1089.50", "USD")).toBe("$1,089.50");
  expect(formatTime(INSTANT, "America/New_York")).toMatch(/^10:30\sAM$/);
});

test("formats for a business in Germany", () => {
  setConventions({ numberLocale: "de-DE", dateLocale: "en-GB", hasMeridiem: false });
  expect(formatMoney("1089.50", "EUR")).toContain("1.089,50");
  expect(formatTime(INSTANT, "Europe/Berlin")).toBe("16:30");
  expect(formatDay(INSTANT, "Europe/Berlin")).toMatch(/^Sunday,? 13 June$/);
});
