import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} color={colors.ink} backgroundColor={colors.paper} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quietZone: {
    alignSelf: "center",
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
}));
