import type { HorizontalRange } from "./time-axis";

const MAX_BAR_RADIUS = 3;

const round = (value: number) => Math.round(value * 10) / 10;

/** Diagonal lines, `spacing` apart, that fill the rectangle without leaving it. */
export function buildHatchPath({ x, width }: HorizontalRange, height: number, spacing: number) {
  let path = "";
  for (let offset = spacing / 2; offset < width + height; offset += spacing) {
    const topX = Math.min(offset, width);
    const bottomX = Math.max(offset - height, 0);
    path += `M${round(x + topX)} ${round(offset - topX)}`;
    path += `L${round(x + bottomX)} ${round(offset - bottomX)}`;
  }
  return path;
}

/** A rounded rectangle. The bars of one colour are joined into one path. */
export function buildBarPath({ x, width }: HorizontalRange, y: number, height: number): string {
  const radius = round(Math.min(MAX_BAR_RADIUS, width / 2));
  const innerWidth = round(width - 2 * radius);
  const innerHeight = height - 2 * radius;
  const buildCorner = (signX: number, signY: number) =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return (
    `M${round(x + radius)} ${y}h${innerWidth}${buildCorner(1, 1)}` +
    `v${innerHeight}${buildCorner(-1, 1)}h${-innerWidth}${buildCorner(-1, -1)}` +
    `v${-innerHeight}${buildCorner(1, -1)}z`
  );
}
