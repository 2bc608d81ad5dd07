import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing, type SpacingName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Fills the remaining space of the parent. */
  flex?: boolean;
}

export function Column({ gap, align, justify, flex = false, style, ...viewProps }: ColumnProps) {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        flex && { flex: 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = "sm",
  align = "center",
  wrap = false,
  style,
  ...columnProps
}: ColumnProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }, style]}
      {...columnProps}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
