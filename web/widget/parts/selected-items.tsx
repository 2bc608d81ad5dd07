import { Button } from "../../shared/button";
import { FleetIcon } from "../../shared/fleet-icon";
import type { FleetItem } from "../api";
import { describeFleetItem } from "../labels";

type SelectedItemsProps = { fleetItems: FleetItem[]; onChange: () => void };

export function SelectedItems({ fleetItems, onChange }: SelectedItemsProps) {
  return (
    <div className="card stack selected-items">
      {fleetItems.map((item, index) => (
        <div key={item.id} className="row">
          <FleetIcon type={item.type} />
          <p className="grow text-lines">
            <strong>{item.name}</strong> <span className="caption">{describeFleetItem(item)}</span>
          </p>
          {index === 0 && (
            <Button variant="link" accessibleName="Change craft" onClick={onChange}>
              Change
            </Button>
          )}
        </div>
      ))}
    </div>
  );
}
