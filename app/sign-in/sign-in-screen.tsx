import { useState } from "react";
import { z } from "zod";

import type { EntryScreenProps } from "@/app/navigation/entry-types";
import { Banner, Button, EmailField, PhoneField, SegmentedControl, Text } from "@/components/ui";
import {
  useRequestCodeMutation,
  useSignInMethodsQuery,
  type SignInAddress,
} from "@/hooks/use-auth";
import { isApiError } from "@/lib/api/errors";
import { getDeviceCountry } from "@/lib/device-locale";
import { parsePhone } from "@/lib/phone";
import { useSessionStore } from "@/lib/session-store";

import { HeroLayout } from "./hero-layout";
import { SignInErrorBanner } from "./sign-in-error-banner";

type Method = "email" | "phone";

const METHOD_OPTIONS = [
  { value: "email", label: "Email" },
  { value: "phone", label: "Phone" },
] as const;

const INVALID_ADDRESS_MESSAGES: Record<Method, string> = {
  email: "Enter an email address like you@yourmarina.com.",
  phone: "Enter a full phone number. Start with + for another country.",
};

function parseAddress(method: Method, input: string): SignInAddress | null {
  if (method === "phone") {
    const phone = parsePhone(input, getDeviceCountry());
    return phone ? { phone } : null;
  }
  const email = input.trim().toLowerCase();
  return z.regexes.unicodeEmail.test(email) ? { email } : null;
}

export function SignInScreen({ navigation }: EntryScreenProps<"SignIn">) {
  const [method, setMethod] = useState<Method>("email");
  const [inputs, setInputs] = useState({ email: "", phone: "" });
  const [isInputInvalid, setIsInputInvalid] = useState(false);
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const methodsQuery = useSignInMethodsQuery();
  const requestCode = useRequestCodeMutation();

  const isRejectedByServer = isApiError(requestCode.error, "validation_failed");
  const AddressField = method === "email" ? EmailField : PhoneField;

  function clearErrors(): void {
    setIsInputInvalid(false);
    if (requestCode.isError) requestCode.reset();
  }

  function submitAddress(): void {
    const address = parseAddress(method, inputs[method]);
    setIsInputInvalid(!address);
    if (!address || requestCode.isPending) return;
    requestCode.mutate(address, {
      onSuccess: () => {
        if (methodsQuery.isError) void methodsQuery.refetch();
        navigation.navigate("EnterCode", { address });
      },
    });
  }

  return (
    <HeroLayout title="Slipway" subtitle="Every craft, every rental, one dock.">
      {hasSessionExpired && <Banner message="You’ve been signed out. Sign in again to carry on." />}
      {requestCode.error && !isRejectedByServer ? (
        <SignInErrorBanner error={requestCode.error} onRetry={submitAddress} />
      ) : (
        <SignInErrorBanner error={methodsQuery.error} onRetry={methodsQuery.refetch} />
      )}
      {methodsQuery.data?.phone && (
        <SegmentedControl
          label="Sign in with"
          options={METHOD_OPTIONS}
          value={method}
          onChange={(nextMethod) => {
            setMethod(nextMethod);
            clearErrors();
          }}
        />
      )}
      <AddressField
        key={method}
        label={method === "email" ? "Email address" : "Mobile number"}
        placeholder={method === "email" ? "you@yourmarina.com" : "Your mobile number"}
        value={inputs[method]}
        onChangeText={(text) => {
          setInputs({ ...inputs, [method]: text });
          clearErrors();
        }}
        error={isInputInvalid || isRejectedByServer ? INVALID_ADDRESS_MESSAGES[method] : undefined}
        enterKeyHint="send"
        onSubmitEditing={submitAddress}
      />
      <Button label="Send me a code" onPress={submitAddress} isLoading={requestCode.isPending} />
      <Text variant="caption" color="muted" align="center">
        No password needed. New here? The same code lets you set up your business.
      </Text>
    </HeroLayout>
  );
}
