import { formatMoney } from "../../shared/format";
import type { Quote } from "../api";

/** The total, with tax and delivery, beside the primary action. */
export function ActionTotal({ quote, currency }: { quote: Quote | undefined; currency: string }) {
  const hasDeposit = quote && Number(quote.depositAmount) > 0;
  return (
    <p className="action-summary" aria-live="polite">
      <span className="caption">
        {hasDeposit
          ? `${formatMoney(quote.depositAmount, currency)} deposit today`
          : quote
            ? "Pay at the dock"
            : "Total"}
      </span>{" "}
      <strong>{quote ? formatMoney(quote.total, currency) : "–"}</strong>
    </p>
  );
}
