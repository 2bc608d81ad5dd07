import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import {
  ActionBar,
  Button,
  Column,
  Icon,
  ListGroup,
  ListRow,
  QrCode,
  Screen,
  Sheet,
  Text,
} from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import type { WaiverConfirmation } from "@/lib/api/schema";
import { playHaptic } from "@/lib/haptics";
import { countMissingWaivers, describeProgress } from "@/lib/waivers/messages";

interface ConfirmationProps {
  header: ReactNode;
  confirmation: WaiverConfirmation;
  onNextRider: () => void;
  onHandBack: () => Promise<void>;
}

export function Confirmation({ header, confirmation, onNextRider, onHandBack }: ConfirmationProps) {
  const styles = useStyles();
  const [isCopyShown, setIsCopyShown] = useState(false);
  const { form, riderNames, copyUrl } = confirmation;
  const isComplete = countMissingWaivers(form) === 0;
  const nextAction = isComplete ? "Please hand the phone back." : "Pass the phone on.";

  useEffect(() => playHaptic("success"), []);

  const footer = (
    <ActionBar>
      {isComplete ? (
        <Button flex label="Hand back to staff" onPress={onHandBack} />
      ) : (
        <Button flex label="Next rider" onPress={onNextRider} />
      )}
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <Column align="center" gap="sm" style={styles.summary}>
        <View style={styles.badge}>
          <Icon name="check-bold" size={36} color="success" />
        </View>
        <Text role="heading" variant="title" align="center">
          You’re all set
        </Text>
        <Text color="muted" align="center">
          {describeProgress(form)} {nextAction}
        </Text>
      </Column>
      <ListGroup>
        {riderNames.map((name, index) => (
          <ListRow
            key={index}
            leading={<Icon name="check-decagram" size={22} color="success" />}
            title={name}
            value="Signed"
          />
        ))}
        <ListRow icon="qrcode" title="Get your copy" onPress={() => setIsCopyShown(true)} />
        {isComplete && (
          <ListRow icon="account-plus-outline" title="Add another rider" onPress={onNextRider} />
        )}
      </ListGroup>
      <Sheet
        isOpen={isCopyShown}
        onClose={() => setIsCopyShown(false)}
        title="Your signed waiver"
        subtitle="Scan with your own phone"
      >
        <QrCode value={copyUrl} label="QR code of your copy" size={250} />
      </Sheet>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  badge: {
    marginBottom: spacing.sm,
    padding: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
}));
