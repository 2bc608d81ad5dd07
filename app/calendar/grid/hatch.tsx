import { memo } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";

import { buildHatchPath } from "../layout/svg-paths";

export const HATCH_STYLES = {
  turnaround: { spacing: 6, strokeWidth: 1.25, color: "track" },
  closure: { spacing: 12, strokeWidth: 3, color: "border" },
} as const;

interface HatchProps {
  variant: keyof typeof HATCH_STYLES;
  width: number;
  height: number;
  x?: number;
  y?: number;
}

export const Hatch = memo(function Hatch({ variant, width, height, x = 0, y = 0 }: HatchProps) {
  const { colors } = useTheme();
  const { spacing, strokeWidth, color } = HATCH_STYLES[variant];
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      style={{ position: "absolute", left: x, top: y, pointerEvents: "none" }}
    >
      <Path
        d={buildHatchPath({ x: 0, width }, height, spacing)}
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="square"
      />
    </Svg>
  );
});
