import { HeroLayout } from "@/app/sign-in/hero-layout";
import { Banner, Button, FormSkeleton } from "@/components/ui";
import { useSessionQuery } from "@/hooks/use-session";
import { useSignOut } from "@/hooks/use-sign-out";
import { getErrorMessage } from "@/lib/api/error-messages";

/** Shown while a signed-in account has no cached session yet. */
export function LoadSessionScreen() {
  const { error, isFetching, refetch } = useSessionQuery();
  const signOut = useSignOut();

  return (
    <HeroLayout title="Slipway" subtitle="Opening your dock…">
      {isFetching ? (
        <FormSkeleton />
      ) : (
        <>
          <Banner
            tone={error ? "error" : "warning"}
            message={error ? getErrorMessage(error) : "You’re offline. Connect to open your dock."}
            action={error ? { label: "Retry", onPress: refetch } : undefined}
          />
          <Button variant="link" label="Sign out" onPress={signOut} />
        </>
      )}
    </HeroLayout>
  );
}
