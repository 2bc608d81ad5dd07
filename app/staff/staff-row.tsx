import { Avatar, Badge, Icon, IconTile, ListRow, Row } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useSession } from "@/hooks/use-session";
import type { StaffMember } from "@/hooks/use-staff";

import { ROLE_LABELS } from "./roles";

export function StaffRow({ person, onPress }: { person: StaffMember; onPress?: () => void }) {
  const { staffMember } = useSession();
  const { formatPhone, formatDate } = useFormatters();
  const { id, name, role, email, phone, hasJoined, invitationStatus, invitationSentAt } = person;
  const hasFailed = !hasJoined && invitationStatus === "failed";

  function describeInvitation() {
    if (hasFailed) return "Couldn’t be delivered";
    if (invitationSentAt) return `Sent ${formatDate(invitationSentAt, "short")}`;
    return invitationStatus === "pending" ? "Sending…" : null;
  }

  const title = id === staffMember.id ? `${name} (you)` : name;
  const details = [phone ? formatPhone(phone) : email, !hasJoined && describeInvitation()].filter(
    Boolean,
  );
  const invitationIcon = phone ? "message-outline" : "email-outline";

  return (
    <ListRow
      leading={
        hasJoined ? (
          <Avatar name={name} />
        ) : (
          <IconTile
            icon={hasFailed ? "alert-circle-outline" : invitationIcon}
            tone={hasFailed ? "error" : "muted"}
          />
        )
      }
      title={title}
      subtitle={details.join("\n")}
      accessibilityLabel={[title, ROLE_LABELS[role], ...details].join(", ")}
      onPress={onPress}
      trailing={
        <Row gap="xs">
          <Badge label={ROLE_LABELS[role]} tone={role === "owner" ? "info" : "muted"} />
          {onPress && <Icon name="dots-vertical" />}
        </Row>
      }
    />
  );
}
