import { View } from "react-native";

import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { BaseInput, type BaseInputProps } from "./base-input";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

interface SearchFieldProps extends BaseInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onHeader?: boolean;
}

export function SearchField({
  label,
  onHeader = false,
  placeholder = label,
  ...inputProps
}: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, !onHeader && styles.outlined]}>
      <Icon name="magnify" size={22} />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={100}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
}));
