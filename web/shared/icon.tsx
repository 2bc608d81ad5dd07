/** A decorative icon. `path` is SVG path data on a 24 x 24 grid (see icons.ts). */
export function Icon({ path }: { path: string }) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}
