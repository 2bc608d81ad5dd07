import { formatCount } from "../../../lib/text";
import { Button } from "../../shared/button";
import { Card } from "../../shared/card";
import { FleetIcon } from "../../shared/fleet-icon";
import { formatDate, formatTime } from "../../shared/format";
import { Icon } from "../../shared/icon";
import { calendarIcon, chevronRightIcon } from "../../shared/icons";
import { Skeleton } from "../../shared/skeleton";
import { useQuery } from "../../shared/use-query";
import { type FleetItem, getAlternatives, type SlotSearch, type WidgetConfig } from "../api";
import type { UpdateDraft } from "../draft";
import { BusinessContact } from "./business-contact";
import { InlineLoadError } from "./load-error";

type AlternativesProps = {
  config: WidgetConfig;
  fleetItems: FleetItem[];
  search: SlotSearch;
  updateDraft: UpdateDraft;
};

/** For a day without slots: other fleet items of the same type, then the next free day. */
export function Alternatives({ config, fleetItems, search, updateDraft }: AlternativesProps) {
  const { data, error, refetch } = useQuery(JSON.stringify(search), () => getAlternatives(search));
  if (error) return <InlineLoadError error={error} onRetry={refetch} />;
  if (!data) return <Skeleton heights={[148]} />;

  const { options, nextAvailableDate } = data;
  return (
    <Card title="No times left on this day">
      {options.length > 0 && <p className="caption">These are still free:</p>}
      {options.map(({ fleetItemIds, firstStartsAt, slotCount }) => {
        const items = fleetItems.filter((item) => fleetItemIds.includes(item.id));
        return (
          <button
            key={fleetItemIds.join()}
            className="choice row alternative"
            type="button"
            onClick={() => updateDraft({ fleetItemIds })}
          >
            {items[0] && <FleetIcon type={items[0].type} />}
            <span className="grow text-lines">
              <strong>{items.map((item) => item.name).join(" + ")}</strong>{" "}
              <span className="caption">
                {formatCount(slotCount, "time")} from {formatTime(firstStartsAt, config.timeZone)}
              </span>
            </span>
            <Icon path={chevronRightIcon} />
          </button>
        );
      })}
      {nextAvailableDate ? (
        <Button
          variant="secondary"
          icon={calendarIcon}
          onClick={() => updateDraft({ date: nextAvailableDate })}
        >
          Next free day:{" "}
          {formatDate(nextAvailableDate, { weekday: "short", month: "short", day: "numeric" })}
        </Button>
      ) : (
        <>
          <p className="caption">
            No later day is free either. Try a shorter time or other craft, or get in touch.
          </p>
          <BusinessContact config={config} />
        </>
      )}
    </Card>
  );
}
