import { useEffect, useRef } from "preact/hooks";

import { Button } from "../../shared/button";
import { ChipGroup } from "../../shared/chip-group";
import { formatTime } from "../../shared/format";
import { Notice } from "../../shared/notice";
import { Skeleton } from "../../shared/skeleton";
import { useQuery } from "../../shared/use-query";
import { listSlots, type SlotSearch } from "../api";
import { findNearestTimes } from "../dates";

const NEAREST_TIME_COUNT = 3;

type NearestTimesProps = {
  search: SlotSearch;
  timeZone: string;
  unavailableStartsAt: string;
  value: string;
  onChange: (startsAt: string) => void;
  onShowAll: () => void;
};

/** Shown when the chosen time was taken while the customer was typing. */
export function NearestTimes({
  search,
  timeZone,
  unavailableStartsAt,
  value,
  onChange,
  onShowAll,
}: NearestTimesProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const slots = useQuery(unavailableStartsAt, () => listSlots(search));
  const times = findNearestTimes(
    (slots.data ?? []).map((slot) => slot.startsAt),
    unavailableStartsAt,
    NEAREST_TIME_COUNT,
  );

  useEffect(() => containerRef.current?.focus(), [unavailableStartsAt]);

  return (
    <div ref={containerRef} className="stack nearest-times" tabIndex={-1}>
      <Notice
        tone="warning"
        title={`${formatTime(unavailableStartsAt, timeZone)} is no longer available.`}
      >
        We kept your details. {times.length > 0 && "Pick one of the nearest times."}
      </Notice>
      {slots.isLoading && <Skeleton heights={[44]} />}
      {times.length > 0 && (
        <ChipGroup
          label="Nearest times"
          className="slot-grid"
          value={value}
          onChange={onChange}
          options={times.map((time) => ({ value: time, label: formatTime(time, timeZone) }))}
        />
      )}
      <Button variant="link" onClick={onShowAll}>
        See other times and craft
      </Button>
    </div>
  );
}
