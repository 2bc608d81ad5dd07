import type { LineValue } from "./form-values";
import { applyReplacements, selectCount, toggleFleetItem } from "./line-selection";

const KAYAKS = { typeIds: ["k1", "k2", "k3", "k4"], freeIds: ["k1", "k3", "k4"] };

const createLine = (fleetItemId: string): LineValue => ({
  fleetItemId,
  durationMinutes: 60,
  offsetMs: 0,
});
const listIds = (lines: LineValue[]) => lines.map((line) => line.fleetItemId);

it("does not deselect a line that is out", () => {
  const lines = [{ ...createLine("k1"), isOut: true }];

  expect(toggleFleetItem(lines, "k1", createLine)).toEqual(lines);
});

it("keeps other types and selected free items when selecting a count", () => {
  const lines = selectCount(["ski", "k4"].map(createLine), { ...KAYAKS, count: 2 }, createLine);

  expect(listIds(lines)).toEqual(["ski", "k4", "k1"]);
});

it("replaces a selected busy item when selecting a count", () => {
  expect(listIds(selectCount([createLine("k2")], { ...KAYAKS, count: 2 }, createLine))).toEqual([
    "k1",
    "k3",
  ]);
});

it("drops the last selected items for a lower count", () => {
  expect(
    listIds(selectCount(["k4", "k3", "k1"].map(createLine), { ...KAYAKS, count: 2 }, createLine)),
  ).toEqual(["k4", "k3"]);
});

it("keeps the price of a replaced line only if it is stored", () => {
  const replacements = ["k3", "k4"].map((fleetItemId, lineIndex) => ({
    lineIndex,
    fleetItemId,
    fleetItemName: "Kayak",
    price: "25.00",
  }));

  const lines = applyReplacements(
    [{ ...createLine("k1"), id: "line-1" }, createLine("k2")],
    replacements,
  );

  expect(lines).toMatchObject([
    { id: "line-1", fleetItemId: "k3", keepPrice: true },
    { fleetItemId: "k4", keepPrice: false },
  ]);
});
