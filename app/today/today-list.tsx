import type { FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";
import { useWindowDimensions, View } from "react-native";

import { BookingCard } from "@/components/booking-card";
import { Card, Column, Icon, Row, ScreenList, Text } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { createThemedStyles } from "@/hooks/use-theme";
import { getAmountSign } from "@/lib/money";

import { getInitialRowIndex, type TodayRow } from "./today-rows";

/** The header, summary, filters and tab bar together, and a booking card with its gap. */
const CHROME_HEIGHT = 335;
const ROW_HEIGHT = 126;

interface FinishedToggleProps {
  showFinished: boolean;
  onToggleFinished: () => void;
}

interface TodayListProps extends FinishedToggleProps {
  rows: TodayRow[];
  onRefresh: () => unknown;
}

export function TodayList({ rows, onRefresh, ...toggleProps }: TodayListProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const now = useNow();
  const listRef = useRef<FlashListRef<TodayRow>>(null);

  function scrollToNow() {
    const visibleRowCount = Math.floor((height - CHROME_HEIGHT) / ROW_HEIGHT);
    const index = getInitialRowIndex(rows, visibleRowCount, now);
    if (index > 0)
      void listRef.current?.scrollToIndex({ index, viewOffset: -spacing.xs, animated: false });
  }

  function renderRow({ item: row }: { item: TodayRow }) {
    if (row.kind === "nowLine") return <NowLine hasUpcoming={row.hasUpcoming} />;
    if (row.kind === "booking")
      return <BookingCard booking={row.booking} showDate={row.showDate} />;
    return <FinishedToggle count={row.count} amountDue={row.amountDue} {...toggleProps} />;
  }

  return (
    <ScreenList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      onLoad={scrollToNow}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
    />
  );
}

function NowLine({ hasUpcoming }: { hasUpcoming: boolean }) {
  const styles = useStyles();
  const time = useFormatters().formatTime(useNow());
  return (
    <Column gap="lg">
      <Row accessible role="separator" aria-label={`Now, ${time}`}>
        <Text variant="micro" color="error">
          {time}
        </Text>
        <View style={styles.nowLine} />
      </Row>
      {!hasUpcoming && (
        <Text color="muted" align="center">
          Nothing else is booked today.
        </Text>
      )}
    </Column>
  );
}

function FinishedToggle({
  count,
  amountDue,
  showFinished,
  onToggleFinished,
}: FinishedToggleProps & { count: number; amountDue: string }) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const title = `${count} finished`;
  return (
    <Card
      padded={false}
      label={`${showFinished ? "Hide" : "Show"} ${title}`}
      onPress={onToggleFinished}
    >
      <Row style={styles.toggle}>
        <Icon name="check-all" size={18} />
        <Text variant="label" color="muted" style={styles.toggleTitle}>
          {title}
        </Text>
        {getAmountSign(amountDue) > 0 && (
          <Text variant="captionStrong" color="warning">
            {formatMoney(amountDue)} still due
          </Text>
        )}
        <Icon name={showFinished ? "chevron-up" : "chevron-down"} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: sizes.addButtonClearance,
  },
  nowLine: { flex: 1, height: 1.5, backgroundColor: colors.error },
  toggle: { minHeight: sizes.touchTarget, paddingHorizontal: 14, paddingVertical: spacing.xs },
  toggleTitle: { flex: 1 },
}));
