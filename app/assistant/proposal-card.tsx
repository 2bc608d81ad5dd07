import { useNavigation } from "@react-navigation/native";

import { useOpenTab } from "@/app/navigation/use-open-tab";
import { ExpandableList } from "@/components/expandable-list";
import { Badge, Banner, Button, Column, ListGroup, Row, showToast, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useResolveProposalMutation } from "@/hooks/use-assistant";
import { useIsOwner } from "@/hooks/use-session";
import { createThemedStyles } from "@/hooks/use-theme";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import type { AssistantMessageResponse, Proposal } from "@/lib/api/schema";
import { formatMoney } from "@/lib/money";

import { AgreementPreview } from "./agreement-preview";
import { ChangeGroupRow, NewFleetItemRow, NewZoneRow } from "./proposal-rows";
import { formatProposalTitle, groupFleetItemChanges } from "./proposal-text";

const BADGES = {
  pending: { label: "Not saved yet", tone: "warning" },
  applied: { label: "Applied", tone: "success", icon: "check" },
  discarded: { label: "Discarded", tone: "muted" },
  outdated: { label: "Out of date", tone: "error" },
} as const;

const OUTDATED_MESSAGE =
  "Something changed after this was drafted, so nothing was saved. Ask again for a fresh draft.";

const ERROR_MESSAGES: ErrorMessages = {
  proposal_outdated: OUTDATED_MESSAGE,
  postcode_in_use: "Another zone now has one of these postcodes. Nothing was saved.",
  fleet_too_large: "That would make your fleet too large. Nothing was saved.",
};

interface ProposalCardProps {
  messageId: string;
  proposal: Proposal;
  status: NonNullable<AssistantMessageResponse["proposalStatus"]>;
}

export function ProposalCard({ messageId, proposal, status }: ProposalCardProps) {
  const styles = useStyles();
  const { newFleetItems, fleetItemChanges, newZones, agreement, currency } = proposal;
  const formatPrice = (amount: string) => formatMoney(amount, currency, { trimZeros: true });
  return (
    <ListGroup style={status === "pending" && styles.pendingCard}>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="label" style={styles.title}>
          {formatProposalTitle(proposal)}
        </Text>
        <Badge {...BADGES[status]} />
      </Row>
      {newFleetItems.length > 0 && (
        <ExpandableList
          items={newFleetItems}
          noun="craft"
          renderItem={(item) => <NewFleetItemRow item={item} formatPrice={formatPrice} />}
        />
      )}
      {fleetItemChanges.length > 0 && (
        <ExpandableList
          items={groupFleetItemChanges(fleetItemChanges, formatPrice)}
          noun="changes"
          renderItem={(group) => <ChangeGroupRow group={group} />}
        />
      )}
      {newZones.length > 0 && (
        <ExpandableList
          items={newZones}
          noun="zones"
          renderItem={(zone) => <NewZoneRow zone={zone} formatPrice={formatPrice} />}
        />
      )}
      {agreement && <AgreementPreview agreement={agreement} />}
      {status === "pending" && <ProposalActions messageId={messageId} />}
      {status === "applied" && <ResultLink proposal={proposal} />}
      {status === "outdated" && (
        <Text variant="caption" color="muted" style={styles.footer}>
          {OUTDATED_MESSAGE}
        </Text>
      )}
    </ListGroup>
  );
}

function ProposalActions({ messageId }: { messageId: string }) {
  const styles = useStyles();
  const isOwner = useIsOwner();
  const { mutateAsync, isPending, variables, error } = useResolveProposalMutation(messageId);

  async function resolveProposal(action: "apply" | "discard") {
    // A failure is shown from the mutation's `error`.
    const message = await mutateAsync(action).catch(() => null);
    if (message?.applied) showToast({ message: "Changes saved" });
  }

  return (
    <Column gap="sm" style={styles.footer}>
      {error && <Banner tone="error" message={getErrorMessage(error, ERROR_MESSAGES)} />}
      {!isOwner && (
        <Banner tone="muted" icon="lock-outline" message="Only an owner can apply this." />
      )}
      <Row>
        <Button
          flex
          size="small"
          variant="secondary"
          label="Discard"
          disabled={isPending}
          isLoading={isPending && variables === "discard"}
          onPress={() => resolveProposal("discard")}
        />
        <Button
          flex
          size="small"
          label="Apply"
          disabled={!isOwner || (isPending && variables === "discard")}
          isLoading={isPending && variables === "apply"}
          onPress={() => resolveProposal("apply")}
        />
      </Row>
    </Column>
  );
}

function ResultLink({ proposal }: { proposal: Proposal }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  if (proposal.agreement) {
    const openTemplate = () => navigation.navigate("WaiverTemplate");
    return <Button variant="link" label="Open the agreement" onPress={openTemplate} />;
  }
  if (proposal.newZones.length > 0) {
    const openZones = () => navigation.navigate("Zones");
    return <Button variant="link" label="Open Delivery zones" onPress={openZones} />;
  }
  return <Button variant="link" label="Open Fleet" onPress={() => openTab("Fleet")} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  pendingCard: { borderColor: colors.accent },
  header: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  title: { flexShrink: 1 },
  footer: { paddingHorizontal: 14, paddingVertical: spacing.sm + 2 },
}));
