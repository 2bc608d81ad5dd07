import { prefetchOfflineData } from "@/app/offline/prefetch";
import { getBookingDetailKey } from "@/lib/booking-cache";
import { buildBooking } from "@/test/factories/booking";
import { mockApi } from "@/test/mock-api";
import { createTestQueryClient } from "@/test/render";

const TODAY = "2027-06-12";
const booking = buildBooking();
const detailKey = getBookingDetailKey(booking.id);

beforeEach(() => {
  mockApi.GET("/bookings", [booking]);
  mockApi.GET("/fleet-items", []);
});

test("caches the lists and details of today and tomorrow", async () => {
  const listDetails = mockApi.GET("/bookings/details", [booking]);
  const queryClient = createTestQueryClient();
  await prefetchOfflineData(queryClient, TODAY);
  expect(listDetails.mock.calls[0]?.[0].query).toEqual({ startDate: TODAY, endDate: "2027-06-13" });
  expect(queryClient.getQueryData(detailKey)).toEqual(booking);
  expect(queryClient.getQueryData(["bookings", "list", "2027-06-13", "2027-06-13"])).toEqual([
    booking,
  ]);
});

test("keeps a booking that was saved during the request", async () => {
  const queryClient = createTestQueryClient();
  const paidBooking = buildBooking({ balance: "0.00" });
  mockApi.GET("/bookings/details", () => {
    queryClient.setQueryData(detailKey, paidBooking, { updatedAt: Date.now() + 1 });
    return [booking];
  });
  await prefetchOfflineData(queryClient, TODAY);
  expect(queryClient.getQueryData(detailKey)).toEqual(paidBooking);
});
