import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import type { ScreenProps } from "@/app/navigation/types";
import { FormLoader } from "@/components/form-loader";
import {
  Banner,
  Checkbox,
  Chip,
  ChipRow,
  Column,
  Field,
  FormEmailField,
  FormScreen,
  IconTile,
  ListGroup,
  ListRow,
} from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import {
  useResendEmailMutation,
  useSendBookingEmailMutation,
  type BookingEmailKind,
} from "@/hooks/use-booking-emails";
import { useBookingQuery } from "@/hooks/use-bookings";
import { useBusiness } from "@/hooks/use-session";
import type { BookingDetail, MessageSummary } from "@/lib/api/schema";
import { emailSchema } from "@/lib/form-schemas";

import {
  describeMessageKind,
  EMAIL_ERROR_MESSAGES,
  formatSendingMessage,
  listEmailKinds,
} from "./email-kinds";

const TITLE = "Send email";
const formSchema = z.object({ recipientEmail: emailSchema });

export function SendEmailScreen({ route }: ScreenProps<"SendEmail">) {
  const { bookingId, kind, failedMessageId } = route.params;
  return (
    <FormLoader title={TITLE} query={useBookingQuery(bookingId)} select={(booking) => booking}>
      {(booking) => (
        <SendEmailForm
          booking={booking}
          initialKind={kind}
          failedMessage={booking.messages.find(({ id }) => id === failedMessageId)}
        />
      )}
    </FormLoader>
  );
}

interface SendEmailFormProps {
  booking: BookingDetail;
  initialKind?: BookingEmailKind;
  failedMessage?: MessageSummary;
}

function SendEmailForm({ booking, initialKind, failedMessage }: SendEmailFormProps) {
  const { customer } = booking;
  const kinds = listEmailKinds(booking);
  const [kind, setKind] = useState(initialKind ?? kinds[0] ?? "invoice");
  // Saving is the default only when it fills a gap or corrects the address that failed.
  const [shouldSave, setShouldSave] = useState(
    customer.email === null || customer.email === failedMessage?.recipient,
  );
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { recipientEmail: failedMessage?.recipient ?? customer.email ?? "" },
  });
  const typedEmail = useWatch({ control: form.control, name: "recipientEmail" }).trim();
  const isNewAddress = typedEmail.toLowerCase() !== customer.email;
  const messageKind = failedMessage?.kind ?? kind;

  const sendEmail = useSendBookingEmailMutation();
  const resendEmail = useResendEmailMutation();
  const { submitProps } = useFormSubmit(form, {
    save: ({ recipientEmail }) => {
      const body = { recipientEmail, saveRecipient: isNewAddress && shouldSave };
      return failedMessage
        ? resendEmail.mutateAsync({ id: failedMessage.id, body })
        : sendEmail.mutateAsync({ id: booking.id, body: { ...body, kind } });
    },
    successMessage: formatSendingMessage(messageKind, typedEmail),
    errorMessages: EMAIL_ERROR_MESSAGES,
  });

  const verb = failedMessage ? "Resend" : "Send";
  const submitLabel = `${verb} ${describeMessageKind(messageKind).label.toLowerCase()}`;
  return (
    <FormScreen title={TITLE} submitLabel={submitLabel} {...submitProps}>
      {failedMessage && (
        <Banner
          tone="error"
          title="This email didn’t get through"
          message={`Check the address with ${customer.name}, then send it again.`}
        />
      )}
      <Column gap="xs">
        <FormEmailField
          control={form.control}
          name="recipientEmail"
          label="Email address"
          hint={customer.email ? undefined : `${customer.name} has no email address yet.`}
          autoFocus={customer.email === null}
          autoComplete="off"
          returnKeyType="send"
          onSubmitEditing={() => submitProps.isSubmitting || submitProps.onSubmit()}
        />
        {isNewAddress && (
          <Checkbox
            label="Save as this customer’s address"
            value={shouldSave}
            onChange={setShouldSave}
          />
        )}
      </Column>
      {!failedMessage && kinds.length > 1 && (
        <Field label="What to send">
          <ChipRow wrap>
            {kinds.map((option) => (
              <Chip
                key={option}
                label={describeMessageKind(option).label}
                isSelected={option === kind}
                onPress={() => setKind(option)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <EmailSummary kind={messageKind} bookingNumber={booking.number} />
    </FormScreen>
  );
}

function EmailSummary({ kind, bookingNumber }: { kind: string; bookingNumber: number }) {
  const business = useBusiness();
  const { label, icon, description } = describeMessageKind(kind);
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={`${label} for #${bookingNumber}`}
        subtitle={description}
      />
      <ListRow
        leading={<IconTile icon="reply-outline" tone="muted" />}
        title={`From ${business.name}`}
        subtitle={
          business.email
            ? `Replies go to ${business.email}.`
            : "To get replies, add an email address in Business details."
        }
      />
    </ListGroup>
  );
}
