import {
  Badge,
  Card,
  Column,
  IconTile,
  Row,
  Screen,
  StackHeader,
  Text,
  type IconName,
} from "@/components/ui";
import { useSession, useSessionQuery, type MemberSession } from "@/hooks/use-session";

interface ServiceStatus {
  name: string;
  icon: IconName;
  isConnected: boolean;
  description: string;
}

function listServices({ cardGateway, sms, push }: MemberSession["services"]): ServiceStatus[] {
  return [
    {
      name: "Card payments",
      icon: "credit-card-outline",
      isConnected: cardGateway,
      description: cardGateway
        ? "Charge cards, take deposits online and keep a card on file with waivers."
        : "Record payments by hand. Online bookings confirm at once and pay at the dock.",
    },
    // The server does not start without an SMTP sender.
    {
      name: "Email",
      icon: "email-outline",
      isConnected: true,
      description: "Sends sign-in codes, receipts, invoices and waiver links.",
    },
    {
      name: "Text messages",
      icon: "message-outline",
      isConnected: sms,
      description: sms
        ? "Sends sign-in codes, invitations and links by text."
        : "Sign-in codes and invitations go by email only.",
    },
    {
      name: "Push notifications",
      icon: "bell-outline",
      isConnected: push,
      description: push
        ? "Tells your team about new bookings and signed waivers, even with the app closed."
        : "Every event still shows under the bell on Today.",
    },
  ];
}

export function ConnectedServicesScreen() {
  const { services } = useSession();
  const sessionQuery = useSessionQuery();
  return (
    <Screen header={<StackHeader title="Connected services" />} onRefresh={sessionQuery.refetch}>
      {listServices(services).map(({ name, icon, isConnected, description }) => (
        <Card key={name}>
          <Row gap="md" align="flex-start">
            <IconTile icon={icon} tone={isConnected ? "primary" : "muted"} />
            <Column flex gap="xs">
              <Row wrap justify="space-between" gap="xs">
                <Text variant="cardTitle">{name}</Text>
                <Badge
                  label={isConnected ? "Connected" : "Not connected"}
                  tone={isConnected ? "success" : "muted"}
                />
              </Row>
              <Text variant="caption" color="muted">
                {description}
              </Text>
            </Column>
          </Row>
        </Card>
      ))}
      <Text variant="caption" color="muted" align="center">
        Whoever runs your Slipway server connects these.
      </Text>
    </Screen>
  );
}
