import { buildFleetItem } from "@/test/factories/fleet-item";

import { buildFleetRows, listUsedRetiredIds, selectVisibleRows } from "./fleet-rows";
import { GROUP_ROW_HEIGHT, ROW_HEIGHT } from "./metrics";

test("groups fleet items under a heading per type", () => {
  const rows = buildFleetRows(
    [buildFleetItem({ id: "k", type: "kayak" }), buildFleetItem({ id: "j" })],
    [],
  );

  expect(rows.map(({ key, top }) => [key, top])).toEqual([
    ["jet_ski", 0],
    ["j", GROUP_ROW_HEIGHT],
    ["kayak", GROUP_ROW_HEIGHT + ROW_HEIGHT],
    ["k", 2 * GROUP_ROW_HEIGHT + ROW_HEIGHT],
  ]);
});

test("shows a retired fleet item only while it has a line", () => {
  const fleetItems = ["used", "unused"].map((id) => buildFleetItem({ id, status: "retired" }));

  const rows = buildFleetRows(
    fleetItems,
    listUsedRetiredIds(fleetItems, [{ fleetItemId: "used" }]),
  );

  expect(rows.map(({ key }) => key)).toEqual(["jet_ski", "used"]);
});

describe("selectVisibleRows", () => {
  const rows = buildFleetRows(
    Array.from({ length: 60 }, (_, index) => buildFleetItem({ id: String(index) })),
    [],
  );
  const listKeys = (scrollY: number, overscan: number) =>
    selectVisibleRows(rows, scrollY, 2 * ROW_HEIGHT, overscan).map(({ key }) => key);

  test("selects the viewport and the overscan", () => {
    expect(listKeys(GROUP_ROW_HEIGHT + 10 * ROW_HEIGHT, ROW_HEIGHT)).toEqual([
      "9",
      "10",
      "11",
      "12",
    ]);
  });

  test("selects the last rows for an offset past the end", () => {
    expect(listKeys(100_000, 0)).toEqual(["58", "59"]);
  });
});
