import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use } from "react";
import { Platform, View } from "react-native";

import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { playHaptic } from "@/lib/haptics";

import type { TabParamList } from "./types";

/** The tabs in display order. */
export const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: "white-balance-sunny",
  Calendar: "calendar-month",
  Fleet: "sail-boat",
  Assistant: "creation",
  More: "dots-horizontal",
};

const MAX_LABEL_FONT_SCALE = 1.2;
/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    playHaptic("selection");
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "foreground" : "muted";
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            <View style={styles.iconFrame}>
              {isSelected && <View style={styles.pill} />}
              <Icon name={TAB_ICONS[route.name as keyof TabParamList]} size={24} color={color} />
            </View>
            <Text
              variant="micro"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm },
  iconFrame: { width: 56, height: 30, alignItems: "center", justifyContent: "center" },
  pill: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
