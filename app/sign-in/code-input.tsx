import { useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";

import { Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One box per digit, drawn under a single input so that paste and autofill fill them all. */
export function CodeInput({ value, onChange, hasError }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              hasError && styles.invalidBox,
              index === activeIndex && styles.activeBox,
            ]}
          >
            <Text variant="screenTitle" maxFontSizeMultiplier={1.2}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label="6-digit code"
        inputMode="numeric"
        autoComplete={Platform.OS === "android" ? "sms-otp" : "one-time-code"}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: "transparent" },
}));
