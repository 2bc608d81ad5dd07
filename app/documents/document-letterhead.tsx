import { View } from "react-native";

import { Column, Row, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createThemedStyles } from "@/hooks/use-theme";
import type { Seller } from "@/lib/api/schema";
import { joinDetails } from "@/lib/text";

import { LogoTile, type Logo } from "./logo-tile";

interface DocumentLetterheadProps {
  seller: Seller;
  logo: Logo | null;
  title: string;
  reference: string;
}

export function DocumentLetterhead({ seller, logo, title, reference }: DocumentLetterheadProps) {
  const styles = useStyles();
  const { formatPhone } = useFormatters();
  const contactLines = [
    seller.address,
    joinDetails(seller.phone && formatPhone(seller.phone), seller.email),
    seller.taxId && `Tax ID ${seller.taxId}`,
  ];
  return (
    <View style={styles.band}>
      <Row gap="md" align="flex-start">
        <Row gap="md" flex>
          {logo && <LogoTile logo={logo} size={44} />}
          <Text variant="cardTitle" color="onHeader" numberOfLines={3} style={styles.name}>
            {seller.name}
          </Text>
        </Row>
        <Column align="flex-end">
          <Text variant="heading" color="onHeader">
            {title}
          </Text>
          <Text variant="caption" color="onHeaderMuted">
            {reference}
          </Text>
        </Column>
      </Row>
      {contactLines.some(Boolean) && (
        <Text variant="caption" color="onHeaderMuted">
          {contactLines.filter(Boolean).join("\n")}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderBottomWidth: 3,
    borderBottomColor: colors.accent,
    backgroundColor: colors.header,
  },
  name: { flex: 1 },
}));
