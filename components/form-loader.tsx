import { useState, type ReactNode } from "react";

import { EmptyState, FormSkeleton, QueryState, Screen, StackHeader, type QueryStatus } from "./ui";

interface FormLoaderProps<Data, Item> {
  title: string;
  query: QueryStatus<Data>;
  /** Picks the record to edit. Undefined means that it no longer exists. */
  select: (data: Data) => Item | undefined;
  children: (item: Item) => ReactNode;
}

/**
 * Renders an edit form once its record has loaded. The form keeps that first snapshot, so a
 * background refetch or a deletion never replaces what the user is typing.
 */
export function FormLoader<Data, Item>({
  title,
  query,
  select,
  children,
}: FormLoaderProps<Data, Item>) {
  const loadedItem = query.data === undefined ? undefined : select(query.data);
  const [item, setItem] = useState(loadedItem);
  if (item !== undefined) return children(item);
  if (loadedItem !== undefined) setItem(loadedItem);

  return (
    <Screen header={<StackHeader title={title} leading="close" />}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            illustration="magnify"
            title="Not here any more"
            message="It may have been deleted on another device."
          />
        )}
      </QueryState>
    </Screen>
  );
}
