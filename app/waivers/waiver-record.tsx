import { MediaImage } from "@/components/media-image";
import { Avatar, Badge, Card, Column, Row, SectionTitle, Text, ValueRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { createThemedStyles } from "@/hooks/use-theme";
import type { WaiverResponse } from "@/lib/api/schema";

import { ID_CARD_ASPECT_RATIO } from "./id-card";

/** Who signed, their ID and signature, and the audit details. */
export function WaiverRecord({ waiver }: { waiver: WaiverResponse }) {
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatters();
  const { guardianName, signedAt } = waiver;
  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={waiver.riderName} />
          <Column flex>
            <Text variant="cardTitle" numberOfLines={3}>
              {waiver.riderName}
            </Text>
            <Text variant="caption" color="muted">
              Born {formatDate(waiver.dateOfBirth, "full")}
            </Text>
          </Column>
          {waiver.status === "signed" ? (
            <Badge label="Signed" tone="success" />
          ) : (
            <Badge label="Void" tone="muted" />
          )}
        </Row>
        {guardianName && (
          <ValueRow label={waiver.guardianRelationship ?? "Guardian"} value={guardianName} />
        )}
      </Card>
      <SectionTitle title={guardianName ? "Guardian’s ID and signature" : "ID and signature"} />
      <Card>
        <MediaImage
          mediaKey={waiver.idPhotoKey}
          label="ID photo"
          isSensitive
          contentFit="contain"
          style={styles.idPhoto}
        />
        <MediaImage
          mediaKey={waiver.signatureKey}
          label="Signature"
          isSensitive
          contentFit="contain"
          style={styles.signature}
        />
      </Card>
      <SectionTitle title="Signing record" />
      <Card>
        <ValueRow
          label="Signed"
          value={`${formatDate(signedAt, "full")}, ${formatTime(signedAt)}`}
        />
        <ValueRow
          label={waiver.staffName ? "Staff present" : "Signed on"}
          value={waiver.staffName ?? "Web link"}
        />
        <ValueRow label="Agreement" value={`Version ${waiver.templateVersion}`} />
        <ValueRow label="IP address" value={waiver.ipAddress} />
        {waiver.cardLabel && <ValueRow label="Card on file" value={waiver.cardLabel} />}
        {waiver.cardholderName && <ValueRow label="Cardholder" value={waiver.cardholderName} />}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  idPhoto: { width: "100%", height: "auto", aspectRatio: ID_CARD_ASPECT_RATIO },
  signature: { width: "100%", height: 96, backgroundColor: colors.paper },
}));
