import type { ColorName } from "@/constants/theme";

import type { BlockStatus } from "./layout/occupancy";

interface StatusAppearance {
  label: string;
  /** The colours of a block in the day view. */
  fill: ColorName;
  text: ColorName;
  /** The colour of a bar in the week view. */
  bar: ColorName;
}

/** In legend order, which is also the drawing order of the week's bars. */
export const BLOCK_STATUSES: Record<BlockStatus, StatusAppearance> = {
  returned: { label: "Returned", fill: "mutedTint", text: "muted", bar: "track" },
  pending: { label: "Pending", fill: "warningTint", text: "warning", bar: "accent" },
  confirmed: { label: "Confirmed", fill: "infoTint", text: "info", bar: "info" },
  out: { label: "Out", fill: "checkedOut", text: "onStatus", bar: "checkedOut" },
  overdue: { label: "Overdue", fill: "error", text: "onStatus", bar: "error" },
};

export const BLOCK_STATUS_ORDER = Object.keys(BLOCK_STATUSES) as BlockStatus[];
