import type { MemberSession } from "@/hooks/use-session";
import type { BusinessResponse, ConnectedServices, SessionStaffMember } from "@/lib/api/schema";

export function buildBusiness(overrides: Partial<BusinessResponse> = {}): BusinessResponse {
  return {
    id: "business-1",
    name: "Harbor Watersports",
    country: "US",
    timeZone: "America/New_York",
    currency: "USD",
    taxPct: "10",
    bufferMinutes: 15,
    weeklyHours: Array.from({ length: 7 }, () => ({
      isOpen: true,
      opensAt: "08:00:00",
      closesAt: "18:00:00",
    })),
    closedDates: [],
    address: "",
    phone: null,
    email: null,
    taxId: "",
    invoiceFooter: "",
    logoKey: null,
    widgetKey: "widget-key",
    depositPct: "25",
    minNoticeMinutes: 60,
    maxAdvanceDays: 180,
    cancellationTerms: "",
    lateGraceMinutes: 10,
    lateHourlyFee: null,
    fuelQuarterFee: "0.00",
    lostVestFee: "0.00",
    ...overrides,
  };
}

export interface SessionOverrides {
  role?: SessionStaffMember["role"];
  business?: Partial<BusinessResponse>;
  connectedServices?: Partial<ConnectedServices>;
  session?: Partial<MemberSession>;
}

export function buildSession(overrides: SessionOverrides = {}): MemberSession {
  return {
    account: { id: "account-1", email: "dana@example.com", phone: null },
    staffMember: {
      id: "staff-1",
      name: "Dana Reyes",
      role: overrides.role ?? "owner",
      pushOptIn: true,
    },
    business: buildBusiness(overrides.business),
    invitations: [],
    services: { sms: true, push: true, cardGateway: false, ...overrides.connectedServices },
    publicUrl: "https://book.slipway.test",
    ...overrides.session,
  };
}
