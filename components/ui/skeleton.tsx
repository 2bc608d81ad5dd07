import { useEffect, type ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii, sizes } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Card } from "./card";
import { Column, Row } from "./layout";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = "100%", height, radius = radii.badge }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

function RepeatedSkeleton({ count, children }: { count: number; children: ReactNode }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </Column>
  );
}

export function ListSkeleton({ count = 5 }: { count?: number }) {
  return (
    <RepeatedSkeleton count={count}>
      <Card>
        <Row gap="md">
          <Skeleton width={44} height={44} radius={radii.input} />
          <Column flex gap="sm">
            <Skeleton width="60%" height={14} />
            <Skeleton width="40%" height={12} />
          </Column>
          <Skeleton width={56} height={24} />
        </Row>
      </Card>
    </RepeatedSkeleton>
  );
}

export function FormSkeleton({ count = 4 }: { count?: number }) {
  return (
    <RepeatedSkeleton count={count}>
      <Column gap="sm">
        <Skeleton width="30%" height={16} />
        <Skeleton height={sizes.input} radius={radii.input} />
      </Column>
    </RepeatedSkeleton>
  );
}
