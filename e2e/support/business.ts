import type {
  BookingCreate,
  BusinessCreate,
  CustomerCreate,
  DeliveryZoneCreate,
  FleetItemCreate,
  PaymentCreate,
} from "@/lib/api/schema";
import { addDays, combineDateAndTime, toIsoDate } from "@/lib/time";

import { createUniqueEmail, readServerTime, signIn, unwrapResponse, type TestAccount } from "./api";
import { TIME_ZONE } from "./environment";

const DEFAULT_CUSTOMER = { name: "Elena Sousa", phone: "+13055550142", email: "elena@example.com" };

/** Jobs publish these at moments that a test does not control, so their banners are turned off. */
async function muteScheduledAlerts({ api }: TestAccount): Promise<void> {
  await unwrapResponse(
    api.PUT("/notification-preferences", {
      body: { pushOptIn: true, mutedKinds: ["return_overdue", "no_show_due"] },
    }),
  );
}

export type TestBusiness = Awaited<ReturnType<typeof createBusiness>>;

/** Creates a business with a new owner, and returns it with helpers that act as that owner. */
export async function createBusiness(overrides: Partial<BusinessCreate> = {}) {
  const owner = await signIn(createUniqueEmail("owner"));
  const { api } = owner;
  const business = await unwrapResponse(
    api.POST("/business", {
      body: {
        name: "Harbor Watersports",
        ownerName: "Dana Reyes",
        country: "US",
        timeZone: TIME_ZONE,
        currency: "USD",
        taxPct: "10",
        ...overrides,
      },
    }),
  );
  await muteScheduledAlerts(owner);
  const today = toIsoDate((await readServerTime()).toISOString(), business.timeZone);

  return {
    ...business,
    owner,
    api,
    today,

    /** Returns the instant of the `HH:mm` time today, or `dayOffset` days from today. */
    getTimeToday: (time: string, dayOffset = 0) =>
      combineDateAndTime(addDays(today, dayOffset), time, business.timeZone),

    createFleetItem: (values: Partial<FleetItemCreate> = {}) =>
      unwrapResponse(
        api.POST("/fleet-items", {
          body: { name: "Spark 1", type: "jet_ski", capacity: 2, hourlyPrice: "50", ...values },
        }),
      ),

    createZone: (values: Partial<DeliveryZoneCreate> = {}) =>
      unwrapResponse(
        api.POST("/delivery-zones", { body: { name: "North Beach", fee: "20", ...values } }),
      ),

    createCustomer: (values: Partial<CustomerCreate> = {}) =>
      unwrapResponse(api.POST("/customers", { body: { ...DEFAULT_CUSTOMER, ...values } })),

    createBooking: (values: BookingCreate) =>
      unwrapResponse(
        api.POST("/bookings", {
          body: { customer: values.customerId ? undefined : DEFAULT_CUSTOMER, ...values },
        }),
      ),

    /** Invites a new account with the staff role and accepts the invitation as it. */
    async createStaffMember(name = "Leo Grant") {
      const email = createUniqueEmail("staff");
      const { id: staffId } = await unwrapResponse(
        api.POST("/staff", { body: { name, email, role: "staff" } }),
      );
      const account = await signIn(email);
      await unwrapResponse(
        account.api.POST("/invitations/{staffId}/accept", { params: { path: { staffId } } }),
      );
      await muteScheduledAlerts(account);
      return { ...account, staffId };
    },

    recordPayment: (id: string, amount: string, method: PaymentCreate["method"] = "cash") =>
      unwrapResponse(
        api.POST("/bookings/{id}/payments", { params: { path: { id } }, body: { amount, method } }),
      ),

    readBooking: (id: string) =>
      unwrapResponse(api.GET("/bookings/{id}", { params: { path: { id } } })),
  };
}
