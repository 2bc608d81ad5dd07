import type { ComponentChildren } from "preact";

import { Icon } from "./icon";
import { alertIcon, checkCircleIcon, infoIcon } from "./icons";

export type Tone = "info" | "success" | "warning" | "error";

const ICON_BY_TONE = {
  info: infoIcon,
  success: checkCircleIcon,
  warning: alertIcon,
  error: alertIcon,
};

type NoticeProps = { tone?: Tone; title?: string; children?: ComponentChildren };

export function Notice({ tone = "info", title, children }: NoticeProps) {
  return (
    <div
      className={`notice tone-${tone}`}
      role={tone === "error" || tone === "warning" ? "alert" : "status"}
    >
      <Icon path={ICON_BY_TONE[tone]} />
      <div className="grow">
        {title && <strong>{title} </strong>}
        {children}
      </div>
    </div>
  );
}
