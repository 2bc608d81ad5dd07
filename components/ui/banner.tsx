import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";

import { Button, type LabeledAction } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: "check-circle",
  warning: "alert",
  error: "alert-circle",
};

interface BannerProps {
  tone?: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: LabeledAction;
}

export function Banner({ tone = "info", title, message, icon, action }: BannerProps) {
  const { colors } = useTheme();
  useAnnouncement(tone === "error" && message);
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? "information"} color={tone} />
      <View style={styles.content}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text color={tone} style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

export function ReadOnlyNotice({
  message = "Only an owner can change this.",
}: {
  message?: string;
}) {
  return <Banner tone="muted" icon="lock-outline" message={message} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  content: { flex: 1 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { alignSelf: "flex-start", marginTop: -spacing.xs, marginBottom: -spacing.md },
});
