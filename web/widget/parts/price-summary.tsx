import type { ComponentChildren } from "preact";

import { formatCount } from "../../../lib/text";
import { FleetIcon } from "../../shared/fleet-icon";
import { formatDay, formatMoney, formatTime, formatTimeZone } from "../../shared/format";
import type { Quote, WidgetConfig } from "../api";

type PriceSummaryProps = {
  config: WidgetConfig;
  quote: Quote;
  rental: { startsAt: string; endsAt: string; riderCount: number };
  /** `AmountRow`s that follow the total. */
  children?: ComponentChildren;
};

export function PriceSummary({ config, quote, rental, children }: PriceSummaryProps) {
  const { timeZone, currency } = config;
  return (
    <section className="card stack" aria-label="Your booking">
      <div className="row">
        {quote.lines[0] && <FleetIcon type={quote.lines[0].fleetItemType} />}
        <p className="grow text-lines">
          <strong>{formatDay(rental.startsAt, timeZone)}</strong>{" "}
          <span className="summary-time">
            {formatTime(rental.startsAt, timeZone)} – {formatTime(rental.endsAt, timeZone)}
          </span>{" "}
          <span className="caption">
            {formatTimeZone(timeZone)} · {formatCount(rental.riderCount, "rider")}
          </span>
        </p>
      </div>
      <dl className="amounts">
        {quote.lines.map((line, index) => (
          <AmountRow
            key={index}
            label={line.fleetItemName}
            amount={line.price}
            currency={currency}
          />
        ))}
        {quote.deliveryZoneName && (
          <AmountRow
            label={`Delivery · ${quote.deliveryZoneName}`}
            amount={quote.deliveryFee}
            currency={currency}
          />
        )}
        {Number(quote.taxPct) > 0 && (
          <AmountRow
            label={`Tax ${Number(quote.taxPct)}%`}
            amount={quote.tax}
            currency={currency}
          />
        )}
        <AmountRow label="Total" amount={quote.total} currency={currency} emphasis="total" />
        {children}
      </dl>
    </section>
  );
}

type AmountRowProps = {
  label: string;
  amount: string;
  currency: string;
  emphasis?: "total" | "due";
};

export function AmountRow({ label, amount, currency, emphasis }: AmountRowProps) {
  return (
    <div className={emphasis && `amount-${emphasis}`}>
      <dt>{label}</dt>
      <dd>{formatMoney(amount, currency)}</dd>
    </div>
  );
}

/** How the total of `quote` divides between the deposit and the dock. */
export function DueRows({ quote, currency }: { quote: Quote; currency: string }) {
  const hasDeposit = Number(quote.depositAmount) > 0;
  return (
    <>
      {hasDeposit && (
        <AmountRow
          label="Deposit today"
          amount={quote.depositAmount}
          currency={currency}
          emphasis="due"
        />
      )}
      {Number(quote.dockAmount) > 0 && (
        <AmountRow
          label="Pay at the dock"
          amount={quote.dockAmount}
          currency={currency}
          emphasis={hasDeposit ? undefined : "due"}
        />
      )}
    </>
  );
}
