import { useState } from "react";
import { StyleSheet } from "react-native";

import { Banner, Button, Card, Column, SegmentedControl, Sheet, Text } from "@/components/ui";
import type { AgreementChange } from "@/lib/api/schema";

const VERSION_OPTIONS = [
  { value: "beforeText", label: "Before" },
  { value: "afterText", label: "After" },
] as const;

export function AgreementPreview({ agreement }: { agreement: AgreementChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Column gap="md" style={styles.preview}>
      <Text variant="caption" color="muted" numberOfLines={5}>
        {agreement.afterText.replace(/\n+/g, "\n")}
      </Text>
      <Button
        variant="tonal"
        size="small"
        icon="file-document-outline"
        label="Read and compare"
        onPress={() => setIsSheetOpen(true)}
      />
      <Banner
        tone="warning"
        icon="scale-balance"
        message="Have a local lawyer review this before riders sign it. The rules differ from place to place."
      />
      <Sheet
        isFullHeight
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Rental agreement"
        subtitle="Waivers already signed keep their own text"
      >
        <AgreementComparison agreement={agreement} />
      </Sheet>
    </Column>
  );
}

function AgreementComparison({ agreement }: { agreement: AgreementChange }) {
  const [version, setVersion] = useState<"beforeText" | "afterText">("afterText");
  return (
    <>
      <SegmentedControl
        label="Version"
        options={VERSION_OPTIONS}
        value={version}
        onChange={setVersion}
      />
      <Card>
        <Text>{agreement[version]}</Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { padding: 14 },
});
