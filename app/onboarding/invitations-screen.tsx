import type { EntryScreenProps } from "@/app/navigation/entry-types";
import { HeroLayout } from "@/app/sign-in/hero-layout";
import { Avatar, Button, Card, Column, Row, showToast, Text } from "@/components/ui";
import { useAcceptInvitationMutation } from "@/hooks/use-onboarding";
import { useSessionQuery } from "@/hooks/use-session";
import { useSignOut } from "@/hooks/use-sign-out";
import { getErrorMessage } from "@/lib/api/error-messages";

const ROLE_DESCRIPTIONS = { owner: "Invited as an owner", staff: "Invited as dock staff" };

export function InvitationsScreen({ navigation }: EntryScreenProps<"Invitations">) {
  const invitations = useSessionQuery().data?.invitations ?? [];
  const acceptInvitation = useAcceptInvitationMutation();
  const signOut = useSignOut();

  async function joinBusiness(staffId: string, businessName: string): Promise<void> {
    try {
      await acceptInvitation.mutateAsync(staffId);
      showToast({ message: `Welcome to ${businessName}` });
    } catch (error) {
      const message = getErrorMessage(error, { not_found: "That invitation was withdrawn." });
      showToast({ tone: "error", message });
    }
  }

  return (
    <HeroLayout title="You’re invited" subtitle="Join your team to start taking bookings.">
      {invitations.map(({ staffId, businessName, role }) => (
        <Card key={staffId}>
          <Row gap="md">
            <Avatar name={businessName} />
            <Column flex>
              <Text variant="cardTitle">{businessName}</Text>
              <Text variant="caption" color="muted">
                {ROLE_DESCRIPTIONS[role]}
              </Text>
            </Column>
          </Row>
          <Button
            label="Join"
            accessibilityLabel={`Join ${businessName}`}
            onPress={() => joinBusiness(staffId, businessName)}
            disabled={acceptInvitation.isPending && acceptInvitation.variables !== staffId}
          />
        </Card>
      ))}
      <Column>
        <Button
          variant="link"
          label="Set up my own business instead"
          onPress={() => navigation.navigate("CreateBusiness", undefined, { pop: true })}
        />
        <Button variant="link" label="Sign out" onPress={signOut} />
      </Column>
    </HeroLayout>
  );
}
