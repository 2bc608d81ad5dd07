import { View } from "react-native";

import { Column, IconTile, Row, Text, Touchable } from "@/components/ui";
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
        <Row align="flex-start">
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Row gap="xs" style={styles.time}>
            {isNew && <View style={styles.dot} />}
            <Text variant={isNew ? "captionStrong" : "caption"} color={isNew ? "info" : "muted"}>
              {time}
            </Text>
          </Row>
        </Row>
        <Text variant="caption" color={isNew ? "foreground" : "muted"}>
          {body}
        </Text>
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
  title: { flex: 1 },
  time: { paddingTop: 2 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.info },
}));
