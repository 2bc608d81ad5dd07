import {
  Banner,
  FormSkeleton,
  ListGroup,
  QueryState,
  Screen,
  SectionTitle,
  showToast,
  StackHeader,
  SwitchRow,
  Text,
} from "@/components/ui";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import {
  useNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from "@/hooks/use-notifications";
import { useSession } from "@/hooks/use-session";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { NotificationPreferences } from "@/lib/api/schema";
import { useServices } from "@/lib/services";

import { EVENT_KINDS, type EventKind } from "./event-kinds";

function PermissionBanner() {
  const { links } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === undefined || permission === "granted") return null;
  return (
    <Banner
      icon="bell-ring-outline"
      title="Alerts are silent"
      message="They show as a banner inside Slipway. Allow notifications to hear them too."
      action={
        permission === "denied"
          ? { label: "Open phone settings", onPress: links.openAppSettings }
          : { label: "Allow notifications", onPress: requestPermission }
      }
    />
  );
}

function PreferenceSwitches({ savedPreferences }: { savedPreferences: NotificationPreferences }) {
  const { services } = useSession();
  const updatePreferences = useUpdateNotificationPreferencesMutation();
  const preferences = updatePreferences.isPending ? updatePreferences.variables : savedPreferences;
  const { pushOptIn, mutedKinds } = preferences;

  function saveChanges(changes: Partial<NotificationPreferences>): void {
    updatePreferences.mutate(
      { ...preferences, ...changes },
      { onError: (error) => showToast({ tone: "error", message: getErrorMessage(error) }) },
    );
  }

  function toggleKind(kind: EventKind, isEnabled: boolean): void {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    saveChanges({ mutedKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <>
      {pushOptIn && <PermissionBanner />}
      <ListGroup>
        <SwitchRow
          label="Alert me"
          subtitle="The bell always lists everything"
          icon="bell-outline"
          value={pushOptIn}
          onChange={(value) => saveChanges({ pushOptIn: value })}
        />
      </ListGroup>
      <SectionTitle title="Alert me about" />
      <ListGroup>
        {(Object.keys(EVENT_KINDS) as EventKind[]).map((kind) => (
          <SwitchRow
            key={kind}
            label={EVENT_KINDS[kind].label}
            subtitle={EVENT_KINDS[kind].description}
            icon={EVENT_KINDS[kind].icon}
            value={pushOptIn && !mutedKinds.includes(kind)}
            disabled={!pushOptIn}
            onChange={(isEnabled) => toggleKind(kind, isEnabled)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        You’re never alerted about what you did yourself.
        {!services.push && " Alerts arrive only while Slipway is open."}
      </Text>
    </>
  );
}

export function NotificationPreferencesScreen() {
  const preferencesQuery = useNotificationPreferencesQuery();
  return (
    <Screen
      header={<StackHeader title="Notification settings" />}
      onRefresh={preferencesQuery.refetch}
    >
      <QueryState query={preferencesQuery} skeleton={<FormSkeleton />}>
        {(preferences) => <PreferenceSwitches savedPreferences={preferences} />}
      </QueryState>
    </Screen>
  );
}
