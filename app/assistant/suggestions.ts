import type { IconName } from "@/components/ui";

export interface Suggestion {
  text: string;
  icon: IconName;
  /** Holds example values, so it is placed in the composer to edit instead of being sent. */
  isTemplate?: boolean;
}

export const QUESTION_SUGGESTIONS: Suggestion[] = [
  { text: "Who is still out?", icon: "waves" },
  { text: "What’s free right now?", icon: "calendar-search" },
  { text: "Tomorrow’s rentals", icon: "calendar-arrow-right" },
  { text: "Who owes money?", icon: "cash-clock" },
  { text: "Any unsigned waivers?", icon: "draw-pen" },
];

export const OWNER_QUESTION_SUGGESTIONS: Suggestion[] = [
  ...QUESTION_SUGGESTIONS,
  { text: "Payments this week", icon: "chart-bar" },
];

export const SETUP_SUGGESTIONS: Suggestion[] = [
  { text: "Add three paddleboards at 25/h", icon: "plus-circle-outline", isTemplate: true },
  { text: "Suggest price presets", icon: "tag-outline" },
  { text: "Add a delivery zone", icon: "truck-outline" },
  { text: "Draft a rental agreement", icon: "file-document-edit-outline" },
];
