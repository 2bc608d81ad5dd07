import { Banner } from "@/components/ui";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import { isApiError, isTransientError } from "@/lib/api/errors";

const SIGN_IN_MESSAGES: ErrorMessages = {
  code_delivery_failed: "We couldn’t send your code. Try again in a moment.",
};

interface SignInErrorBannerProps {
  error: Error | null;
  onRetry: () => unknown;
}

export function SignInErrorBanner({ error, onRetry }: SignInErrorBannerProps) {
  if (!error) return null;
  const isRateLimited = isApiError(error) && error.status === 429;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error, SIGN_IN_MESSAGES)}
      action={
        isTransientError(error) && !isRateLimited ? { label: "Retry", onPress: onRetry } : undefined
      }
    />
  );
}
