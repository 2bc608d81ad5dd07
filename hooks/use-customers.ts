import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type {
  CustomerCreate,
  CustomerDetail,
  CustomerSummary,
  CustomerUpdate,
} from "@/lib/api/schema";

import { useIdempotentRequest } from "./use-idempotent-request";

const PAGE_SIZE = 30;

/** The best matches by name, phone or email; the most recent customers for a blank `search`. */
export function useCustomerSearchQuery(search: string, { enabled = true } = {}) {
  return useQuery({
    queryKey: ["customers", "search", search],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/customers", { params: { query: { search } }, signal })),
    placeholderData: keepPreviousData,
    enabled,
  });
}

/** A customer who moves between pages while they are being fetched would appear twice. */
function mergePages({ pages }: { pages: CustomerSummary[][] }): CustomerSummary[] {
  return [...new Map(pages.flat().map((customer) => [customer.id, customer])).values()];
}

export function useCustomerListQuery(search: string) {
  return useInfiniteQuery({
    queryKey: ["customers", "list", search],
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(
        api.GET("/customers", {
          params: { query: { search, limit: PAGE_SIZE, offset: pageParam } },
          signal,
        }),
      ),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
    select: mergePages,
    placeholderData: keepPreviousData,
  });
}

export function useCustomerQuery(id: string | undefined) {
  return useQuery({
    queryKey: ["customers", "detail", id],
    queryFn: id
      ? ({ signal }) =>
          unwrapResponse(api.GET("/customers/{id}", { params: { path: { id } }, signal }))
      : skipToken,
  });
}

function useStoreCustomer() {
  const queryClient = useQueryClient();
  return (customer: CustomerDetail) => {
    queryClient.setQueryData(["customers", "detail", customer.id], customer);
    void queryClient.invalidateQueries({ queryKey: ["customers", "list"] });
    void queryClient.invalidateQueries({ queryKey: ["customers", "search"] });
  };
}

export function useCreateCustomerMutation() {
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: (body: CustomerCreate) =>
      sendIdempotently(body, (headers) =>
        unwrapResponse(api.POST("/customers", { body, headers })),
      ),
    onSuccess: useStoreCustomer(),
  });
}

export function useUpdateCustomerMutation() {
  return useMutation({
    mutationFn: ({ id, changes }: { id: string; changes: CustomerUpdate }) =>
      unwrapResponse(api.PATCH("/customers/{id}", { params: { path: { id } }, body: changes })),
    onSuccess: useStoreCustomer(),
  });
}

export function useDeleteCustomerMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE("/customers/{id}", { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ["customers", "list"] }),
  });
}
