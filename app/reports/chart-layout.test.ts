import { toDateTime } from "@/lib/time";
import { buildLedgerSummary, buildLedgerTotals } from "@/test/factories/report";

import { buildChartBars, calculateGridValues } from "./chart-layout";

it.each([
  [0, [0, 50, 100, 150]],
  [0.5, [0, 1]],
  [132, [0, 50, 100, 150]],
  [2870, [0, 1000, 2000, 3000]],
  [640_000, [0, 300_000, 600_000, 900_000]],
])("covers a maximum of %d with round gridlines", (maxValue, expected) => {
  expect(calculateGridValues(maxValue)).toEqual(expected);
});

it("extends an hourly chart to a payment outside daytime", () => {
  const buckets = Array.from({ length: 24 }, (_, hour) => ({
    startsAt: new Date(Date.UTC(2027, 5, 12, 4 + hour)).toISOString(),
    ...(hour === 21 ? buildLedgerTotals("10.00") : buildLedgerTotals("0.00", 0)),
  }));

  const bars = buildChartBars(buildLedgerSummary({ bucketUnit: "hour", buckets }), (instant) =>
    toDateTime(instant, "America/New_York"),
  );

  expect([bars[0]?.title, bars.at(-1)?.title]).toEqual(["8 AM – 9 AM", "9 PM – 10 PM"]);
});
