import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Card, Column, Field, Icon, Row, Text, Touchable } from "@/components/ui";
import { usePhotoCapture } from "@/components/use-photo-capture";
import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useServices } from "@/lib/services";
import { describeIdPrivacy, ID_PHOTO_HINT } from "@/lib/waivers/messages";
import type { StepProps } from "@/lib/waivers/signing-flow";

import { ID_CARD_ASPECT_RATIO } from "../id-card";

export function PhotoStep({ flow, state }: StepProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { files } = useServices();
  const { capturePhoto, isProcessing } = usePhotoCapture();
  const { photo } = state.values;
  const error = state.errors.file;
  const actionLabel = photo ? "Retake photo" : "Take photo";

  async function takePhoto() {
    const uri = await capturePhoto();
    if (uri) flow.setValues({ photo: { uri, readFile: () => files.readFile(uri) } });
  }

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="cardTitle">
            Photo of your ID
          </Text>
          <Text color="muted">{ID_PHOTO_HINT}</Text>
        </Column>
        <Field label="Photo of your ID" hideLabel error={error}>
          <Touchable
            label={actionLabel}
            disabled={isProcessing}
            onPress={takePhoto}
            style={[styles.frame, photo && styles.filledFrame, Boolean(error) && styles.invalid]}
          >
            {photo ? (
              <Image
                source={photo.uri}
                cachePolicy="none"
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Icon name="card-account-details-outline" size={64} color="placeholder" />
            )}
            <View style={styles.action}>
              {isProcessing ? (
                <ActivityIndicator color={colors.onPrimary} />
              ) : (
                <Icon name="camera-outline" color="onPrimary" />
              )}
              <Text variant="label" color="onPrimary">
                {actionLabel}
              </Text>
            </View>
          </Touchable>
        </Field>
      </Card>
      <Row align="flex-start" style={styles.note}>
        <Icon name="lock-outline" size={18} color="muted" />
        <Text variant="caption" color="muted" style={styles.noteText}>
          {describeIdPrivacy(state.form)}
        </Text>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: ID_CARD_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.md,
    overflow: "hidden",
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.track,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  filledFrame: { justifyContent: "flex-end", borderWidth: 0, backgroundColor: colors.mutedTint },
  invalid: { borderColor: colors.error },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  note: { paddingHorizontal: spacing.xs },
  noteText: { flex: 1 },
}));
