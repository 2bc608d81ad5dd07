import { useState } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { create } from "zustand";

import { Button, Row, Text } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import type { ConfirmOptions, DateTimePicker, Dialogs } from "@/lib/services";

interface DialogOptions extends ConfirmOptions {
  input?: { type: "date" | "time"; value: string; min?: string; max?: string };
}

interface DialogRequest extends DialogOptions {
  /** Receives the input's value, or null when the dialog is cancelled. */
  resolve: (value: string | null) => void;
}

const useDialogRequest = create<DialogRequest | null>(() => null);

function openDialog(options: DialogOptions): Promise<string | null> {
  return new Promise((resolve) => useDialogRequest.setState({ ...options, resolve }, true));
}

export const dialogs: Dialogs = {
  confirm: async (options) => (await openDialog(options)) !== null,
};

export const dateTimePicker: DateTimePicker = {
  pickDate: ({ title, value, minDate, maxDate }) =>
    openDialog({
      title,
      confirmLabel: "Done",
      input: { type: "date", value, min: minDate, max: maxDate },
    }),
  pickTime: ({ title, value }) =>
    openDialog({ title, confirmLabel: "Done", input: { type: "time", value } }),
};

function Dialog({ title, message, input, resolve, ...buttons }: DialogRequest) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [value, setValue] = useState(input?.value ?? "");
  const [isValid, setIsValid] = useState(true);

  function closeDialog(result: string | null): void {
    useDialogRequest.setState(null, true);
    resolve(result);
  }

  return (
    <Modal transparent onRequestClose={() => closeDialog(null)}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.backdrop}
        onPress={() => closeDialog(null)}
      />
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <Text variant="heading">{title}</Text>
        {message ? <Text color="muted">{message}</Text> : null}
        {input && (
          <input
            {...input}
            required
            aria-label={input.type === "date" ? "Date" : "Time"}
            value={value}
            onChange={({ target }) => {
              setValue(target.value);
              setIsValid(target.validity.valid);
            }}
            style={{
              height: sizes.input,
              padding: `0 ${spacing.md}px`,
              border: `1px solid ${colors.border}`,
              borderRadius: radii.input,
              background: colors.background,
              color: colors.foreground,
              font: "17px Inter-Regular",
            }}
          />
        )}
        <Row gap="sm" style={styles.buttons}>
          <Button
            flex
            size="small"
            variant="tonal"
            label={buttons.cancelLabel ?? "Cancel"}
            onPress={() => closeDialog(null)}
          />
          <Button
            flex
            size="small"
            variant={buttons.isDestructive ? "destructive" : "primary"}
            label={buttons.confirmLabel}
            disabled={!isValid}
            onPress={() => closeDialog(value)}
          />
        </Row>
      </View>
    </Modal>
  );
}

export function DialogOverlay() {
  const request = useDialogRequest();
  return request && <Dialog key={request.title} {...request} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop, opacity: 0.55 },
  dialog: {
    width: "88%",
    maxWidth: 360,
    margin: "auto",
    gap: spacing.md,
    padding: 20,
    borderRadius: 24,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  buttons: { marginTop: spacing.xs },
}));
