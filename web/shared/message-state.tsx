import type { ComponentChildren } from "preact";

import { Icon } from "./icon";
import type { Tone } from "./notice";

type MessageStateProps = {
  icon: string;
  tone?: Tone;
  title: string;
  message: ComponentChildren;
  /** The next action. */
  children?: ComponentChildren;
};

/** A centred empty, error or success state. */
export function MessageState({ icon, tone = "info", title, message, children }: MessageStateProps) {
  return (
    <div className={`message-state stack tone-${tone}`}>
      <span className="message-state-badge">
        <Icon path={icon} />
      </span>
      <h2>{title}</h2>
      <p className="muted">{message}</p>
      {children}
    </div>
  );
}
