import { calendarIcon } from "../shared/icons";
import { MessageState } from "../shared/message-state";

export function ClosedState() {
  return (
    <MessageState
      icon={calendarIcon}
      title="There’s nothing to sign"
      message="This booking was cancelled or is over. If that’s a surprise, contact the rental company."
    />
  );
}
