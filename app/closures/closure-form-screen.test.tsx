import { screen, waitFor } from "@testing-library/react-native";

import { findButton } from "@/test/calendar-screen";
import { buildBooking } from "@/test/factories/booking";
import { buildClosure, getInstant } from "@/test/factories/calendar";
import { buildFleetItem } from "@/test/factories/fleet-item";
import { mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { EditClosureScreen, NewClosureScreen } from "./closure-form-screen";

beforeEach(() => {
  mockApi.GET("/fleet-items", [buildFleetItem()]);
  mockApi.POST("/unavailability-periods/preview", []);
});

test("closes the given craft for the given day", async () => {
  const createClosure = mockApi.POST("/unavailability-periods", buildClosure());
  const params = { fleetItemId: "fleet-item-1", date: "2027-06-14" };
  const { user, getCurrentRoute } = await renderScreen(NewClosureScreen, { params, role: "staff" });
  expect(await screen.findByText("No bookings are affected.")).toBeOnTheScreen();

  await user.press(await findButton("Save closure"));

  await waitFor(() => expect(getCurrentRoute().name).toBe("Previous"));
  expect(createClosure.mock.lastCall?.[0].body).toEqual({
    fleetItemId: "fleet-item-1",
    startsAt: getInstant("00:00", "2027-06-14"),
    endsAt: getInstant("00:00", "2027-06-15"),
    reason: "repair",
    notes: "",
  });
});

test("previews the affected bookings and opens them after saving", async () => {
  mockApi.POST("/unavailability-periods/preview", [buildBooking()]);
  mockApi.POST("/unavailability-periods", buildClosure({ affectedBookings: [buildBooking()] }));
  const { user, getCurrentRoute } = await renderScreen(NewClosureScreen);
  expect(await screen.findByText("1 booking affected")).toBeOnTheScreen();

  await user.press(await findButton("Save closure"));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: "ClosureDetail",
      params: { closureId: "closure-1" },
    }),
  );
});

test("an end before the start is refused at the field", async () => {
  const createClosure = mockApi.POST("/unavailability-periods", buildClosure());
  const { user, services } = await renderScreen(NewClosureScreen);
  services.dateTimePicker.pickTime.mockResolvedValue("09:00");

  await user.press(await screen.findByRole("switch", { name: "All day" }));
  await user.press(await findButton(/^Reopens at/));
  await user.press(await findButton("Save closure"));

  expect(await screen.findByText("The end must be after the start.")).toBeOnTheScreen();
  expect(createClosure).not.toHaveBeenCalled();
});

test("a failed save keeps the input", async () => {
  mockApi.POST("/unavailability-periods", networkFailure());
  const { user } = await renderScreen(NewClosureScreen);

  await user.type(await screen.findByLabelText("Note (optional)"), "Storm");
  await user.press(await findButton("Save closure"));

  expect(await screen.findByText(/^Can’t reach Slipway/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Storm")).toBeOnTheScreen();
});

test("asks before discarding a changed form", async () => {
  const { user, services } = await renderScreen(NewClosureScreen);

  await user.press(await screen.findByRole("radio", { name: "Private use" }));
  await user.press(await findButton("Close"));

  expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
});

test("an edit keeps the times that it does not change", async () => {
  mockApi.GET("/unavailability-periods/{id}", buildClosure());
  const updateClosure = mockApi.PUT("/unavailability-periods/{id}", buildClosure());
  const { user } = await renderScreen(EditClosureScreen, { params: { closureId: "closure-1" } });

  await user.press(await screen.findByRole("radio", { name: "Private use" }));
  await user.press(await findButton("Save closure"));

  await waitFor(() =>
    expect(updateClosure.mock.lastCall?.[0].body).toMatchObject({
      startsAt: getInstant("14:00"),
      endsAt: getInstant("18:00"),
      reason: "private_use",
    }),
  );
});
