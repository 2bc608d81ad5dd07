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

import type { TodayRow } from "./today-rows";

/** From this window height, the list opens with two rows above the now line instead of one. */
const TALL_WINDOW_HEIGHT = 720;

/** Shows the edge of the previous card, so that the list visibly continues above. */
const PEEK_HEIGHT = 22;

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
  const listRef = useRef<FlashListRef<TodayRow>>(null);

  function scrollToNow() {
    const index =
      rows.findIndex((row) => row.kind === "nowLine") - (height < TALL_WINDOW_HEIGHT ? 1 : 2);
    // Hiding a single row would gain too little.
    if (index > 1)
      void listRef.current?.scrollToIndex({ index, viewOffset: -PEEK_HEIGHT, animated: false });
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
