import { useNavigation } from "@react-navigation/native";
import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** App-wide notice, such as the offline banner, that every header renders. */
export const HeaderBannerContext = createContext<ReactNode>(null);

function HeaderFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = use(HeaderBannerContext);
  return (
    <View style={[styles.frame, { paddingTop: Math.max(insets.top + spacing.xs, spacing.md) }]}>
      {children}
      {banner}
    </View>
  );
}

interface HeaderProps {
  actions?: ReactNode;
  /** Controls under the title, on the header colour. */
  children?: ReactNode;
}

interface TabHeaderProps extends HeaderProps {
  title: ReactNode;
  eyebrow?: string;
  subtitle?: string;
}

export function TabHeader({ title, eyebrow, subtitle, actions, children }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <HeaderFrame>
      <Row style={styles.titleRow}>
        <Column flex>
          {eyebrow ? <HeaderCaption text={eyebrow} lineCount={1} /> : null}
          {typeof title === "string" ? (
            <Text role="heading" variant="screenTitle" color="onHeader" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? <HeaderCaption text={subtitle} lineCount={2} /> : null}
        </Column>
        {actions}
      </Row>
      {children}
    </HeaderFrame>
  );
}

function HeaderCaption({ text, lineCount }: { text: string; lineCount: number }) {
  return (
    <Text variant="caption" color="onHeaderMuted" numberOfLines={lineCount}>
      {text}
    </Text>
  );
}

export interface StackHeaderProps extends HeaderProps {
  title: string;
  leading?: "back" | "close" | "none";
  /** Defaults to going back. */
  onLeadingPress?: () => void;
}

export function StackHeader({
  title,
  leading = "back",
  onLeadingPress,
  actions,
  children,
}: StackHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderFrame>
      <Row style={styles.titleRow}>
        <View style={styles.side}>
          {leading !== "none" && (
            <IconButton
              variant="header"
              icon={leading === "back" ? "chevron-left" : "close"}
              label={leading === "back" ? "Back" : "Close"}
              onPress={onLeadingPress ?? (() => navigation.goBack())}
            />
          )}
        </View>
        <Text
          role="heading"
          variant="cardTitle"
          color="onHeader"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.stackTitle}
        >
          {title}
        </Text>
        <Row justify="flex-end" style={styles.side}>
          {actions}
        </Row>
      </Row>
      {children}
    </HeaderFrame>
  );
}

interface HeaderNoticeProps {
  icon: IconName;
  text: string;
  onPress?: () => void;
}

export function HeaderNotice({ icon, text, onPress }: HeaderNoticeProps) {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={18} color="onAccent" />
      <Text aria-live="polite" variant="captionStrong" color="onAccent" style={styles.noticeText}>
        {text}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.notice}>{content}</View>;
  return (
    <Touchable label={text} onPress={onPress} hitSlop={spacing.xs} style={styles.notice}>
      {content}
      <Icon name="chevron-right" size={18} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 14,
    backgroundColor: colors.header,
  },
  titleRow: { minHeight: sizes.touchTarget },
  side: { minWidth: sizes.touchTarget },
  stackTitle: { flex: 1, fontSize: 18, lineHeight: 24 },
  notice: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.accent,
  },
  noticeText: { flex: 1 },
}));
