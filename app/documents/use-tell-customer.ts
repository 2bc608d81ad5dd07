import { showToast } from "@/components/ui";

export function useTellCustomer() {
  return (_bookingId: string, _kind: "confirmation" | "change" | "cancellation", message: string) =>
    showToast({ message });
}
