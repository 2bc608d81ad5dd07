import { memo } from "react";
import type { SharedValue } from "react-native-reanimated";

import { showToast, Text } from "@/components/ui";
import { radii } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import type { Formatters } from "@/lib/formatters";
import { joinDetails } from "@/lib/text";

import { BLOCK_STATUSES } from "../block-statuses";
import type { LineBlockLayout } from "../layout/day-layout";
import { BLOCK_HEIGHT, BLOCK_INSET, HOUR_WIDTH, MAX_GRID_FONT_SCALE } from "../layout/metrics";
import { TapTarget } from "../tap-target";
import { formatInitials, formatLineStatus, formatLineTime, formatShortName } from "./line-text";
import { StickyLabel } from "./sticky-label";
import { LONG_PRESS_MS } from "./use-line-drag";

/** A wide block shows the full name, and keeps it on screen while scrolling. */
const MIN_WIDE_WIDTH = 1.75 * HOUR_WIDTH;
/** A narrower block has room for initials only. */
const MIN_NAME_WIDTH = 0.75 * HOUR_WIDTH;
const MIN_TEXT_WIDTH = 30;

const UNMOVABLE_MESSAGES: Partial<Record<LineBlockLayout["status"], string>> = {
  out: "This craft is out. Open the booking to extend it or swap it.",
  overdue: "This craft is out. Open the booking to extend it or swap it.",
  returned: "This rental is over, so it can’t be moved.",
};

interface LineBlockProps {
  block: LineBlockLayout;
  fleetItemName: string;
  isLifted: boolean;
  scrollX: SharedValue<number>;
  formatters: Formatters;
  onOpenBooking: (bookingId: string) => void;
}

export const LineBlock = memo(function LineBlock({
  block,
  fleetItemName,
  isLifted,
  scrollX,
  formatters,
  onOpenBooking,
}: LineBlockProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { line, status, x, y, width, height } = block;
  const { fill, text } = BLOCK_STATUSES[status];
  const statusText = formatLineStatus(block);
  const time = formatLineTime(block, formatters);
  const isWide = width >= MIN_WIDE_WIDTH;
  const isNarrow = width < MIN_NAME_WIDTH;
  const name = isWide
    ? line.customerName
    : (isNarrow ? formatInitials : formatShortName)(line.customerName);
  const hasTwoLines = height === BLOCK_HEIGHT;
  const unmovableMessage = UNMOVABLE_MESSAGES[status];
  const delivery = line.hasDelivery && "Delivery";

  const label = width >= MIN_TEXT_WIDTH && (
    <>
      <Text
        variant="micro"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.name}
      >
        {hasTwoLines || !isWide ? name : `${name} · ${statusText}`}
      </Text>
      {hasTwoLines && !isNarrow && (
        <Text
          variant="caption"
          color={text}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.status}
        >
          {joinDetails(statusText, isWide && delivery)}
        </Text>
      )}
    </>
  );

  return (
    <TapTarget
      label={[line.customerName, fleetItemName, time, statusText, delivery]
        .filter(Boolean)
        .join(", ")}
      hitSlop={hasTwoLines ? BLOCK_INSET : undefined}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onOpenBooking(line.bookingId)}
      onLongPress={() => unmovableMessage && showToast({ tone: "info", message: unmovableMessage })}
      style={[
        styles.block,
        { left: x, top: y, width, height, backgroundColor: colors[fill] },
        status === "pending" && styles.pending,
        block.startsBeforeAxis && styles.openStart,
        block.endsAfterAxis && styles.openEnd,
        isWide && styles.clipped,
        isLifted && styles.lifted,
      ]}
    >
      {isWide ? (
        <StickyLabel range={block} scrollX={scrollX}>
          {label}
        </StickyLabel>
      ) : (
        label
      )}
    </TapTarget>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    position: "absolute",
    justifyContent: "center",
    paddingLeft: 6,
    borderRadius: radii.badge,
  },
  pending: { borderWidth: 1.5, borderColor: colors.warning, borderStyle: "dashed", paddingLeft: 5 },
  openStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  clipped: { overflow: "hidden" },
  lifted: { opacity: 0.35 },
  name: { lineHeight: 15, letterSpacing: -0.1 },
  status: { fontSize: 11, lineHeight: 14 },
}));
