import type { SharedValue } from "react-native-reanimated";

import { Icon, Text, type IconName } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { Hatch } from "../grid/hatch";
import { MAX_GRID_FONT_SCALE, ROW_HEIGHT } from "../layout/metrics";
import type { HorizontalRange } from "../layout/time-axis";
import { TapTarget } from "../tap-target";
import { StickyLabel } from "./sticky-label";

const HEIGHT = ROW_HEIGHT - 1;

interface ClosedBlockProps {
  range: HorizontalRange;
  text: string;
  icon: IconName;
  label: string;
  scrollX: SharedValue<number>;
  onPress: () => void;
}

/** Maintenance or a closure, hatched behind any bookings that it affects. */
export function ClosedBlock({ range, text, icon, label, scrollX, onPress }: ClosedBlockProps) {
  const styles = useStyles();
  return (
    <TapTarget
      label={label}
      style={[styles.block, { left: range.x, width: range.width }]}
      onPress={onPress}
    >
      <Hatch variant="closure" width={range.width} height={HEIGHT} />
      <StickyLabel range={range} scrollX={scrollX} style={styles.label}>
        <Icon name={icon} size={16} />
        <Text
          variant="micro"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {text}
        </Text>
      </StickyLabel>
    </TapTarget>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    position: "absolute",
    top: 0,
    height: HEIGHT,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.background,
  },
  label: { flexDirection: "row", alignItems: "center", gap: spacing.xs, paddingLeft: spacing.sm },
}));
