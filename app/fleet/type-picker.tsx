import { View } from "react-native";

import { CraftIcon, Text, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import {
  FLEET_ITEM_TYPE_LABELS,
  FLEET_ITEM_TYPES,
  type FleetItemType,
} from "@/lib/fleet-item-types";
import { playHaptic } from "@/lib/haptics";

interface TypePickerProps {
  value: FleetItemType;
  onChange: (type: FleetItemType) => void;
}

export function TypePicker({ value, onChange }: TypePickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Type" style={styles.grid}>
      {FLEET_ITEM_TYPES.map((type) => {
        const isChecked = type === value;
        const label = FLEET_ITEM_TYPE_LABELS[type].singular;
        return (
          <Touchable
            key={type}
            role="radio"
            label={label}
            aria-checked={isChecked}
            style={[styles.tile, isChecked && styles.checkedTile]}
            onPress={() => {
              playHaptic("selection");
              onChange(type);
            }}
          >
            <CraftIcon type={type} size={34} color={isChecked ? "primary" : "muted"} />
            <Text variant="captionStrong" color={isChecked ? "foreground" : "muted"}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  checkedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
