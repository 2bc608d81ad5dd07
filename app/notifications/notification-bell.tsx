import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { IconButton, Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useNotificationsQuery } from "@/hooks/use-notifications";
import { createThemedStyles } from "@/hooks/use-theme";

const MAX_BADGE_COUNT = 99;

export function NotificationBell() {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useNotificationsQuery().data?.filter(({ isRead }) => !isRead).length ?? 0;

  return (
    <View>
      <IconButton
        variant="header"
        icon="bell-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications"}
        onPress={() => navigation.navigate("Notifications")}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="micro" color="onAccent" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    top: -6,
    right: -6,
    minWidth: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.header,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
}));
