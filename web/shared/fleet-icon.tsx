import boat from "./fleet-icons/boat.svg?raw";
import jetSki from "./fleet-icons/jet-ski.svg?raw";
import kayak from "./fleet-icons/kayak.svg?raw";
import other from "./fleet-icons/other.svg?raw";
import paddleboard from "./fleet-icons/paddleboard.svg?raw";

const SVG_BY_TYPE = { jet_ski: jetSki, boat, kayak, paddleboard, other };

export function FleetIcon({ type }: { type: keyof typeof SVG_BY_TYPE }) {
  return (
    <span
      className="fleet-icon"
      aria-hidden="true"
      dangerouslySetInnerHTML={{ __html: SVG_BY_TYPE[type] }}
    />
  );
}
