import type { FetchStatus } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";

import { ErrorState, OfflineState } from "./empty-state";
import { ListSkeleton } from "./skeleton";

export interface QueryStatus<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryStatus<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Gives the placeholder states a scrolling gutter, for use in an unpadded screen body. */
  padded?: boolean;
}

/** Renders the data when there is any, even if stale; otherwise the state that explains why not. */
export function QueryState<Data>({
  query,
  children,
  skeleton = <ListSkeleton />,
  isEmpty,
  empty,
  padded = false,
}: QueryStateProps<Data>) {
  const { data, error, fetchStatus, refetch } = query;
  if (data !== undefined && !isEmpty?.(data)) return children(data);

  function renderPlaceholder() {
    if (data !== undefined) return empty;
    if (fetchStatus === "paused") return <OfflineState />;
    if (error && fetchStatus === "idle")
      return <ErrorState error={error} onRetry={() => void refetch()} />;
    return skeleton;
  }

  if (!padded) return renderPlaceholder();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.padded}
    >
      {renderPlaceholder()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  padded: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
