import { buildSpan } from "@/test/calendar-layout";
import { buildCalendarLine, buildClosure } from "@/test/factories/calendar";
import { buildFleetItem } from "@/test/factories/fleet-item";

import { calculateDayLayout, listLineSpans } from "./day-layout";
import {
  findDragSource,
  findNearestRowTop,
  getEdgeScrollSpeed,
  listDragSources,
  overlapsOtherBlocks,
  snapStartX,
} from "./drag-geometry";
import { buildFleetRows } from "./fleet-rows";
import { GROUP_ROW_HEIGHT, HOUR_WIDTH } from "./metrics";

const axis = buildSpan("07:00", "19:00");
const AXIS_WIDTH = 12 * HOUR_WIDTH;

test.each([
  ["confirmed", true],
  ["pending", true],
  ["out", false],
  ["returned", false],
] as const)("a %s block is draggable: %s", (status, expected) => {
  const rows = buildFleetRows([buildFleetItem()], []).filter((row) => row.kind === "item");
  const lanes = calculateDayLayout(listLineSpans([buildCalendarLine({ status })], 0), axis, 15);

  const source = findDragSource(
    listDragSources(rows, lanes, axis),
    5 * HOUR_WIDTH,
    GROUP_ROW_HEIGHT + 20,
  );

  expect(source !== undefined).toBe(expected);
});

describe("snapStartX", () => {
  test("snaps an unaligned start to a quarter hour", () => {
    expect(snapStartX(2.7 * HOUR_WIDTH, 0.5 * HOUR_WIDTH, AXIS_WIDTH)).toBe(3.25 * HOUR_WIDTH);
  });

  test("keeps the exact start for a small offset", () => {
    expect(snapStartX(2.7 * HOUR_WIDTH, 8, AXIS_WIDTH)).toBe(2.7 * HOUR_WIDTH);
  });

  test("keeps the start on the axis", () => {
    expect(snapStartX(HOUR_WIDTH, -500, AXIS_WIDTH)).toBe(0);
    expect(snapStartX(HOUR_WIDTH, 5000, AXIS_WIDTH)).toBe(11.75 * HOUR_WIDTH);
  });

  test("shifts a line that started on an earlier day", () => {
    expect(snapStartX(-10 * HOUR_WIDTH, -HOUR_WIDTH, AXIS_WIDTH)).toBe(-11 * HOUR_WIDTH);
  });
});

test("a drop between rows goes to the nearest one", () => {
  expect(findNearestRowTop([28, 78, 206], 150)).toBe(206);
});

describe("getEdgeScrollSpeed", () => {
  test("scrolls towards the edge that the drag approaches", () => {
    expect(getEdgeScrollSpeed(290, 80, 300)).toBeGreaterThan(0);
    expect(getEdgeScrollSpeed(10, -80, 300)).toBeLessThan(0);
  });

  test.each([
    ["in the middle", 150, 80],
    ["for a block just lifted at the edge", 290, 2],
    ["while moving away from the edge", 290, -20],
  ])("is 0 %s", (_name, position, offset) => {
    expect(getEdgeScrollSpeed(position, offset, 300)).toBe(0);
  });
});

test.each([
  ["09:45", "10:45", false],
  ["10:00", "11:00", true],
  ["13:00", "13:30", true],
  ["13:15", "14:00", false],
  ["13:15", "14:15", true],
])("%s–%s overlaps an 11:00–13:00 line or a 14:00 closure: %s", (start, end, expected) => {
  const layout = { spans: listLineSpans([buildCalendarLine()], 0), periods: [buildClosure()] };
  expect(overlapsOtherBlocks(layout, "line-2", "fleet-item-1", buildSpan(start, end), 15)).toBe(
    expected,
  );
});
