import { buildFleetItem } from "@/test/factories/fleet-item";

import {
  advanceMountedRows,
  buildFleetRows,
  listUsedRetiredIds,
  selectVisibleRows,
} from "./fleet-rows";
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

describe("advanceMountedRows", () => {
  const rows = buildFleetRows(
    Array.from({ length: 10 }, (_, index) => buildFleetItem({ id: String(index) })),
    [],
  ).slice(1);

  test("drops departed rows and adds the missing ones nearest to the center", () => {
    const mountedRows = advanceMountedRows(rows.slice(0, 5), rows.slice(3), rows[5]!.top, 2);
    expect(mountedRows.map(({ key }) => key)).toEqual(["3", "4", "5", "6"]);
  });

  test("returns the same array once every target row is mounted", () => {
    expect(advanceMountedRows(rows, [...rows], 0, 2)).toBe(rows);
  });
});
