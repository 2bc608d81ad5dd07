import type { ScreenProps } from "@/app/navigation/types";
import { BookingLoader } from "@/components/booking-loader";
import { Banner, FormScreen } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { BookingDetail } from "@/lib/api/schema";
import { formatLateness, getOverdueMinutes } from "@/lib/booking-status";

import { BalanceNotice } from "./balance-notice";
import { findInspection } from "./findings";
import { FindingsFields } from "./findings-fields";
import { InspectAllButton, NothingToDoScreen } from "./flow-parts";
import { LineCard } from "./line-card";
import { listSuggestedCharges } from "./suggested-charges";
import { useInspectionFlow } from "./use-inspection-flow";

const TITLE = "Check in";

export function CheckInScreen({ navigation, route }: ScreenProps<"CheckIn">) {
  const { bookingId, lineId } = route.params;

  function leaveScreen(savedBooking?: BookingDetail) {
    if (savedBooking && listSuggestedCharges(savedBooking).length > 0) {
      navigation.replace("ExtraCharges", { bookingId });
    } else {
      navigation.goBack();
    }
  }

  return (
    <BookingLoader title={TITLE} bookingId={bookingId}>
      {(booking) => <CheckInForm booking={booking} firstLineId={lineId} onFinished={leaveScreen} />}
    </BookingLoader>
  );
}

interface CheckInFormProps {
  booking: BookingDetail;
  firstLineId?: string;
  onFinished: (savedBooking?: BookingDetail) => void;
}

function CheckInForm({ booking, firstLineId, onFinished }: CheckInFormProps) {
  const now = useNow();
  const { formatTime } = useFormatters();
  const flow = useInspectionFlow({ booking, phase: "in", firstLineId, onFinished });
  if (!flow) return <NothingToDoScreen title={TITLE} message="No craft is out on this booking." />;
  const { line } = flow;
  const checkOut = findInspection(booking, line, "out");
  const lateMinutes = getOverdueMinutes([line], now);

  return (
    <FormScreen key={line.id} title={TITLE} {...flow.submitProps}>
      <LineCard line={line} progress={flow.progress} checkOut={checkOut} />
      {lateMinutes > 0 && (
        <Banner
          tone="error"
          icon="clock-alert-outline"
          message={`${formatLateness(lateMinutes)}. It was due back at ${formatTime(line.endsAt)}.`}
        />
      )}
      <InspectAllButton flow={flow} verb="check in" />
      <FindingsFields
        line={line}
        findings={flow.findings}
        checkOut={checkOut}
        onChange={flow.changeFindings}
      />
      <BalanceNotice booking={booking} />
    </FormScreen>
  );
}
