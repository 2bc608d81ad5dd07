import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, ClipPath, Defs, G, Path } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";
import { isFleetItemType, type FleetItemType } from "@/lib/fleet-item-types";

import { CraftIcon } from "./craft-icon";
import { Icon, type IconName } from "./icon";

export type IllustrationSubject = FleetItemType | IconName;

const SIZE = 144;

/** Circular seascape with a craft on the water or an icon above it. */
export function Illustration({ subject }: { subject: IllustrationSubject }) {
  const { colors } = useTheme();
  const clipId = useId();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 144 144">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={72} cy={72} r={72} />
          </ClipPath>
        </Defs>
        <Circle cx={72} cy={72} r={72} fill={colors.infoTint} />
        <Circle cx={108} cy={36} r={11} fill={colors.accent} />
        <G clipPath={`url(#${clipId})`} fill={colors.info}>
          <Path d="M0 98q12-7 24 0t24 0t24 0t24 0t24 0t24 0v46H0z" opacity={0.2} />
          <Path d="M-12 114q12-7 24 0t24 0t24 0t24 0t24 0t24 0t24 0v30H-12z" opacity={0.24} />
        </G>
      </Svg>
      <View style={styles.subject}>
        {isFleetItemType(subject) ? (
          <CraftIcon type={subject} size={92} hasWaterline={false} />
        ) : (
          <View style={styles.icon}>
            <Icon name={subject} size={52} color="primary" />
          </View>
        )}
      </View>
    </View>
  );
}

/** Two translucent waves for the lower edge of a navy area. */
export function Waves({ height = 72 }: { height?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 390 72" preserveAspectRatio="none">
      <G fill={colors.onHeader} fillOpacity={0.08}>
        <Path d="M0 20C60 0 100 30 170 20S290-14 390 18V72H0z" />
        <Path d="M0 42C60 24 110 52 180 42S300 10 390 38V72H0z" />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE },
  subject: { position: "absolute", top: 39, right: 0, left: 0, alignItems: "center" },
  icon: { marginRight: 6 },
});
