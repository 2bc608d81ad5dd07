import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { FontSource } from "expo-font";

import { fontFamilies } from "./theme";

export const FONT_ASSETS: Record<string, FontSource> = {
  [fontFamilies.regular]: require("../assets/fonts/Inter-Regular.ttf"),
  [fontFamilies.semiBold]: require("../assets/fonts/Inter-SemiBold.ttf"),
  [fontFamilies.bold]: require("../assets/fonts/Inter-Bold.ttf"),
  // Otherwise the first screen's icons are empty until their font loads, and its layout shifts.
  ...MaterialCommunityIcons.font,
};
