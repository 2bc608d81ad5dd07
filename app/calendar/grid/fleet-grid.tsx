import { memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { CraftIcon, Text, useRefreshControl } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { createThemedStyles } from "@/hooks/use-theme";
import { FLEET_ITEM_TYPE_LABELS } from "@/lib/fleet-item-types";

import { getRowsHeight, type FleetRow, type GroupRow, type ItemRow } from "../layout/fleet-rows";
import { MAX_GRID_FONT_SCALE, NAME_COLUMN_WIDTH } from "../layout/metrics";
import { TapTarget } from "../tap-target";
import { FleetItemActions } from "./fleet-item-actions";
import { MountedRowsContext, useRowWindow } from "./mounted-rows";
import type { GridScroll } from "./use-grid-scroll";

interface FleetGridProps {
  rows: FleetRow[];
  scroll: GridScroll;
  date: string;
  legend: ReactNode;
  onRefresh: () => unknown;
  /** The lanes, right of the names. They draw their rows with `MountedRows`. */
  children: ReactNode;
}

/** The vertical scroll view of the day and week views, with the pinned column of names. */
export function FleetGrid({ rows, scroll, date, legend, onRefresh, children }: FleetGridProps) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const [selectedItem, setSelectedItem] = useState<FleetItem | null>(null);
  const { scrollRef, contentOffset, onLayout } = scroll;
  const { mountedRows, onScroll } = useRowWindow(rows, date, scroll);
  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        testID="fleet-grid"
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        contentOffset={contentOffset}
        onLayout={onLayout}
        onScroll={onScroll}
      >
        <View style={[styles.body, { height: getRowsHeight(rows) }]}>
          <View style={styles.names}>
            {rows.map((row) =>
              row.kind === "group" ? (
                <GroupHeading key={row.key} row={row} />
              ) : (
                mountedRows.includes(row) && (
                  <NameCell key={row.key} row={row} onPress={setSelectedItem} />
                )
              ),
            )}
          </View>
          <MountedRowsContext value={mountedRows}>{children}</MountedRowsContext>
        </View>
        <View style={styles.footer}>{legend}</View>
      </Animated.ScrollView>
      {selectedItem && (
        <FleetItemActions
          fleetItem={selectedItem}
          date={date}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </>
  );
}

const GroupHeading = memo(function GroupHeading({ row }: { row: GroupRow }) {
  const styles = useStyles();
  return (
    <View style={[styles.band, styles.heading, { top: row.top, height: row.height }]}>
      <Text
        role="heading"
        variant="overline"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.headingText}
      >
        {FLEET_ITEM_TYPE_LABELS[row.type].plural}
      </Text>
    </View>
  );
});

/** Continues the groups' headings across the lanes. */
export const GroupBands = memo(function GroupBands({ rows }: { rows: FleetRow[] }) {
  const styles = useStyles();
  return rows.map(
    ({ kind, key, top, height }) =>
      kind === "group" && <View key={key} style={[styles.band, { top, height }]} />,
  );
});

interface NameCellProps {
  row: ItemRow;
  onPress: (fleetItem: FleetItem) => void;
}

const NameCell = memo(function NameCell({ row, onPress }: NameCellProps) {
  const styles = useStyles();
  const { fleetItem, top, height } = row;
  const isActive = fleetItem.status === "active";
  return (
    <TapTarget
      label={`${fleetItem.name}, options`}
      feedback="highlight"
      style={[styles.nameCell, { top, height }]}
      onPress={() => onPress(fleetItem)}
    >
      <CraftIcon type={fleetItem.type} size={24} color={isActive ? "primary" : "muted"} />
      <Text
        variant="captionStrong"
        color={isActive ? "foreground" : "muted"}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.name}
      >
        {fleetItem.name}
      </Text>
    </TapTarget>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flexDirection: "row", backgroundColor: colors.surface },
  names: { width: NAME_COLUMN_WIDTH },
  band: { position: "absolute", left: 0, right: 0, backgroundColor: colors.background },
  heading: { justifyContent: "center", paddingLeft: spacing.sm },
  headingText: { fontSize: 11, letterSpacing: 0.4 },
  nameCell: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingLeft: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1, lineHeight: 16, letterSpacing: -0.1 },
  footer: {
    minHeight: sizes.addButtonClearance,
    padding: spacing.gutter,
    paddingRight: sizes.addButtonClearance,
  },
}));
