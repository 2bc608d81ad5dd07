import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative glyph. The enclosing control or adjacent text supplies the accessible name. */
export function Icon({ name, size = 20, color = "muted" }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
