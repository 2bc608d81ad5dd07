import { useRef } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import {
  Banner,
  Column,
  IconButton,
  QueryState,
  Screen,
  showToast,
  Skeleton,
  TabHeader,
} from "@/components/ui";
import {
  useAssistantMessagesQuery,
  useClearConversationMutation,
  useSendAssistantMessageMutation,
} from "@/hooks/use-assistant";
import { useIsOwner } from "@/hooks/use-session";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import { useServices } from "@/lib/services";

import { TypingBubble, UserBubble } from "./bubbles";
import { Composer, type ComposerHandle } from "./composer";
import { MessageList } from "./message-list";
import type { Suggestion } from "./suggestions";
import { useSuggestionGroups, Welcome } from "./welcome";

const SEND_ERROR_MESSAGES: ErrorMessages = {
  network_error: "Not sent. Check your connection.",
  assistant_unavailable: "The assistant didn’t answer. Nothing was changed.",
};

export function AssistantScreen() {
  const { dialogs } = useServices();
  const isOwner = useIsOwner();
  const composerRef = useRef<ComposerHandle>(null);
  const messagesQuery = useAssistantMessagesQuery();
  const sendMessage = useSendAssistantMessageMutation();
  const clearConversation = useClearConversationMutation();
  const suggestions = useSuggestionGroups().flatMap((group) => group.suggestions);
  const hasMessages = Boolean(messagesQuery.data?.length);

  function sendText(text: string) {
    sendMessage.mutate(text, {
      onSuccess: (reply) => AccessibilityInfo.announceForAccessibility(reply.text),
    });
  }

  function selectSuggestion({ text, isTemplate }: Suggestion) {
    if (isTemplate) composerRef.current?.editText(text);
    else sendText(text);
  }

  async function confirmClear() {
    const isConfirmed = await dialogs.confirm({
      title: "Clear this conversation?",
      message: "Drafts you haven’t applied go with it. Changes you applied stay.",
      confirmLabel: "Clear",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    clearConversation.mutate(undefined, {
      onSuccess: () => sendMessage.reset(),
      onError: (error) => showToast({ tone: "error", message: getErrorMessage(error) }),
    });
  }

  const outgoing = (sendMessage.isPending || sendMessage.isError) && (
    <>
      <UserBubble text={sendMessage.variables} />
      {sendMessage.isPending ? (
        <TypingBubble />
      ) : (
        <Banner
          tone="error"
          message={getErrorMessage(sendMessage.error, SEND_ERROR_MESSAGES)}
          action={{ label: "Try again", onPress: () => sendText(sendMessage.variables) }}
        />
      )}
    </>
  );

  const header = (
    <TabHeader
      title="Assistant"
      subtitle={isOwner ? "Nothing changes until you tap Apply" : "Answers from your bookings"}
      actions={
        hasMessages && (
          <IconButton
            variant="header"
            icon="broom"
            label="Clear conversation"
            disabled={sendMessage.isPending || clearConversation.isPending}
            onPress={() => void confirmClear()}
          />
        )
      }
    />
  );
  const composer = (
    <Composer
      ref={composerRef}
      suggestions={hasMessages ? suggestions : []}
      isDisabled={sendMessage.isPending || !messagesQuery.data}
      onSend={sendText}
      onSelectSuggestion={selectSuggestion}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen scroll={false} header={header} footer={composer}>
        <QueryState padded query={messagesQuery} skeleton={<ConversationSkeleton />}>
          {(messages) =>
            hasMessages || outgoing ? (
              <MessageList
                messages={messages}
                outgoing={outgoing}
                newReplyId={sendMessage.data?.id}
                isLoadingEarlier={messagesQuery.isFetchingNextPage}
                onReachEarliest={() => {
                  if (messagesQuery.hasNextPage && !messagesQuery.isFetching) {
                    void messagesQuery.fetchNextPage();
                  }
                }}
              />
            ) : (
              <Welcome onSelect={selectSuggestion} />
            )
          }
        </QueryState>
      </Screen>
    </KeyboardAvoidingView>
  );
}

function ConversationSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {[64, 120].map((replyHeight) => (
        <Column key={replyHeight} gap="md">
          <Column align="flex-end">
            <Skeleton width="50%" height={40} radius={18} />
          </Column>
          <Skeleton width="80%" height={replyHeight} radius={18} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
