import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName, Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { FleetItemType } from "@/lib/fleet-item-types";

import { CraftIcon } from "./craft-icon";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const DEFAULT_SIZE = 44;

interface TileProps {
  size: number;
  fill: ColorName;
  isRound?: boolean;
  children: ReactNode;
}

function Tile({ size, fill, isRound = false, children }: TileProps) {
  const { colors } = useTheme();
  const borderRadius = size * (isRound ? 0.5 : 0.27);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[fill] },
      ]}
    >
      {children}
    </View>
  );
}

interface TintedTileProps {
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = "primary",
  size = DEFAULT_SIZE,
}: TintedTileProps & { icon: IconName }) {
  return (
    <Tile size={size} fill={`${tone}Tint`}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </Tile>
  );
}

export function CraftTile({
  type,
  tone = "primary",
  size = DEFAULT_SIZE,
}: TintedTileProps & { type: FleetItemType }) {
  return (
    <Tile size={size} fill={`${tone}Tint`}>
      <CraftIcon type={type} size={Math.round(size * 0.73)} color={tone} />
    </Tile>
  );
}

/** The app icon. */
export function AppMark({ size = 84 }: { size?: number }) {
  return (
    <Tile size={size} fill="accent">
      <CraftIcon type="jet_ski" size={Math.round(size * 0.7)} color="onAccent" />
    </Tile>
  );
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => Array.from(word).slice(0, 1));
  return [initials[0], initials.slice(1).at(-1)].join("").toUpperCase();
}

export function Avatar({ name, size = DEFAULT_SIZE }: { name: string; size?: number }) {
  return (
    <Tile size={size} fill="accentTint" isRound>
      <Text variant={size > 52 ? "title" : "label"} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
