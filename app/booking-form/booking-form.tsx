import { zodResolver } from "@hookform/resolvers/zod";
import { useCallback, useEffect } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Banner, Column, FormScreen, SectionTitle } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useQuoteQuery } from "@/hooks/use-availability";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { BookingDetail } from "@/lib/api/schema";
import { BOOKING_ERROR_MESSAGES } from "@/lib/booking-conflicts";

import { ConflictPanel } from "./conflict-panel";
import { CustomerSection } from "./customer-section";
import { DurationPicker } from "./duration-picker";
import { ExtrasSection } from "./extras-section";
import { FleetGrid } from "./fleet-grid";
import { createBookingFormSchema, type BookingFormValues } from "./form-values";
import { buildQuoteRequest } from "./requests";
import { SelectedLines } from "./selected-lines";
import { StartPicker } from "./start-picker";
import { TotalSummary } from "./total-summary";
import { useDeliveryZone } from "./use-delivery-zone";
import { useSectionScroll } from "./use-section-scroll";
import { useSubmitBooking } from "./use-submit-booking";

interface BookingFormProps {
  title: string;
  initialValues: BookingFormValues;
  /** The items that are not retired. */
  fleetItems: FleetItem[];
  editedBooking?: BookingDetail;
  /** Set while the server has a newer version than `editedBooking`. */
  onLoadLatest?: () => void;
}

/** The names and capacities of the fleet, and of the booking's items that have left it. */
function indexFleetItems(fleetItems: FleetItem[], booking: BookingDetail | undefined) {
  const storedItems = (booking?.lines ?? []).map((line) => ({
    id: line.fleetItemId,
    name: line.fleetItemName,
    capacity: line.capacity,
  }));
  return new Map([...storedItems, ...fleetItems].map((item) => [item.id, item]));
}

export function BookingForm({
  title,
  initialValues,
  fleetItems,
  editedBooking,
  onLoadLatest,
}: BookingFormProps) {
  const { parsePhone, formatDate, formatDateTime, toDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const now = useNow().toJSDate().toISOString();
  const form = useForm<BookingFormValues>({
    resolver: zodResolver(createBookingFormSchema(parsePhone)),
    defaultValues: initialValues,
  });
  const { control } = form;
  const [chosenStart, lines] = useWatch({ control, name: ["startsAt", "lines"] });
  const startsAt = chosenStart ?? now;
  const { zoneId } = useDeliveryZone(control);

  const itemsById = indexFleetItems(fleetItems, editedBooking);
  const returnedLines = editedBooking?.lines.filter((line) => line.state === "returned") ?? [];
  const maxRiderCount = [...lines, ...returnedLines].reduce(
    (sum, line) => sum + (itemsById.get(line.fleetItemId)?.capacity ?? 0),
    0,
  );

  const { scrollRef, contentRef, scrollToSection, getSectionProps } = useSectionScroll();
  const showConflicts = useCallback(() => scrollToSection("conflicts"), [scrollToSection]);
  const {
    submit,
    isSaving,
    storedBookingId: bookingId,
    isUnanswered,
    isConflictError,
    errorMessage,
  } = useSubmitBooking(form, { editedBooking, now, maxRiderCount, scrollToSection });

  const quoteRequest = buildQuoteRequest({ bookingId, startsAt, lines, zoneId });
  const quoteQuery = useQuoteQuery(quoteRequest);
  const quote = quoteQuery.data;
  // An unanswered save may be stored already, and would conflict with itself.
  const conflicts = (isUnanswered ? [] : (quote?.conflicts ?? [])).filter(({ fleetItemId }) =>
    lines.some((line) => line.fleetItemId === fleetItemId),
  );

  const isOutdated = onLoadLatest !== undefined && !isSaving;
  const { isDirty } = form.formState;
  useEffect(() => {
    if (isOutdated && !isDirty) onLoadLatest();
  }, [isDirty, isOutdated, onLoadLatest]);

  // A line that is added to a rental under way starts now.
  const hasStarted = editedBooking?.status === "checked_out";
  const newLineOffsetMs = hasStarted ? Math.max(Date.parse(now) - Date.parse(startsAt), 0) : 0;

  function describeStart(): string | undefined {
    if (hasStarted) return `Started ${formatDateTime(startsAt)}`;
    if (!chosenStart) return undefined;
    return formatDate(
      chosenStart,
      toDateTime(chosenStart).year === toDateTime(now).year ? "long" : "full",
    );
  }

  function getBarMessage(): string | null {
    if (!isOnline)
      return editedBooking
        ? "You’re offline. Changes need a connection."
        : "You’re offline. New bookings need a connection.";
    if (errorMessage) return isConflictError && conflicts.length > 0 ? null : errorMessage;
    return quoteQuery.error && getErrorMessage(quoteQuery.error, BOOKING_ERROR_MESSAGES);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        submitLabel="Save booking"
        onSubmit={submit}
        isSubmitting={isSaving}
        isSubmitDisabled={!isOnline}
        error={getBarMessage()}
        summary={
          <TotalSummary
            lineCount={lines.length + returnedLines.length}
            quote={quote}
            isOutdated={quoteQuery.isPlaceholderData}
            hasConflict={conflicts.length > 0}
          />
        }
        scrollRef={scrollRef}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <View {...getSectionProps("customer")} style={styles.section}>
            {isOutdated && (
              <Banner
                tone="warning"
                message="Someone else has changed this booking since you opened it."
                action={{ label: "Start again from their version", onPress: onLoadLatest }}
              />
            )}
            <CustomerSection />
          </View>
          <SectionTitle title={hasStarted ? "Length" : "When"} detail={describeStart()} />
          <Column gap="sm">
            {!hasStarted && <StartPicker isEditing={editedBooking !== undefined} />}
            <DurationPicker fleetItems={fleetItems} startsAt={startsAt} />
          </Column>
          <View {...getSectionProps("fleet")}>
            <FleetGrid
              fleetItems={fleetItems}
              bookingId={bookingId}
              startsAt={newLineOffsetMs > 0 ? now : startsAt}
              offsetMs={newLineOffsetMs}
              conflicts={conflicts}
              onSelectBusy={showConflicts}
            />
          </View>
          {quoteRequest && conflicts.length > 0 && (
            <View {...getSectionProps("conflicts")}>
              <ConflictPanel conflicts={conflicts} request={quoteRequest} />
            </View>
          )}
          <SelectedLines
            fleetItems={fleetItems}
            itemsById={itemsById}
            startsAt={startsAt}
            quote={quote}
          />
          <View {...getSectionProps("extras")} style={styles.section}>
            <ExtrasSection maxRiderCount={maxRiderCount} storedDelivery={editedBooking?.delivery} />
          </View>
        </View>
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md }, section: { gap: spacing.md } });
