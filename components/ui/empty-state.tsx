import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { getErrorMessage } from "@/lib/api/error-messages";

import { Button, type LabeledAction } from "./button";
import { Illustration, type IllustrationSubject } from "./illustration";
import { Column } from "./layout";
import { Text } from "./text";

interface EmptyStateProps {
  illustration: IllustrationSubject;
  title: string;
  message?: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration subject={illustration} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="sm" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Column>
      )}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <EmptyState
      illustration="lifebuoy"
      title="This didn’t load"
      message={getErrorMessage(error)}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

export function OfflineState({ onRetry }: { onRetry?: () => unknown }) {
  return (
    <EmptyState
      illustration="wifi-off"
      title="You’re offline"
      message="This will load as soon as you’re connected again."
      action={onRetry && { label: "Retry", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: 320 },
  actions: { width: "100%", maxWidth: 280, marginTop: spacing.xs },
});
