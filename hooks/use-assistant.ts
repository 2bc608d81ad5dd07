import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import { fetchWithTimeout } from "@/lib/api/fetch-with-timeout";
import type { AssistantMessageResponse } from "@/lib/api/schema";

import { useIdempotentRequest } from "./use-idempotent-request";

const MESSAGES_KEY = ["assistant", "messages"];
const PAGE_SIZE = 50;
/** Longer than the server's own limit for a self-hosted model. */
const REPLY_TIMEOUT_MS = 60_000;

/** Pages are newest first; the messages within a page are oldest first. */
type MessagePages = InfiniteData<AssistantMessageResponse[], number | undefined>;

function listNewestFirst({ pages }: MessagePages): AssistantMessageResponse[] {
  return pages.flatMap((page) => [...page].reverse());
}

export function useAssistantMessagesQuery() {
  return useInfiniteQuery({
    queryKey: MESSAGES_KEY,
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(
        api.GET("/assistant/messages", {
          params: { query: { beforeSequence: pageParam, limit: PAGE_SIZE } },
          signal,
        }),
      ),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => (page.length >= PAGE_SIZE ? page[0]?.sequence : undefined),
    select: listNewestFirst,
    // Only this user's own requests change the conversation.
    meta: { isLive: false },
  });
}

function useUpdateMessagePages() {
  const queryClient = useQueryClient();
  return (updatePage: (page: AssistantMessageResponse[], index: number) => typeof page) =>
    queryClient.setQueryData<MessagePages>(
      MESSAGES_KEY,
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
}

export function useSendAssistantMessageMutation() {
  const sendIdempotently = useIdempotentRequest();
  const updatePages = useUpdateMessagePages();
  return useMutation({
    mutationFn: (text: string) =>
      sendIdempotently(text, (headers) =>
        unwrapResponse(
          api.POST("/assistant/messages", {
            body: { text },
            headers,
            fetch: (request) => fetchWithTimeout(request, REPLY_TIMEOUT_MS),
          }),
        ),
      ),
    onSuccess: (reply, text) => {
      // The response holds only the reply; the stored question replaces this at the next fetch.
      const question: AssistantMessageResponse = {
        ...reply,
        id: `question-${reply.id}`,
        role: "user",
        text,
        bookings: [],
        proposal: null,
        proposalStatus: null,
      };
      updatePages((page, index) =>
        index > 0 || page.some(({ id }) => id === reply.id) ? page : [...page, question, reply],
      );
    },
  });
}

export function useResolveProposalMutation(messageId: string) {
  const queryClient = useQueryClient();
  const updatePages = useUpdateMessagePages();
  return useMutation({
    mutationFn: (action: "apply" | "discard") =>
      unwrapResponse(
        api.POST(`/assistant/messages/{id}/${action}`, { params: { path: { id: messageId } } }),
      ),
    onSuccess: (message) => {
      updatePages((page) => page.map((item) => (item.id === message.id ? message : item)));
      if (message.applied) {
        void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.isLive !== false });
      }
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: MESSAGES_KEY }),
  });
}

export function useClearConversationMutation() {
  const updatePages = useUpdateMessagePages();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE("/assistant/messages")),
    onSuccess: () => updatePages(() => []),
  });
}
