import { Sheet } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { formatFleetItemNames } from "@/lib/booking-text";

import { getOpenLines } from "./booking-actions";
import { BookingMenu } from "./booking-menu";
import { CancellationForm } from "./cancellation-form";
import { ExtendForm } from "./extend-form";
import { SwapForm } from "./swap-form";

export type BookingSheet =
  { kind: "menu" | "extend" | "cancel" | "noShow" } | { kind: "swap"; line: BookingLineDetail };

interface BookingSheetsProps {
  booking: BookingDetail;
  sheet: BookingSheet | null;
  onChange: (sheet: BookingSheet | null) => void;
}

export function BookingSheets({ booking, sheet, onChange }: BookingSheetsProps) {
  const { formatTimeRange } = useFormatters();
  const onClose = () => onChange(null);
  const isNoShow = sheet?.kind === "noShow";
  return (
    <>
      <BookingMenu
        booking={booking}
        isOpen={sheet?.kind === "menu"}
        onClose={onClose}
        onOpenSheet={(kind) => onChange({ kind })}
      />
      <Sheet
        isOpen={sheet?.kind === "extend"}
        onClose={onClose}
        title="Extend rental"
        subtitle={formatFleetItemNames(getOpenLines(booking))}
      >
        <ExtendForm booking={booking} onClose={onClose} />
      </Sheet>
      <Sheet
        isOpen={sheet?.kind === "cancel" || isNoShow}
        onClose={onClose}
        title={isNoShow ? "Mark as a no-show?" : "Cancel this booking?"}
        subtitle={`This frees ${formatFleetItemNames(booking.lines)} and can’t be undone.`}
      >
        <CancellationForm booking={booking} isNoShow={isNoShow} onClose={onClose} />
      </Sheet>
      {sheet?.kind === "swap" && (
        <Sheet
          isOpen
          onClose={onClose}
          title={`Swap ${sheet.line.fleetItemName}`}
          subtitle={`Free for ${formatTimeRange(sheet.line.startsAt, sheet.line.endsAt)}`}
        >
          <SwapForm booking={booking} line={sheet.line} onClose={onClose} />
        </Sheet>
      )}
    </>
  );
}
