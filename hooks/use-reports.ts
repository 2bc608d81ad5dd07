import { useMutation, useQuery } from "@tanstack/react-query";

import { api, getApiUrl, getAuthHeaders, unwrapResponse } from "@/lib/api/client";
import type { DateRange } from "@/lib/calendar-periods";
import { useServices } from "@/lib/services";

export type ExportKind = "bookings" | "payments" | "customers";

export function useReportQuery({ startDate, endDate }: DateRange) {
  return useQuery({
    queryKey: ["reports", "summary", startDate, endDate],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET("/reports/summary", { params: { query: { startDate, endDate } }, signal }),
      ),
  });
}

export function useOutstandingBalancesQuery(limit: number) {
  return useQuery({
    queryKey: ["reports", "balances", limit],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/reports/balances", { params: { query: { limit } }, signal })),
  });
}

export function useEndOfDayQuery(date: string) {
  return useQuery({
    queryKey: ["reports", "end-of-day", date],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/reports/end-of-day", { params: { query: { date } }, signal })),
  });
}

export function useShareExportMutation({ startDate, endDate }: DateRange) {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: (kind: ExportKind) =>
      sharing.shareFile({
        url: getApiUrl(`/reports/exports/${kind}?startDate=${startDate}&endDate=${endDate}`),
        fileName: kind === "customers" ? "customers.csv" : `${kind}-${startDate}-to-${endDate}.csv`,
        mimeType: "text/csv",
        headers: getAuthHeaders(),
      }),
  });
}
