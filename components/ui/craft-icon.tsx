import { memo, type ReactElement } from "react";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { FleetItemType } from "@/lib/fleet-item-types";

const LINE = {
  fill: "none",
  stroke: "currentColor",
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

const WATERLINE_PATH =
  "M3 40c3.5 0 3.5-2.5 7-2.5s3.5 2.5 7 2.5 3.5-2.5 7-2.5 3.5 2.5 7 2.5 3.5-2.5 7-2.5 3.5 2.5 7 2.5";

const SHAPES: Record<FleetItemType, ReactElement> = {
  jet_ski: (
    <>
      <Path d="M4 27.5h26l15.5-3.5c-1.5 5.5-7 9.5-14 9.5H6.5Q4 33.5 4 31z" />
      <Path
        d="M8 25.5v-3.5q0-2.5 2.5-2.5h4l3 1.5h5l4-5.5c7 0 14 2.5 18 6.5l-14.7 3.5z"
        opacity={0.75}
      />
      <Path d="M27.5 16l-3-5h-4" {...LINE} strokeWidth={2.4} />
    </>
  ),
  boat: (
    <>
      <Path d="M7 24h39c-2 5.5-7.5 9.5-14 9.5H9.5Q7 33.5 7 31z" />
      <Path d="M18 22v-5.5h9.5l6.5 5.5z" opacity={0.75} />
      <Rect x={1.5} y={20} width={4.5} height={10} rx={1.5} opacity={0.75} />
      <Path d="M12 11h17M14.5 11v11M26 11l1.5 5" {...LINE} strokeWidth={2.2} />
    </>
  ),
  kayak: (
    <>
      <Path d="M1.5 27c7 1 15 1.3 22.5 1.3S39.5 28 46.5 27C42 32 33 33.5 24 33.5S6 32 1.5 27z" />
      <Circle cx={22} cy={12} r={3.2} />
      <Path d="M18 26.5l1-7.5q.4-2.3 3-2.3t3 2.3l1.5 7.5z" opacity={0.75} />
      <Path d="M37 11L13 25" {...LINE} strokeWidth={1.8} />
      <Ellipse cx={38.5} cy={10.2} rx={4.5} ry={2.1} transform="rotate(-30 38.5 10.2)" />
    </>
  ),
  paddleboard: (
    <>
      <Path d="M4 30.5h33c3.5 0 6-.5 8-1.5-1 3-4 4.7-8 4.7H5.6a1.6 1.6 0 0 1-1.6-1.6z" />
      <Circle cx={22} cy={6} r={3.1} />
      <Path
        d="M21.5 11.5l-1 8.5-3 8.5M20.5 20l3.5 3v5.5M21.5 12l8 3"
        {...LINE}
        strokeWidth={3}
        opacity={0.75}
      />
      <Path d="M28.5 7l5 21" {...LINE} strokeWidth={1.8} />
    </>
  ),
  other: (
    <G fill="none" stroke="currentColor" strokeWidth={7}>
      <Circle cx={24} cy={20} r={10.5} opacity={0.75} />
      <Circle cx={24} cy={20} r={10.5} strokeDasharray="6 10.49" />
    </G>
  ),
};

interface CraftIconProps {
  type: FleetItemType;
  size?: number;
  color?: ColorName;
  hasWaterline?: boolean;
}

export const CraftIcon = memo(function CraftIcon({
  type,
  size = 32,
  color = "primary",
  hasWaterline = true,
}: CraftIconProps) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      color={colors[color]}
      fill={colors[color]}
    >
      {SHAPES[type]}
      {hasWaterline && <Path d={WATERLINE_PATH} {...LINE} strokeWidth={2.4} opacity={0.45} />}
    </Svg>
  );
});
