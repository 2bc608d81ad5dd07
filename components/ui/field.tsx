import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";

import { radii, sizes, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { createThemedStyles } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** True inside a read-only `FormScreen`; text and picker fields lock themselves. */
export const FormReadOnlyContext = createContext(false);

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
}

export function Field({
  label,
  hideLabel = false,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface PickerFieldProps extends FieldProps {
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  text,
  placeholder = "Choose",
  icon = "chevron-down",
  disabled = false,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useFieldStyles();
  const isLocked = use(FormReadOnlyContext) || disabled;
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${text || placeholder}`}
        feedback="highlight"
        disabled={isLocked}
        onPress={onPress}
        style={[styles.box, isLocked && styles.locked, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Text
          color={text ? "foreground" : "placeholder"}
          numberOfLines={1}
          style={styles.pickerText}
        >
          {text || placeholder}
        </Text>
        {!isLocked && <Icon name={icon} />}
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  locked: { borderColor: colors.mutedTint, backgroundColor: colors.mutedTint },
  pickerText: { flex: 1, fontSize: 16 },
}));
