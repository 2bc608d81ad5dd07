import type { ComponentChildren } from "preact";

import { Icon } from "./icon";

type ButtonProps = {
  children: ComponentChildren;
  variant?: "primary" | "secondary" | "link";
  type?: "button" | "submit";
  icon?: string;
  accessibleName?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores clicks, without dropping keyboard focus. */
  isLoading?: boolean;
  onClick?: () => void;
};

export function Button({
  children,
  variant = "primary",
  type = "button",
  icon,
  accessibleName,
  isDisabled,
  isLoading,
  onClick,
}: ButtonProps) {
  return (
    <button
      className={`button button-${variant}`}
      type={type}
      disabled={isDisabled}
      aria-label={accessibleName}
      aria-busy={isLoading}
      onClick={isLoading ? (event) => event.preventDefault() : () => onClick?.()}
    >
      {isLoading ? <span className="spinner" /> : icon && <Icon path={icon} />}
      {children}
    </button>
  );
}

type LinkButtonProps = Pick<ButtonProps, "children" | "variant" | "icon"> & { href: string };

/** A link styled as a button. It opens a new tab, so it also works inside a frame. */
export function LinkButton({ children, variant = "primary", icon, href }: LinkButtonProps) {
  return (
    <a className={`button button-${variant}`} href={href} target="_blank" rel="noreferrer">
      {icon && <Icon path={icon} />}
      {children}
    </a>
  );
}

type IconButtonProps = { icon: string; label: string; isDisabled?: boolean; onClick: () => void };

/** Uses `aria-disabled`, so keyboard focus stays when a click disables the button. */
export function IconButton({ icon, label, isDisabled, onClick }: IconButtonProps) {
  return (
    <button
      className="icon-button"
      type="button"
      aria-label={label}
      aria-disabled={isDisabled}
      onClick={isDisabled ? undefined : () => onClick()}
    >
      <Icon path={icon} />
    </button>
  );
}
