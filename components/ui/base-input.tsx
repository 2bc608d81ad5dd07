import { use, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { fontFamilies, MAX_FONT_SCALE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { useServices } from "@/lib/services";

import { InsideSheetContext } from "./sheet";

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Themed text input without a frame. The enclosing box draws the focus state. */
export function BaseInput({ style, ...inputProps }: BaseInputProps) {
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = use(InsideSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={inputProps.editable === false ? colors.muted : colors.placeholder}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? "dark" : "light"}
      style={[styles.input, { color: colors.foreground }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
