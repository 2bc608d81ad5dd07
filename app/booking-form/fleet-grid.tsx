import { useCallback, useState } from "react";
import { useFormContext } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { Banner, Column, SectionTitle, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAvailabilityQuery } from "@/hooks/use-availability";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { BookingConflict } from "@/lib/api/schema";
import { isFleetItemOverdue, sortOverdueLast } from "@/lib/fleet-item-overdue";
import {
  FLEET_ITEM_TYPE_LABELS,
  FLEET_ITEM_TYPES,
  type FleetItemType,
} from "@/lib/fleet-item-types";
import { playHaptic } from "@/lib/haptics";

import { describeAvailability } from "./availability-text";
import { ChoiceRow } from "./choice-row";
import { FleetTile, FleetTileSkeleton } from "./fleet-tile";
import { useFormValue, type BookingFormValues } from "./form-values";
import { selectCount, toggleFleetItem, type CreateLine } from "./line-selection";

/** A larger fleet opens on one type instead of on all of them. */
const MAX_UNFILTERED_COUNT = 18;
const MAX_QUICK_COUNT = 20;

interface FleetGridProps {
  fleetItems: FleetItem[];
  bookingId: string | undefined;
  /** When a newly selected line starts, and how long that is after the booking's start. */
  startsAt: string;
  offsetMs: number;
  conflicts: BookingConflict[];
  onSelectBusy: () => void;
}

export function FleetGrid({
  fleetItems,
  bookingId,
  startsAt,
  offsetMs,
  conflicts,
  onSelectBusy,
}: FleetGridProps) {
  const formatters = useFormatters();
  const now = useNow();
  const {
    getValues,
    formState: { defaultValues },
  } = useFormContext<BookingFormValues>();
  const [durationMinutes] = useFormValue("durationMinutes");
  const [lines, setLines, linesError] = useFormValue("lines");
  const availabilityQuery = useAvailabilityQuery({ startsAt, durationMinutes, bookingId });
  const availability = availabilityQuery.data;

  const types = FLEET_ITEM_TYPES.filter((type) => fleetItems.some((item) => item.type === type));
  const [typeFilter, setTypeFilter] = useState<FleetItemType | undefined>(() => {
    if (types.length > 1 && fleetItems.length <= MAX_UNFILTERED_COUNT) return undefined;
    return fleetItems.find(({ id }) => id === lines[0]?.fleetItemId)?.type ?? types[0];
  });
  const itemsOfType = fleetItems.filter((item) => !typeFilter || item.type === typeFilter);
  const startsToday = formatters.toIsoDate(startsAt) === formatters.toIsoDate(now);
  const visibleItems = startsToday ? sortOverdueLast(itemsOfType, now) : itemsOfType;
  const visibleIds = visibleItems.map(({ id }) => id);
  const freeIds = visibleIds.filter((id) => availability?.get(id)?.status === "free");
  const orderedItems = [...visibleItems].sort(
    (a, b) => Number(freeIds.includes(b.id)) - Number(freeIds.includes(a.id)),
  );

  // Reselecting the item of a stored line restores that line, and with it its price.
  const createLine: CreateLine = useCallback(
    (fleetItemId) => {
      const storedLine = defaultValues?.lines?.find((line) => line?.fleetItemId === fleetItemId);
      const isInUse = getValues("lines").some((line) => line.id === storedLine?.id);
      return { id: isInUse ? undefined : storedLine?.id, fleetItemId, durationMinutes, offsetMs };
    },
    [defaultValues, durationMinutes, getValues, offsetMs],
  );

  const toggleItem = useCallback(
    (fleetItemId: string) => {
      Keyboard.dismiss();
      playHaptic("selection");
      const previousLines = getValues("lines");
      const newLines = toggleFleetItem(previousLines, fleetItemId, createLine);
      setLines(newLines);
      const isBusy = availability !== undefined && availability.get(fleetItemId)?.status !== "free";
      if (isBusy && newLines.length > previousLines.length) onSelectBusy();
    },
    [availability, createLine, getValues, onSelectBusy, setLines],
  );

  const endsAt = formatters.toDateTime(startsAt).plus({ minutes: durationMinutes });
  const selectedCount = lines.filter((line) => visibleIds.includes(line.fleetItemId)).length;

  return (
    <Column gap="sm">
      <View style={styles.title}>
        <SectionTitle
          title={`Craft for ${formatters.formatTimeRange(startsAt, endsAt)}`}
          detail={availability && `${freeIds.length} free`}
        />
      </View>
      {linesError && (
        <Text role="alert" variant="caption" color="error">
          {linesError}
        </Text>
      )}
      {availabilityQuery.isError && (
        <Banner
          tone="warning"
          message="Prices and free craft didn’t load."
          action={{ label: "Retry", onPress: availabilityQuery.refetch }}
        />
      )}
      {types.length > 1 && fleetItems.length > types.length && (
        <ChoiceRow
          choices={[undefined, ...types].map((type) => ({
            label: type ? FLEET_ITEM_TYPE_LABELS[type].plural : "All",
            isSelected: type === typeFilter,
            onPress: () => setTypeFilter(type),
          }))}
        />
      )}
      {typeFilter && freeIds.length > 1 && (
        <CountChoices
          type={typeFilter}
          maxCount={Math.min(freeIds.length, MAX_QUICK_COUNT)}
          selectedCount={selectedCount}
          onSelect={(count) =>
            setLines(selectCount(lines, { typeIds: visibleIds, freeIds, count }, createLine))
          }
        />
      )}
      <View style={styles.grid}>
        {orderedItems.map((fleetItem) => {
          if (availabilityQuery.isLoading) return <FleetTileSkeleton key={fleetItem.id} />;
          const entry = availability?.get(fleetItem.id);
          const line = lines.find(({ fleetItemId }) => fleetItemId === fleetItem.id);
          const isOverdue = startsToday && isFleetItemOverdue(fleetItem, now);
          const caption = entry && describeAvailability(entry, { startsAt, isOverdue }, formatters);
          return (
            <FleetTile
              key={fleetItem.id}
              fleetItem={fleetItem}
              caption={line?.isOut ? "Out now" : caption}
              isBusy={entry !== undefined && entry.status !== "free"}
              isSelected={line !== undefined}
              hasConflict={
                line !== undefined &&
                conflicts.some(({ fleetItemId }) => fleetItemId === fleetItem.id)
              }
              disabled={line ? line.isOut === true : fleetItem.status === "maintenance"}
              onToggle={toggleItem}
            />
          );
        })}
      </View>
    </Column>
  );
}

interface CountChoicesProps {
  type: FleetItemType;
  maxCount: number;
  selectedCount: number;
  onSelect: (count: number) => void;
}

/** "2 kayaks", "3 kayaks" and so on, up to the number that are free. */
function CountChoices({ type, maxCount, selectedCount, onSelect }: CountChoicesProps) {
  const noun = type === "other" ? "craft" : FLEET_ITEM_TYPE_LABELS[type].plural.toLowerCase();
  const counts = Array.from({ length: maxCount - 1 }, (_, index) => index + 2);
  return (
    <ChoiceRow
      key={type}
      leading={
        <Text variant="label" color="muted">
          Pick any
        </Text>
      }
      choices={counts.map((count) => ({
        label: `${count} ${noun}`,
        isSelected: count === selectedCount,
        onPress: () => onSelect(count),
      }))}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
});
