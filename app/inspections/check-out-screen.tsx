import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { ScreenProps } from "@/app/navigation/types";
import { BookingLoader } from "@/components/booking-loader";
import { Banner, FormScreen } from "@/components/ui";
import { useNow } from "@/hooks/use-now";
import { useIsOwner } from "@/hooks/use-session";
import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { formatCount } from "@/lib/text";

import { BalanceNotice } from "./balance-notice";
import { DropLineButton } from "./drop-line-button";
import { FindingsFields } from "./findings-fields";
import { InspectAllButton, NothingToDoScreen } from "./flow-parts";
import { HeadCountCard } from "./head-count-card";
import { LineCard } from "./line-card";
import { getDefaultTiming, isOffSchedule, type Timing } from "./start-timing";
import { StillOutNotice } from "./still-out-notice";
import { TimingChoice } from "./timing-choice";
import { useInspectionFlow } from "./use-inspection-flow";
import { WaiverOverride } from "./waiver-override";

const TITLE = "Check out";

export function CheckOutScreen({ route }: ScreenProps<"CheckOut">) {
  const { bookingId, lineId } = route.params;
  return (
    <BookingLoader title={TITLE} bookingId={bookingId}>
      {(booking) => <CheckOutForm booking={booking} firstLineId={lineId} />}
    </BookingLoader>
  );
}

function CheckOutForm({ booking, firstLineId }: { booking: BookingDetail; firstLineId?: string }) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const now = useNow();
  const [countedRiders, setCountedRiders] = useState<number>();
  const [chosenTiming, setChosenTiming] = useState<Timing>();
  const [overrideReason, setOverrideReason] = useState<string>();
  const riderCount = countedRiders ?? booking.riderCount;
  const missingCount = riderCount - booking.signedWaiverCount;

  const getTiming = (line: BookingLineDetail): Timing =>
    isOffSchedule(line, now)
      ? (chosenTiming ?? getDefaultTiming(booking, line, now))
      : "keep_return_time";

  const flow = useInspectionFlow({
    booking,
    phase: "out",
    firstLineId,
    getRequestFields: (line) => ({ riderCount, overrideReason, timing: getTiming(line) }),
    onFinished: () => navigation.goBack(),
  });
  if (!flow) return <NothingToDoScreen title={TITLE} message="No craft is waiting to go out." />;
  const { line } = flow;
  const headCount = (
    <HeadCountCard booking={booking} riderCount={riderCount} onChange={setCountedRiders} />
  );
  const dropLineButton = (
    <DropLineButton
      booking={booking}
      line={line}
      onDropped={() => {
        setCountedRiders(undefined);
        flow.skipLine();
      }}
    />
  );

  if (missingCount > 0 && overrideReason === undefined) {
    return (
      <FormScreen
        title={TITLE}
        submitLabel="Sign waiver"
        onSubmit={() =>
          navigation.navigate("SignWaiver", {
            bookingId: booking.id,
            nextRoute: "CheckOut",
            riderCount,
          })
        }
      >
        <LineCard line={line} progress={flow.progress} />
        <StillOutNotice line={line} />
        <Banner
          tone="warning"
          icon="draw"
          title={`${formatCount(missingCount, "rider hasn’t", "riders haven’t")} signed`}
          message="Every rider signs the waiver before anything goes out."
        />
        {headCount}
        <BalanceNotice booking={booking} />
        {isOwner && <WaiverOverride onOverride={setOverrideReason} />}
        {dropLineButton}
      </FormScreen>
    );
  }

  return (
    <FormScreen key={line.id} title={TITLE} {...flow.submitProps}>
      <LineCard line={line} progress={flow.progress} />
      <StillOutNotice line={line} />
      <BalanceNotice booking={booking} />
      {missingCount > 0 && (
        <Banner
          tone="warning"
          title="Going out without all waivers"
          message={overrideReason ?? ""}
        />
      )}
      {booking.status !== "checked_out" && headCount}
      {isOffSchedule(line, now) && (
        <TimingChoice line={line} value={getTiming(line)} onChange={setChosenTiming} />
      )}
      <InspectAllButton flow={flow} verb="check out" />
      <FindingsFields line={line} findings={flow.findings} onChange={flow.changeFindings} />
      {dropLineButton}
    </FormScreen>
  );
}
