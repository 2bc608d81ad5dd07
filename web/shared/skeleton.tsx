/** One pulsing block for each entry of `heights`, in pixels. */
export function Skeleton({ heights }: { heights: number[] }) {
  return (
    <div className="stack" role="status">
      <span className="visually-hidden">Loading</span>
      {heights.map((height, index) => (
        <div key={index} className="skeleton" style={{ height: `${height}px` }} />
      ))}
    </div>
  );
}
