import { View } from "react-native";

import { Column, IconTile, Text, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createThemedStyles } from "@/hooks/use-theme";
import type { NotificationResponse } from "@/lib/api/schema";

import { EVENT_KINDS } from "./event-kinds";

interface NotificationRowProps {
  notification: NotificationResponse;
  isNew: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isNew, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const { kind, title, body, createdAt } = notification;
  const time = useFormatters().formatTime(createdAt);

  return (
    <Touchable
      label={`${isNew ? "Unread. " : ""}${title}. ${body} ${time}`}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={EVENT_KINDS[kind].icon} tone={EVENT_KINDS[kind].tone} size={40} />
      <Column flex>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color={isNew ? "foreground" : "muted"}>
          {body}
        </Text>
      </Column>
      <Column align="flex-end" gap="sm" style={styles.trailing}>
        <Text variant="caption" color="muted">
          {time}
        </Text>
        {isNew && <View style={styles.dot} />}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  trailing: { paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.info },
}));
