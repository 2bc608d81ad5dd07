import type { ComponentChildren } from "preact";

import { joinClassNames } from "./class-names";

type CardProps = {
  title?: string;
  /** Less vertical padding, for a card that holds one row of controls. */
  isCompact?: boolean;
  children: ComponentChildren;
};

export function Card({ title, isCompact, children }: CardProps) {
  return (
    <div className={joinClassNames("card stack", isCompact && "card-compact")}>
      {title && <h2>{title}</h2>}
      {children}
    </div>
  );
}
