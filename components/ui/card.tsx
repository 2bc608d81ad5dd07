import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { Divider } from "./layout";
import { Touchable } from "./touchable";

interface BaseCardProps {
  children: ReactNode;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

type CardProps = BaseCardProps &
  ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ children, padded = true, style, testID, onPress, label }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded && styles.padded, style];
  if (onPress) {
    return (
      <Touchable
        label={label}
        feedback="highlight"
        onPress={onPress}
        style={cardStyle}
        testID={testID}
      >
        {children}
      </Touchable>
    );
  }
  return (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  );
}

/** Card with a divider between each pair of direct children. */
export function ListGroup({ children, ...cardProps }: Omit<BaseCardProps, "padded">) {
  return (
    <Card padded={false} {...cardProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** Raised card that overlaps the header. Must be the first child of gutter-padded content. */
export function HeaderCard({ children, padded = true, style, testID }: BaseCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.headerOverlap}>
      <View style={styles.headerExtension} />
      <View style={[styles.card, styles.raised, padded && styles.padded, style]} testID={testID}>
        {children}
      </View>
    </View>
  );
}

const HEADER_OVERLAP_HEIGHT = 32;
const OVERSCROLL_HEIGHT = 600;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: 14 },
  raised: { overflow: "visible", boxShadow: shadows.raised },
  headerOverlap: { marginTop: -spacing.gutter, marginBottom: spacing.xs },
  headerExtension: {
    position: "absolute",
    top: -OVERSCROLL_HEIGHT,
    right: -spacing.gutter,
    left: -spacing.gutter,
    height: OVERSCROLL_HEIGHT + HEADER_OVERLAP_HEIGHT,
    backgroundColor: colors.header,
  },
}));
