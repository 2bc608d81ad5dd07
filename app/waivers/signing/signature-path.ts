import type { SignaturePoint } from "@/lib/api/schema";

const MIN_POINT_DISTANCE = 2;

/** Appends a rounded point, unless it is too near the last one to change the line. */
export function extendStroke(stroke: SignaturePoint[], { x, y }: SignaturePoint): SignaturePoint[] {
  const lastPoint = stroke.at(-1);
  if (lastPoint && Math.hypot(x - lastPoint.x, y - lastPoint.y) < MIN_POINT_DISTANCE) return stroke;
  return [...stroke, { x: Math.round(x), y: Math.round(y) }];
}

/** SVG path data that curves through the midpoints of a stroke. One point gives a dot. */
export function buildStrokePath(stroke: SignaturePoint[]): string {
  return stroke
    .map((point, index) => {
      const nextPoint = stroke[index + 1] ?? point;
      const start = index === 0 ? `M${point.x} ${point.y}` : "";
      const midpoint = `${(point.x + nextPoint.x) / 2} ${(point.y + nextPoint.y) / 2}`;
      return `${start}Q${point.x} ${point.y} ${midpoint}`;
    })
    .join("");
}
