import type { NotificationResponse } from "@/lib/api/schema";

export function buildNotification(
  overrides: Partial<NotificationResponse> = {},
): NotificationResponse {
  return {
    id: "notification-1",
    kind: "booking_created",
    title: "New online booking",
    body: "Elena Sousa booked for 11:00 AM.",
    bookingId: "booking-1",
    createdAt: "2027-06-12T14:30:00Z",
    isRead: false,
    isMuted: false,
    ...overrides,
  };
}
