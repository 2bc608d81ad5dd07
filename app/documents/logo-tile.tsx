import { Image } from "expo-image";
import { View } from "react-native";

import { createThemedStyles } from "@/hooks/use-theme";
import { getMediaSource } from "@/lib/media";

/** A stored logo, or a local image that is not uploaded yet. */
export type Logo = { mediaKey: string } | { uri: string };

export function getStoredLogo({ logoKey }: { logoKey: string | null }): Logo | null {
  return logoKey ? { mediaKey: logoKey } : null;
}

/** The logo on white in both themes, as the PDF prints it. */
export function LogoTile({ logo, size }: { logo: Logo; size: number }) {
  const styles = useStyles();
  const source = "uri" in logo ? logo : getMediaSource(logo.mediaKey);
  return (
    <View
      accessible
      role="img"
      aria-label="Business logo"
      style={[styles.tile, { width: size, height: size, borderRadius: size / 5 }]}
    >
      <Image source={source} contentFit="contain" alt="" style={styles.image} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { padding: 4, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.paper },
  image: { flex: 1 },
}));
