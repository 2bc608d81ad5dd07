import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import {
  Column,
  Divider,
  EmptyState,
  HeaderCard,
  IconButton,
  QueryState,
  Screen,
  SegmentedControl,
  StackHeader,
} from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useReportQuery } from "@/hooks/use-reports";
import { useIsOwner } from "@/hooks/use-session";

import { BalancesSection } from "./balances-section";
import { DateRangeSheet } from "./date-range-sheet";
import { ExportSheet } from "./export-sheet";
import { MethodBreakdown, StaffBreakdown } from "./payment-breakdowns";
import { HeadlineSkeleton, PaymentsOverview } from "./payments-overview";
import { PeriodStepper } from "./period-stepper";
import { createPeriod } from "./report-period";
import { FleetBreakdown, ReportStats, SourceBreakdown } from "./report-sections";

const UNIT_OPTIONS = [
  { value: "day", label: "Today" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "custom", label: "Custom" },
] as const;

export function ReportsScreen() {
  const navigation = useNavigation();
  if (useIsOwner()) return <OwnerReports />;
  return (
    <Screen header={<StackHeader title="Reports" />}>
      <EmptyState
        illustration="lock-outline"
        title="Reports are for owners"
        message="You can still count today’s cash."
        action={{ label: "Open End of day", onPress: () => navigation.navigate("EndOfDay") }}
      />
    </Screen>
  );
}

function OwnerReports() {
  const queryClient = useQueryClient();
  const today = useToday();
  const [period, setPeriod] = useState(() => createPeriod("week", today));
  const [openSheet, setOpenSheet] = useState<"dates" | "export" | null>(null);
  const reportQuery = useReportQuery(period);
  const report = reportQuery.data;
  const closeSheet = () => setOpenSheet(null);

  const header = (
    <StackHeader
      title="Reports"
      actions={
        <IconButton
          variant="header"
          icon="export-variant"
          label="Export"
          onPress={() => setOpenSheet("export")}
        />
      }
    >
      <SegmentedControl
        onHeader
        label="Period"
        options={UNIT_OPTIONS}
        value={period.unit}
        onChange={(unit) =>
          unit === "custom" ? setOpenSheet("dates") : setPeriod(createPeriod(unit, today))
        }
      />
    </StackHeader>
  );

  return (
    <Screen
      header={header}
      onRefresh={() => queryClient.refetchQueries({ queryKey: ["reports"], type: "active" })}
    >
      <HeaderCard>
        <Column gap="md">
          <PeriodStepper
            period={period}
            onChange={setPeriod}
            onPressLabel={() => setOpenSheet("dates")}
          />
          <Divider />
          <QueryState query={reportQuery} skeleton={<HeadlineSkeleton hasChart />}>
            {({ payments, startDate, endDate }) => (
              <PaymentsOverview key={startDate + endDate} payments={payments} />
            )}
          </QueryState>
        </Column>
      </HeaderCard>
      {report && (
        <>
          <ReportStats report={report} />
          <MethodBreakdown title="By payment method" payments={report.payments} />
          <StaffBreakdown
            title="By staff member"
            byStaff={report.payments.byStaff}
            totals={report.payments.totals}
          />
          <SourceBreakdown bookings={report.bookings} />
          <FleetBreakdown fleet={report.fleet} />
          <BalancesSection />
        </>
      )}
      <DateRangeSheet
        isOpen={openSheet === "dates"}
        initialRange={period}
        onClose={closeSheet}
        onSelect={(range) => {
          setPeriod({ unit: "custom", ...range });
          closeSheet();
        }}
      />
      <ExportSheet isOpen={openSheet === "export"} period={period} onClose={closeSheet} />
    </Screen>
  );
}
