import { screen } from "@testing-library/react-native";

import { buildBusiness } from "@/test/factories/session";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { HoursScreen } from "./hours-screen";

const DEFAULT_DAY = { isOpen: true, opensAt: "08:00", closesAt: "18:00" };

async function renderHours(options?: Parameters<typeof renderScreen>[1]) {
  const updateBusiness = mockApi.PATCH("/business", buildBusiness());
  const { user, services } = await renderScreen(HoursScreen, options);
  const pressButton = (name: string | RegExp) => user.press(screen.getByRole("button", { name }));
  return {
    user,
    pressButton,
    async pickTime(name: RegExp, time: string) {
      jest.mocked(services.dateTimePicker.pickTime).mockResolvedValueOnce(time);
      await pressButton(name);
    },
    async addClosedDate(date: string) {
      jest.mocked(services.dateTimePicker.pickDate).mockResolvedValueOnce(date);
      await pressButton("Add a day");
    },
    async saveHours() {
      await pressButton("Save hours");
      await screen.findByText("Hours saved");
      return updateBusiness.mock.calls[0]?.[0].body;
    },
  };
}

test("saves the hours of each weekday, Monday first", async () => {
  const { user, pickTime, saveHours } = await renderHours();

  await user.press(screen.getByRole("switch", { name: "Open on Monday" }));
  await pickTime(/Sunday opens/, "09:30");

  expect((await saveHours())?.weeklyHours).toEqual([
    { ...DEFAULT_DAY, isOpen: false },
    ...Array(5).fill(DEFAULT_DAY),
    { ...DEFAULT_DAY, opensAt: "09:30" },
  ]);
});

test("copies the first open day's times and leaves closed days closed", async () => {
  const { user, pickTime, pressButton, saveHours } = await renderHours();
  await user.press(screen.getByRole("switch", { name: "Open on Monday" }));
  await pickTime(/Tuesday closes/, "20:00");

  await pressButton("Use Tuesday’s hours every day");

  const longDay = { ...DEFAULT_DAY, closesAt: "20:00" };
  expect((await saveHours())?.weeklyHours).toEqual([
    { ...longDay, isOpen: false },
    ...Array(6).fill(longDay),
  ]);
});

test("blocks saving while a day closes before it opens", async () => {
  const { pickTime } = await renderHours();

  await pickTime(/Friday closes/, "07:00");

  expect(screen.getByText("Closing time must be later than opening time.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save hours" })).toBeDisabled();
});

test("saves closed days sorted, without duplicates, removed or past dates", async () => {
  const closedDates = ["2027-01-01", "2027-09-06", "2027-12-25"];
  const { addClosedDate, pressButton, saveHours } = await renderHours({
    business: { closedDates },
  });

  await addClosedDate("2027-07-04");
  await addClosedDate("2027-12-25");
  await pressButton("Remove Mon, Sep 6, 2027");

  expect((await saveHours())?.closedDates).toEqual(["2027-07-04", "2027-12-25"]);
});

test("limits the turnaround buffer to 60 minutes", async () => {
  const { pressButton, saveHours } = await renderHours({ business: { bufferMinutes: 55 } });

  await pressButton("Increase Turnaround");

  expect(screen.getByRole("button", { name: "Increase Turnaround" })).toBeDisabled();
  expect((await saveHours())?.bufferMinutes).toBe(60);
});

test("is read-only for staff", async () => {
  await renderHours({ role: "staff" });

  expect(screen.getAllByText("8:00 AM – 6:00 PM")).toHaveLength(7);
  expect(screen.getByRole("switch", { name: "Open on Monday" })).toBeDisabled();
  expect(screen.queryByRole("button", { name: /Save hours|Add a day/ })).toBeNull();
});
