import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppMark, IconButton, Text, Waves } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

const COMPACT_WINDOW_HEIGHT = 700;
const HERO_HEIGHT_RATIO = 0.42;
/** Keeps the button under the focused field above the keyboard too. */
const KEYBOARD_OFFSET = 110;

interface HeroLayoutProps {
  title: string;
  subtitle: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The navy hero with the app's mark, above a rounded form sheet. */
export function HeroLayout({ title, subtitle, onBack, children }: HeroLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View
          style={[
            styles.hero,
            {
              minHeight: height * HERO_HEIGHT_RATIO + radii.sheet,
              paddingTop: insets.top + spacing.xl,
            },
          ]}
        >
          <View style={styles.waves}>
            <Waves height={84} />
          </View>
          <AppMark size={height < COMPACT_WINDOW_HEIGHT ? 64 : 84} />
          <Text
            role="heading"
            variant="screenTitle"
            color="onHeader"
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
          <Text color="onHeaderMuted" align="center">
            {subtitle}
          </Text>
          {onBack && (
            <View style={[styles.back, { top: insets.top + spacing.md }]}>
              <IconButton variant="header" icon="chevron-left" label="Back" onPress={onBack} />
            </View>
          )}
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.sheet + 44,
    backgroundColor: colors.header,
  },
  waves: { position: "absolute", right: 0, bottom: 0, left: 0 },
  title: { marginTop: spacing.md },
  back: { position: "absolute", left: spacing.gutter },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  statusBarBackground: {
    position: "absolute",
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.header,
  },
}));
