import { memo } from "react";
import { View } from "react-native";

import { CraftIcon, Icon, Row, Skeleton, Text, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { createThemedStyles } from "@/hooks/use-theme";

const TILE_HEIGHT = 86;

interface FleetTileProps {
  fleetItem: FleetItem;
  /** The price, or why the item is busy. Undefined if availability did not load. */
  caption: string | undefined;
  isBusy: boolean;
  isSelected: boolean;
  hasConflict: boolean;
  disabled: boolean;
  onToggle: (fleetItemId: string) => void;
}

export const FleetTile = memo(function FleetTile({
  fleetItem,
  caption,
  isBusy,
  isSelected,
  hasConflict,
  disabled,
  onToggle,
}: FleetTileProps) {
  const styles = useStyles();
  const isMuted = isBusy && !isSelected;
  const tone = hasConflict ? "error" : "primary";
  return (
    <View style={styles.cell}>
      <Touchable
        role="checkbox"
        label={caption ? `${fleetItem.name}, ${caption}` : fleetItem.name}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onToggle(fleetItem.id)}
        style={[
          styles.tile,
          isMuted && styles.busy,
          isSelected && styles.selected,
          hasConflict && styles.conflicting,
        ]}
      >
        <Row justify="space-between" align="flex-start">
          <CraftIcon type={fleetItem.type} size={32} color={isMuted ? "placeholder" : tone} />
          {isSelected && (
            <Icon name={hasConflict ? "alert-circle" : "check-circle"} size={20} color={tone} />
          )}
        </Row>
        <Text variant="label" color={isMuted ? "muted" : "foreground"} numberOfLines={3}>
          {fleetItem.name}
        </Text>
        <Text
          variant="caption"
          color={hasConflict ? "error" : "muted"}
          style={styles.caption}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {caption}
        </Text>
      </Touchable>
    </View>
  );
});

export function FleetTileSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Skeleton height={TILE_HEIGHT} radius={radii.button} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { width: "33.33%", padding: spacing.xs },
  tile: {
    flexGrow: 1,
    paddingTop: 6,
    paddingBottom: spacing.sm,
    paddingLeft: 9,
    paddingRight: 5,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  busy: { borderStyle: "dashed", borderColor: colors.track, backgroundColor: colors.background },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  conflicting: { borderColor: colors.error, backgroundColor: colors.errorTint },
  caption: { fontSize: 12 },
}));
