import { Fragment, useState, type ReactNode } from "react";

import { Button, Divider } from "@/components/ui";

const COLLAPSED_ITEM_COUNT = 5;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  /** Plural noun for the button, as in "Show all 12 bookings". */
  noun: string;
  renderItem: (item: Item) => ReactNode;
}

/** Divided rows for use inside a card. Rows keep no state, since they are keyed by index. */
export function ExpandableList<Item>({ items, noun, renderItem }: ExpandableListProps<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = items.length > COLLAPSED_ITEM_COUNT + 1;
  const visibleItems = isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_ITEM_COUNT) : items;
  return (
    <>
      {visibleItems.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {isCollapsible && (
        <>
          <Divider />
          <Button
            variant="link"
            label={isExpanded ? "Show fewer" : `Show all ${items.length} ${noun}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </>
  );
}
