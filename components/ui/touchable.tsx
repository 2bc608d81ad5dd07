import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles } from "@/hooks/use-theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  /** Accessible name. */
  label: string;
  /** `fade` suits filled controls; `highlight` suits rows without a fill of their own. */
  feedback?: "fade" | "highlight";
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  label,
  role = "button",
  feedback = "fade",
  style,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { opacity: 0.7 },
  highlight: { backgroundColor: colors.primaryTint },
}));
