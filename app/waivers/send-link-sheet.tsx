import { useState } from "react";

import {
  Banner,
  Button,
  Divider,
  EmailField,
  PhoneField,
  SegmentedControl,
  Sheet,
  showToast,
} from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useSession } from "@/hooks/use-session";
import { useSendWaiverLinkMutation, useWaiverLinkQuery } from "@/hooks/use-waivers";
import { getErrorMessage } from "@/lib/api/error-messages";
import { isApiError } from "@/lib/api/errors";
import type { WaiverLinkCreate } from "@/lib/api/schema";

import { LINK_ERROR_MESSAGES } from "./link-messages";
import type { LinkSheetProps } from "./link-qr-sheet";
import { LinkShareButtons } from "./link-share-buttons";

type Channel = WaiverLinkCreate["channel"];

const CHANNEL_OPTIONS = [
  { value: "sms", label: "Text" },
  { value: "email", label: "Email" },
] as const;

export function SendLinkSheet({ booking, ...sheetProps }: LinkSheetProps) {
  return (
    <Sheet title="Send waiver link" subtitle="One link for the whole party" {...sheetProps}>
      <SendLinkForm booking={booking} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function SendLinkForm({ booking, onClose }: Omit<LinkSheetProps, "isOpen">) {
  const { services } = useSession();
  const { formatPhone } = useFormatters();
  const linkQuery = useWaiverLinkQuery(booking.id);
  const sendMutation = useSendWaiverLinkMutation(booking.id);
  const [channel, setChannel] = useState<Channel>(services.sms ? "sms" : "email");
  const [recipients, setRecipients] = useState({
    sms: formatPhone(booking.customer.phone),
    email: booking.customer.email ?? "",
  });

  const { error } = sendMutation;
  const errorMessage = error ? getErrorMessage(error, LINK_ERROR_MESSAGES) : undefined;
  const isFieldError = isApiError(error) && error.status === 422;
  const recipient = recipients[channel].trim();
  const RecipientField = channel === "sms" ? PhoneField : EmailField;

  function sendLink() {
    const onSuccess = () => {
      showToast({ message: `Link on its way to ${recipient}` });
      onClose();
    };
    sendMutation.mutate({ channel, recipient }, { onSuccess });
  }

  return (
    <>
      {services.sms && (
        <SegmentedControl
          label="Send by"
          options={CHANNEL_OPTIONS}
          value={channel}
          onChange={(nextChannel) => {
            sendMutation.reset();
            setChannel(nextChannel);
          }}
        />
      )}
      <RecipientField
        label={channel === "sms" ? "Phone number" : "Email address"}
        value={recipients[channel]}
        error={isFieldError ? errorMessage : undefined}
        onChangeText={(text) => setRecipients({ ...recipients, [channel]: text })}
      />
      {errorMessage && !isFieldError ? <Banner tone="error" message={errorMessage} /> : null}
      <Button
        label={channel === "sms" ? "Send text" : "Send email"}
        disabled={!recipient}
        isLoading={sendMutation.isPending}
        onPress={sendLink}
      />
      <Divider />
      <LinkShareButtons bookingId={booking.id} url={linkQuery.data?.url} />
    </>
  );
}
