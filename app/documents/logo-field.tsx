import { Button, Card, Column, IconTile, Row, Text } from "@/components/ui";
import { usePhotoCapture } from "@/components/use-photo-capture";

import { LogoTile, type Logo } from "./logo-tile";

const TILE_SIZE = 64;

interface LogoFieldProps {
  value: Logo | null;
  onChange: (logo: Logo | null) => void;
  isReadOnly: boolean;
}

export function LogoField({ value, onChange, isReadOnly }: LogoFieldProps) {
  const { capturePhoto, isProcessing } = usePhotoCapture({ keepsTransparency: true });

  async function chooseLogo() {
    const uri = await capturePhoto("library");
    if (uri) onChange({ uri });
  }

  return (
    <Card>
      <Row gap="md">
        {value ? (
          <LogoTile logo={value} size={TILE_SIZE} />
        ) : (
          <IconTile icon="image-outline" size={TILE_SIZE} />
        )}
        <Column flex>
          <Text variant="bodyStrong">Logo</Text>
          <Text variant="caption" color="muted">
            Shown on white at the top of invoices, receipts and emails.
          </Text>
        </Column>
      </Row>
      {!isReadOnly && (
        <Row>
          <Button
            flex
            variant="tonal"
            size="small"
            label={value ? "Change logo" : "Add logo"}
            isLoading={isProcessing}
            onPress={chooseLogo}
          />
          {value && (
            <Button
              flex
              variant="destructiveTonal"
              size="small"
              label="Remove logo"
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
