import { Button } from "../../shared/button";
import { offlineIcon } from "../../shared/icons";
import { MessageState } from "../../shared/message-state";
import { Notice } from "../../shared/notice";
import { describeWidgetError } from "../errors";

type LoadErrorProps = { error: unknown; onRetry: () => void };

/** Replaces a whole step. */
export function LoadError({ error, onRetry }: LoadErrorProps) {
  return (
    <MessageState
      icon={offlineIcon}
      tone="error"
      title="This didn’t load"
      message={describeWidgetError(error)}
    >
      <Button variant="secondary" onClick={onRetry}>
        Try again
      </Button>
    </MessageState>
  );
}

/** Replaces one section of a step. */
export function InlineLoadError({ error, onRetry }: LoadErrorProps) {
  return (
    <Notice tone="error">
      {describeWidgetError(error)}
      <Button variant="link" onClick={onRetry}>
        Try again
      </Button>
    </Notice>
  );
}
