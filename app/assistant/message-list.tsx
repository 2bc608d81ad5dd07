import { useEffect, useRef, useState, type ReactNode } from "react";
import { ActivityIndicator, FlatList, StyleSheet } from "react-native";

import { Column, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";
import type { AssistantMessageResponse } from "@/lib/api/schema";

import { Message } from "./message";

/** Answers describe one moment, so a question asked after a longer pause gets a timestamp. */
const TIMESTAMP_GAP_MS = 15 * 60_000;

interface MessageListProps {
  /** Newest first. */
  messages: AssistantMessageResponse[];
  /** The message being sent, shown after the stored ones. */
  outgoing: ReactNode;
  /** The reply that has just arrived. If it is taller than the list, its start is shown. */
  newReplyId: string | undefined;
  isLoadingEarlier: boolean;
  onReachEarliest: () => void;
}

export function MessageList({
  messages,
  outgoing,
  newReplyId,
  isLoadingEarlier,
  onReachEarliest,
}: MessageListProps) {
  const { colors } = useTheme();
  const { formatRelativeDay, formatTime } = useFormatters();
  const listRef = useRef<FlatList<AssistantMessageResponse>>(null);
  const viewportHeight = useRef(0);
  const revealedReplyId = useRef<string>(undefined);
  const [newestLayout, setNewestLayout] = useState<{ id: string; height: number }>();
  const hasOutgoing = Boolean(outgoing);

  useEffect(() => {
    if (hasOutgoing) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [hasOutgoing]);

  useEffect(() => {
    if (!newestLayout || newestLayout.id !== newReplyId) return;
    if (revealedReplyId.current === newReplyId) return;
    revealedReplyId.current = newReplyId;
    const overflow = newestLayout.height + spacing.md - viewportHeight.current;
    listRef.current?.scrollToOffset({ offset: Math.max(overflow, 0), animated: false });
  }, [newestLayout, newReplyId]);

  function renderMessage({ item, index }: { item: AssistantMessageResponse; index: number }) {
    const previous = messages[index + 1];
    const hasTimestamp =
      !previous || Date.parse(item.createdAt) - Date.parse(previous.createdAt) > TIMESTAMP_GAP_MS;
    return (
      <Column
        gap="sm"
        style={styles.item}
        onLayout={({ nativeEvent }) => {
          if (index === 0) setNewestLayout({ id: item.id, height: nativeEvent.layout.height });
        }}
      >
        {hasTimestamp && (
          <Text variant="micro" color="muted" align="center">
            {formatRelativeDay(item.createdAt)}, {formatTime(item.createdAt)}
          </Text>
        )}
        <Message message={item} />
      </Column>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
      onEndReached={onReachEarliest}
      ListHeaderComponent={
        hasOutgoing ? (
          <Column gap="md" style={styles.item}>
            {outgoing}
          </Column>
        ) : null
      }
      ListFooterComponent={
        isLoadingEarlier ? (
          <ActivityIndicator aria-label="Loading earlier messages" color={colors.muted} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` starts a short conversation at the top.
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  item: { paddingVertical: 6 },
});
