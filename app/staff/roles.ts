import type { StaffRole } from "@/hooks/use-staff";

export const ROLE_LABELS: Record<StaffRole, string> = { owner: "Owner", staff: "Staff" };

export const ROLE_OPTIONS = [
  {
    value: "staff",
    label: ROLE_LABELS.staff,
    description: "Takes bookings, payments and waivers, and checks craft out and in.",
  },
  {
    value: "owner",
    label: ROLE_LABELS.owner,
    description: "Also changes prices, settings and staff, gives refunds and sees reports.",
  },
] as const;
