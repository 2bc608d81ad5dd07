import { Notice } from "./notice";

/** A failed submission. It goes first in a page's `actions`, where it is always in view. */
export function SubmitError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <div className="submit-error">
      <Notice tone="error">{message}</Notice>
    </div>
  );
}
