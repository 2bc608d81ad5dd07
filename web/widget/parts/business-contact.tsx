import type { WidgetConfig } from "../api";

export function BusinessContact({ config }: { config: WidgetConfig }) {
  const { phone, email, address } = config;
  if (!phone && !email && !address) return null;
  return (
    <address className="business-contact">
      {address && <span className="muted">{address}</span>}
      {phone && <a href={`tel:${phone.replace(/[^+\d]/g, "")}`}>{phone}</a>}
      {email && <a href={`mailto:${email}`}>{email}</a>}
    </address>
  );
}
