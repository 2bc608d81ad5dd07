import { useState } from "react";
import { StyleSheet } from "react-native";

import { AgreementText } from "@/app/waivers/agreement-text";
import {
  Banner,
  Button,
  Column,
  IconTile,
  Row,
  SegmentedControl,
  Sheet,
  Text,
} from "@/components/ui";
import type { AgreementChange } from "@/lib/api/schema";

import { describeSectionChanges } from "./proposal-text";

const VERSION_OPTIONS = [
  { value: "beforeBlocks", label: "Before" },
  { value: "afterBlocks", label: "After" },
] as const;

export function AgreementPreview({ agreement }: { agreement: AgreementChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Column gap="md" style={styles.preview}>
      <Row gap="md">
        <IconTile icon="file-document-edit-outline" size={40} />
        <Column flex>
          <Text variant="bodyStrong">Replaces version {agreement.beforeVersion}</Text>
          <Text variant="caption" color="muted">
            {describeSectionChanges(agreement)}
          </Text>
        </Column>
      </Row>
      <Button
        variant="tonal"
        size="small"
        label="Read and compare"
        onPress={() => setIsSheetOpen(true)}
      />
      <Banner
        tone="warning"
        icon="scale-balance"
        message="Have a local lawyer review this before riders sign it."
      />
      <Sheet
        isFullHeight
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Rental agreement"
        subtitle="Shown with an example rental"
      >
        <AgreementComparison agreement={agreement} />
      </Sheet>
    </Column>
  );
}

function AgreementComparison({ agreement }: { agreement: AgreementChange }) {
  const [version, setVersion] = useState<"beforeBlocks" | "afterBlocks">("afterBlocks");
  return (
    <>
      <SegmentedControl
        label="Version"
        options={VERSION_OPTIONS}
        value={version}
        onChange={setVersion}
      />
      <AgreementText blocks={agreement[version]} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { padding: 14 },
});
