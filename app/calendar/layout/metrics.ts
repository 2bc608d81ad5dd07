export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const NAME_COLUMN_WIDTH = 114;
export const HOUR_WIDTH = 76;
export const ROW_HEIGHT = 50;
export const GROUP_ROW_HEIGHT = 28;
export const RULER_HEIGHT = 30;
export const BLOCK_INSET = 4;
export const BLOCK_HEIGHT = ROW_HEIGHT - 2 * BLOCK_INSET;

/** The grid has fixed row heights, which hold text up to this scale. */
export const MAX_GRID_FONT_SCALE = 1.3;
