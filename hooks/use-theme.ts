import { Appearance, StyleSheet } from "react-native";
import { create } from "zustand";

import { darkTheme, lightTheme, type Theme } from "@/constants/theme";

// One system listener for the whole app: `useColorScheme` would add one per text and icon.
const useThemeStore = create<{ isDark: boolean }>((setState) => {
  Appearance.addChangeListener(({ colorScheme }) => setState({ isDark: colorScheme === "dark" }));
  return { isDark: Appearance.getColorScheme() === "dark" };
});

export function useTheme(): Theme {
  return useThemeStore().isDark ? darkTheme : lightTheme;
}

/** Returns a hook for the style sheet of the current theme. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
