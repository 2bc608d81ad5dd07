/** Sent by the framed widget to the embed script. */
export type FrameMessage =
  | { type: "slipway:resize"; height: number }
  | { type: "slipway:scroll-to-top" }
  // The embed script stores `draft` and passes it to the next frame as its URL fragment.
  | { type: "slipway:save"; draft: string };

/** Sent by the embed script: how many pixels of the frame lie below the host's viewport. */
export type HostMessage = { type: "slipway:viewport"; hiddenHeight: number };
