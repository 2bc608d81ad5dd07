import type { TextStyle } from "react-native";

const lightColors = {
  header: "#1A3C5E",
  headerControl: "#3A5674",
  onHeader: "#FFFFFF",
  onHeaderMuted: "#CBD6E2",
  primary: "#1A3C5E",
  onPrimary: "#FFFFFF",
  accent: "#E2B94B",
  onAccent: "#12283F",
  background: "#F5F7FA",
  surface: "#FFFFFF",
  foreground: "#0D1117",
  muted: "#5B6673",
  placeholder: "#6B7683",
  border: "#E1E4E8",
  track: "#CDD3DA",
  backdrop: "#0D1117",
  info: "#1B66B8",
  checkedOut: "#08756F",
  success: "#1A7F37",
  warning: "#8F5F00",
  error: "#CF222E",
  onStatus: "#FFFFFF",
  primaryTint: "#E9EDF1",
  accentTint: "#F6E9C5",
  mutedTint: "#ECEEF0",
  infoTint: "#E4EDF7",
  checkedOutTint: "#E1F0EF",
  successTint: "#E9F6EC",
  warningTint: "#FDF2D8",
  errorTint: "#FCEBEC",
  toast: "#12283F",
  toastError: "#FF7B72",
  paper: "#FFFFFF",
  ink: "#12283F",
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  header: "#12283F",
  headerControl: "#32455A",
  onHeader: "#FFFFFF",
  onHeaderMuted: "#BCC8D6",
  primary: "#6AAAEA",
  onPrimary: "#0D1117",
  accent: "#F0C96B",
  onAccent: "#12283F",
  background: "#0D1117",
  surface: "#161B22",
  foreground: "#F0F6FC",
  muted: "#9AA4AF",
  placeholder: "#848E9A",
  border: "#2A313A",
  track: "#3D4651",
  backdrop: "#000000",
  info: "#6AAAEA",
  checkedOut: "#3CCFC4",
  success: "#3FB950",
  warning: "#E3B341",
  error: "#FF7B72",
  onStatus: "#0D1117",
  primaryTint: "#1E2936",
  accentTint: "#4F4831",
  mutedTint: "#262C34",
  infoTint: "#202D3C",
  checkedOutTint: "#1A3237",
  successTint: "#1B3028",
  warningTint: "#302E26",
  errorTint: "#34272C",
  toast: "#2B4059",
  toastError: "#FF7B72",
  paper: "#FFFFFF",
  ink: "#12283F",
};

/** Each tone is a text colour with a matching `<tone>Tint` fill. */
export const TONES = [
  "muted",
  "primary",
  "info",
  "checkedOut",
  "success",
  "warning",
  "error",
] as const;
export type Tone = (typeof TONES)[number];

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style property. */
  shadows: { control: string; raised: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    control: "0 1px 3px rgba(13, 17, 23, 0.25)",
    raised: "0 4px 12px rgba(13, 17, 23, 0.10)",
    floating: "0 6px 16px rgba(13, 17, 23, 0.24)",
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    control: "0 1px 3px rgba(0, 0, 0, 0.5)",
    raised: "0 4px 12px rgba(0, 0, 0, 0.35)",
    floating: "0 6px 16px rgba(0, 0, 0, 0.55)",
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { badge: 8, input: 12, button: 14, card: 16, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  input: 50,
  addButton: 58,
  /** Bottom padding that lets the last row scroll clear of the add button. */
  addButtonClearance: 90,
} as const;

/** One family per weight: Android does not select a loaded font file by `fontWeight`. */
export const fontFamilies = {
  regular: "Inter-Regular",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
} as const;

export const MAX_FONT_SCALE = 1.6;

export const typography = {
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
