import { Card, ListGroup, ListRow, Sheet } from "@/components/ui";

import { Legend } from "../grid/legend";

export function LegendSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Legend">
      <Card>
        <Legend view="day" />
      </Card>
      <ListGroup>
        <ListRow
          icon="gesture-tap"
          title="Tap a free slot"
          subtitle="Books that craft at that time"
        />
        <ListRow
          icon="gesture-tap-hold"
          title="Hold a rental, then drag"
          subtitle="Moves it to another time or craft"
        />
        <ListRow
          icon="gesture-swipe-horizontal"
          title="Swipe past the last hour"
          subtitle="Opens the next day. Swipe the dates to change week."
        />
      </ListGroup>
    </Sheet>
  );
}
