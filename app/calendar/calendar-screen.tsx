import { useCallback, useEffect, useMemo, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

import type { TabScreenProps } from "@/app/navigation/types";
import { AddButton, EmptyState, QueryState, Screen } from "@/components/ui";
import { useNeighborPrefetch } from "@/hooks/use-calendar";
import { useFleetItemsQuery } from "@/hooks/use-fleet-items";
import { useToday } from "@/hooks/use-now";
import { useIsOwner } from "@/hooks/use-session";
import { shiftPeriod, type CalendarView, type PeriodDirection } from "@/lib/calendar-periods";
import type { FleetItemType } from "@/lib/fleet-item-types";

import { CalendarHeader } from "./calendar-header";
import { DayView } from "./day/day-view";
import { MonthView } from "./month/month-view";
import { WeekView } from "./week/week-view";

export function CalendarScreen({ navigation, route }: TabScreenProps<"Calendar">) {
  const today = useToday();
  const isOwner = useIsOwner();
  const fleetQuery = useFleetItemsQuery();
  const scrollY = useSharedValue(0);
  const [view, setView] = useState<CalendarView>("day");
  // Null follows the current date across midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [selectedType, setSelectedType] = useState<FleetItemType>();
  const [todayPressCount, setTodayPressCount] = useState(0);

  const requestedDate = route.params?.date;
  if (requestedDate && requestedDate !== selectedDate) {
    setSelectedDate(requestedDate);
    setView("day");
  }
  useEffect(() => {
    if (requestedDate) navigation.setParams({ date: undefined });
  }, [navigation, requestedDate]);

  const date = selectedDate ?? today;
  const allFleetItems = useMemo(() => fleetQuery.data ?? [], [fleetQuery.data]);
  const type = allFleetItems.some((item) => item.type === selectedType) ? selectedType : undefined;
  const fleetItems = useMemo(
    () => allFleetItems.filter((item) => !type || item.type === type),
    [allFleetItems, type],
  );
  useNeighborPrefetch(view, date, type);

  const openDay = useCallback((day: string) => {
    setSelectedDate(day);
    setView("day");
  }, []);
  const showAdjacentPeriod = useCallback(
    (direction: PeriodDirection) =>
      setSelectedDate((current) => shiftPeriod(view, current ?? today, direction)),
    [today, view],
  );

  function showToday() {
    setSelectedDate(null);
    setTodayPressCount((count) => count + 1);
  }

  function changeType(newType: FleetItemType | undefined) {
    if (newType !== type) scrollY.set(0);
    setSelectedType(newType);
  }

  const viewProps = {
    date,
    type,
    fleetItems,
    scrollY,
    onDateChange: setSelectedDate,
    onOpenDay: openDay,
    onSwipe: showAdjacentPeriod,
  };
  return (
    <Screen
      scroll={false}
      header={
        <CalendarHeader
          view={view}
          date={date}
          type={type}
          fleetItems={allFleetItems}
          onViewChange={setView}
          onDateChange={setSelectedDate}
          onTodayPress={showToday}
          onTypeChange={changeType}
        />
      }
      floating={
        allFleetItems.length > 0 && (
          <AddButton
            label="New booking"
            onPress={() => navigation.navigate("BookingForm", { date })}
          />
        )
      }
    >
      <QueryState
        padded
        query={fleetQuery}
        isEmpty={(items) => items.length === 0}
        empty={
          <EmptyState
            illustration="jet_ski"
            title="No craft yet"
            message={
              isOwner
                ? "Each craft you add gets its own row here, with its bookings."
                : "Once an owner adds craft, their bookings show here."
            }
            action={
              isOwner
                ? {
                    label: "Add your first craft",
                    onPress: () => navigation.navigate("FleetItemForm"),
                  }
                : undefined
            }
          />
        }
      >
        {() => (
          <>
            {view === "day" && <DayView key={type} resetCount={todayPressCount} {...viewProps} />}
            {view === "week" && <WeekView key={type} {...viewProps} />}
            {view === "month" && <MonthView {...viewProps} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
