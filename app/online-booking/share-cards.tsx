import { setStringAsync } from "expo-clipboard";
import { Platform, View } from "react-native";

import { Button, Card, Column, QrCode, Row, showToast, Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import type { WidgetSetup } from "@/lib/api/schema";
import { useServices } from "@/lib/services";

export function BookingLinkCard({ setup }: { setup: WidgetSetup }) {
  const { links } = useServices();
  const { bookingUrl, listedFleetItemCount } = setup;
  return (
    <Card>
      <Column gap="md">
        <CardHeading
          title="Your booking page"
          message={`${listedFleetItemCount} craft listed. Send the link, or show the code at the dock.`}
        />
        <QrCode value={bookingUrl} label="QR code of your booking page" size={148} />
        <CodeBox text={bookingUrl} />
        <ShareButtons text={bookingUrl} name="link" copiedMessage="Link copied" />
        <Button
          variant="secondary"
          size="small"
          icon="eye-outline"
          label="Preview"
          onPress={() => runAction(links.openInBrowser(bookingUrl), "Couldn’t open the page.")}
        />
      </Column>
    </Card>
  );
}

export function EmbedCodeCard({ embedCode }: { embedCode: string }) {
  return (
    <Card>
      <Column gap="md">
        <CardHeading
          title="On your website"
          message="Paste this code where the booking form should appear. It sizes itself to fit."
        />
        <CodeBox text={embedCode} />
        <ShareButtons text={embedCode} name="embed code" copiedMessage="Embed code copied" />
      </Column>
    </Card>
  );
}

function runAction(action: Promise<unknown>, failureMessage: string): Promise<unknown> {
  return action.catch(() => showToast({ tone: "error", message: failureMessage }));
}

function CardHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {message}
      </Text>
    </Column>
  );
}

function CodeBox({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.codeBox}>
      <Text selectable variant="caption" style={styles.code}>
        {text}
      </Text>
    </View>
  );
}

interface ShareButtonsProps {
  text: string;
  name: string;
  copiedMessage: string;
}

function ShareButtons({ text, name, copiedMessage }: ShareButtonsProps) {
  const { sharing } = useServices();

  async function copyText() {
    await setStringAsync(text);
    showToast({ message: copiedMessage });
  }

  return (
    <Row>
      <Button
        flex
        variant="tonal"
        size="small"
        icon="content-copy"
        label="Copy"
        accessibilityLabel={`Copy ${name}`}
        onPress={() => runAction(copyText(), `Couldn’t copy the ${name}.`)}
      />
      <Button
        flex
        variant="tonal"
        size="small"
        icon="share-variant-outline"
        label="Share"
        accessibilityLabel={`Share ${name}`}
        onPress={() => runAction(sharing.shareText(text), `Couldn’t share the ${name}.`)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  codeBox: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
  code: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }), fontSize: 12 },
}));
