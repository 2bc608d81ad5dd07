import { Button, LinkButton } from "../../shared/button";
import { Card } from "../../shared/card";
import { checkIcon, signatureIcon } from "../../shared/icons";
import { MessageState } from "../../shared/message-state";
import { PageContent } from "../../shared/page";
import type { Booking, WidgetConfig } from "../api";
import type { Contact } from "../draft";
import { BusinessContact } from "../parts/business-contact";
import { AmountRow, PriceSummary } from "../parts/price-summary";

type ConfirmationStepProps = {
  config: WidgetConfig;
  booking: Booking;
  contact: Contact;
  onRestart: () => void;
};

export function ConfirmationStep({ config, booking, contact, onRestart }: ConfirmationStepProps) {
  const { currency } = config;
  const hasPaid = Number(booking.paidAmount) > 0;
  return (
    <PageContent>
      <MessageState
        icon={checkIcon}
        tone="success"
        title="You’re booked"
        message={`Booking #${booking.number}. Your ${hasPaid ? "receipt" : "confirmation"} and waiver link are on their way to ${contact.email.trim() || "your inbox"}.`}
      />
      <div className="stack narrow-column">
        {" "}
        {booking.waiverUrl && (
          <Card title="Save time at the dock">
            <p className="muted terms">
              {booking.riderCount > 1
                ? "Every rider signs a waiver before going out. One link works for your whole party."
                : "You need a signed waiver before going out. Have your photo ID ready."}
            </p>
            <LinkButton href={booking.waiverUrl} icon={signatureIcon}>
              Sign the waiver
            </LinkButton>
          </Card>
        )}
        <PriceSummary config={config} quote={booking} rental={booking}>
          {hasPaid && <AmountRow label="Paid" amount={booking.paidAmount} currency={currency} />}
          {Number(booking.balance) > 0 && (
            <AmountRow
              label="Pay at the dock"
              amount={booking.balance}
              currency={currency}
              emphasis="due"
            />
          )}
        </PriceSummary>
      </div>
      <BusinessContact config={config} />
      <Button variant="link" onClick={onRestart}>
        Make another booking
      </Button>
    </PageContent>
  );
}
