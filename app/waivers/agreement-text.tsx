import { StyleSheet } from "react-native";

import { Card, Row, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { AgreementBlock } from "@/lib/api/schema";

export function AgreementText({ blocks }: { blocks: AgreementBlock[] }) {
  return <Card style={styles.card}>{blocks.map(renderBlock)}</Card>;
}

function renderBlock({ kind, text }: AgreementBlock, index: number) {
  if (kind === "heading") {
    return (
      <Text key={index} role="heading" variant="cardTitle" style={index > 0 && styles.heading}>
        {text}
      </Text>
    );
  }
  return (
    <Row key={index} align="flex-start">
      {kind === "bullet" && (
        <Text aria-hidden color="muted">
          •
        </Text>
      )}
      <Text color="muted" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { marginTop: spacing.sm },
  text: { flex: 1 },
});
