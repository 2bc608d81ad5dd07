import { useEffect, useState } from "react";

import type { EntryScreenProps } from "@/app/navigation/entry-types";
import { Button, Column, showToast, Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useRequestCodeMutation, useSignInMutation } from "@/hooks/use-auth";
import { getErrorMessage } from "@/lib/api/error-messages";
import { isApiError } from "@/lib/api/errors";
import { getDeviceCountry } from "@/lib/device-locale";
import { playHaptic } from "@/lib/haptics";
import { formatPhone } from "@/lib/phone";

import { CODE_LENGTH, CodeInput } from "./code-input";
import { HeroLayout } from "./hero-layout";
import { SignInErrorBanner } from "./sign-in-error-banner";

const CODE_MESSAGES = {
  invalid_code: "That code isn’t right. Check it and try again.",
  expired_code: "That code no longer works. Get a new one.",
};

const RESEND_DELAY_MS = 30_000;
const COUNTDOWN_INTERVAL_MS = 500;

/** Counts against the clock, because timers pause while the user reads the code in another app. */
function useResendCountdown(): { secondsLeft: number; restartCountdown: () => void } {
  const [now, setNow] = useState(Date.now);
  const [deadline, setDeadline] = useState(now + RESEND_DELAY_MS);
  const secondsLeft = Math.max(0, Math.ceil((deadline - now) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(): void {
    const startedAt = Date.now();
    setNow(startedAt);
    setDeadline(startedAt + RESEND_DELAY_MS);
  }
  return { secondsLeft, restartCountdown };
}

function isCodeRejection(error: unknown): boolean {
  return isApiError(error) && error.status === 401;
}

export function EnterCodeScreen({ navigation, route }: EntryScreenProps<"EnterCode">) {
  const { address } = route.params;
  const [code, setCode] = useState("");
  const { secondsLeft, restartCountdown } = useResendCountdown();
  const signIn = useSignInMutation(address);
  const requestCode = useRequestCodeMutation();

  const isEmail = "email" in address;
  const recipient = isEmail ? address.email : formatPhone(address.phone, getDeviceCountry());
  const isCodeRejected = isCodeRejection(signIn.error);
  const rejectionMessage = isCodeRejected && getErrorMessage(signIn.error, CODE_MESSAGES);
  useAnnouncement(rejectionMessage);

  function submitCode(enteredCode: string): void {
    signIn.mutate(enteredCode, {
      onError: (error) => {
        playHaptic("error");
        if (isCodeRejection(error)) setCode("");
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else signIn.reset();
  }

  function resendCode(): void {
    requestCode.mutate(address, {
      onSuccess: () => {
        changeCode("");
        signIn.reset();
        restartCountdown();
        showToast({ message: "New code sent" });
      },
    });
  }

  return (
    <HeroLayout
      title={isEmail ? "Check your email" : "Check your texts"}
      subtitle={`We sent a 6-digit code to ${recipient}`}
      onBack={navigation.goBack}
    >
      {!isCodeRejected && (
        <SignInErrorBanner error={signIn.error} onRetry={() => submitCode(code)} />
      )}
      <SignInErrorBanner error={requestCode.error} onRetry={resendCode} />
      <Column gap="sm">
        <CodeInput value={code} onChange={changeCode} hasError={isCodeRejected} />
        <Text
          aria-live="polite"
          variant="caption"
          color={isCodeRejected ? "error" : "muted"}
          align="center"
        >
          {rejectionMessage || "The code works for 10 minutes."}
        </Text>
      </Column>
      <Button
        label="Sign in"
        onPress={() => submitCode(code)}
        disabled={code.length < CODE_LENGTH}
        isLoading={signIn.isPending || signIn.isSuccess}
      />
      {secondsLeft > 0 ? (
        <Text color="muted" align="center" tabular>
          Get a new code in {secondsLeft} s
        </Text>
      ) : (
        <Button
          variant="link"
          label="Send a new code"
          onPress={resendCode}
          isLoading={requestCode.isPending}
        />
      )}
    </HeroLayout>
  );
}
