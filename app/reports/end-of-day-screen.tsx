import { useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import {
  Column,
  Divider,
  HeaderCard,
  IconButton,
  QueryState,
  Screen,
  SectionTitle,
  StackHeader,
  useBottomInset,
  useRefreshControl,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { useEndOfDayQuery } from "@/hooks/use-reports";
import { useBusiness, useIsOwner } from "@/hooks/use-session";
import type { LedgerTotals } from "@/lib/api/schema";
import { useServices } from "@/lib/services";
import { formatCount } from "@/lib/text";

import { calculateCashCount, formatDaySummary, type CashCountInput } from "./cash-count";
import { CashCountCard } from "./cash-count-card";
import { EndOfDaySections } from "./end-of-day-sections";
import { HeadlineAmount, HeadlineSkeleton } from "./payments-overview";
import { PeriodStepper } from "./period-stepper";
import { createPeriod } from "./report-period";

/** Keeps the over or short result visible between the focused field and the keyboard. */
const RESULT_CLEARANCE = 110;
const EMPTY_INPUT: CashCountInput = { openingText: "", countedText: "" };

export function EndOfDayScreen() {
  const { dateTimePicker, sharing } = useServices();
  const formatters = useFormatters();
  const business = useBusiness();
  const isOwner = useIsOwner();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const [inputsByDate, setInputsByDate] = useState<Record<string, CashCountInput>>({});
  const date = isOwner ? selectedDate : today;
  const dayQuery = useEndOfDayQuery(date);
  const day = dayQuery.data;
  const refreshControl = useRefreshControl(dayQuery.refetch);
  const bottomInset = useBottomInset();
  const input = inputsByDate[date] ?? EMPTY_INPUT;
  const count = calculateCashCount(input, day?.cash.netAmount ?? "0", formatters);

  async function pickDate() {
    const pickedDate = await dateTimePicker.pickDate({ title: "Day", value: date, maxDate: today });
    if (pickedDate) setSelectedDate(pickedDate);
  }

  function describeCash({ paymentCount, refundCount, refundedAmount }: LedgerTotals): string {
    const paymentText = paymentCount ? formatCount(paymentCount, "cash payment") : "No cash taken";
    if (refundCount === 0) return paymentText;
    return `${paymentText}, less ${formatters.formatMoney(refundedAmount)} refunded`;
  }

  const shareButton = day && (
    <IconButton
      variant="header"
      icon="export-variant"
      label="Share summary"
      onPress={() =>
        void sharing.shareText(formatDaySummary(business.name, day, count, formatters))
      }
    />
  );

  return (
    <Screen header={<StackHeader title="End of day" actions={shareButton} />} scroll={false}>
      <KeyboardAwareScrollView
        refreshControl={refreshControl}
        bottomOffset={RESULT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
      >
        <HeaderCard>
          <Column gap="md">
            {isOwner && (
              <>
                <PeriodStepper
                  period={createPeriod("day", date)}
                  onChange={(period) => setSelectedDate(period.startDate)}
                  onPressLabel={() => void pickDate()}
                />
                <Divider />
              </>
            )}
            <QueryState query={dayQuery} skeleton={<HeadlineSkeleton />}>
              {({ cash }) => (
                <HeadlineAmount
                  label={isOwner ? "Expected cash" : "Expected cash today"}
                  amount={cash.netAmount}
                  caption={describeCash(cash)}
                />
              )}
            </QueryState>
          </Column>
        </HeaderCard>
        {day && (
          <>
            <SectionTitle title="Count the drawer" />
            <CashCountCard
              input={input}
              count={count}
              onChange={(nextInput) => setInputsByDate({ ...inputsByDate, [date]: nextInput })}
            />
            <EndOfDaySections day={day} />
          </>
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.gutter } });
