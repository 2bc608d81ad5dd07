import type {
  EndOfDayResponse,
  LedgerSummary,
  LedgerTotals,
  OutstandingBalances,
  ReportResponse,
} from "@/lib/api/schema";

export function buildLedgerTotals(amount: string, paymentCount = 1): LedgerTotals {
  return {
    receivedAmount: amount,
    refundedAmount: "0.00",
    netAmount: amount,
    paymentCount,
    refundCount: 0,
  };
}

export function buildLedgerSummary(overrides: Partial<LedgerSummary> = {}): LedgerSummary {
  const totals = buildLedgerTotals("200.00", 2);
  return {
    totals,
    bucketUnit: "day",
    buckets: [
      { startsAt: "2027-06-07T04:00:00Z", ...buildLedgerTotals("150.00") },
      { startsAt: "2027-06-08T04:00:00Z", ...buildLedgerTotals("50.00") },
    ],
    byMethod: [
      { method: "cash", ...buildLedgerTotals("150.00") },
      { method: "zelle", ...buildLedgerTotals("50.00") },
    ],
    byStaff: [{ staffId: null, staffName: null, ...totals }],
    ...overrides,
  };
}

export function buildReport(): ReportResponse {
  return {
    startDate: "2027-06-07",
    endDate: "2027-06-13",
    payments: buildLedgerSummary(),
    bookings: {
      bookingCount: 2,
      cancelledCount: 1,
      noShowCount: 0,
      billedAmount: "220.00",
      taxAmount: "20.00",
      bySource: [{ source: "walkup", bookingCount: 2, billedAmount: "220.00" }],
    },
    fleet: {
      openMinutes: 600,
      utilizationPct: 40,
      fleetItems: [
        {
          fleetItemId: "fleet-item-1",
          name: "Spark 1",
          type: "jet_ski",
          rentalCount: 2,
          revenueAmount: "200.00",
          rentedMinutes: 240,
          utilizationPct: 40,
        },
      ],
    },
  };
}

export function buildBalances(overrides: Partial<OutstandingBalances> = {}): OutstandingBalances {
  return {
    bookingCount: 1,
    totalAmount: "82.00",
    bookings: [
      {
        bookingId: "booking-1",
        bookingNumber: 1048,
        customerName: "Elena Sousa",
        status: "completed",
        startsAt: "2027-06-12T13:00:00Z",
        balance: "82.00",
      },
    ],
    ...overrides,
  };
}

export function buildEndOfDay(): EndOfDayResponse {
  return {
    date: "2027-06-12",
    cash: buildLedgerTotals("150.00"),
    cashByStaff: [],
    cashEntries: [],
    allPayments: null,
    unpaid: buildBalances(),
    outFleetItemCount: 2,
  };
}
