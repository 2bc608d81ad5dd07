import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { createStore, useStore } from "zustand";

import { Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import type { SignaturePoint } from "@/lib/api/schema";

import { buildStrokePath, extendStroke } from "./signature-path";

interface SignaturePadProps {
  signerName: string;
  strokes: SignaturePoint[][];
  isInvalid: boolean;
  onStroke: (stroke: SignaturePoint[]) => void;
  /** The enclosing scroll view must not scroll while this reports true. */
  onDrawingChange: (isDrawing: boolean) => void;
}

export function SignaturePad(props: SignaturePadProps) {
  const { signerName, strokes, isInvalid, onStroke, onDrawingChange } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  // A store, because gesture events can arrive faster than renders and must read the latest points.
  const [strokeStore] = useState(() => createStore<SignaturePoint[]>(() => []));
  const currentStroke = useStore(strokeStore);

  const gesture = useMemo(() => {
    const addPoint = (point: SignaturePoint) =>
      strokeStore.setState((stroke) => extendStroke(stroke, point), true);
    return (
      Gesture.Pan()
        .withTestId("signature")
        .runOnJS(true)
        .maxPointers(1)
        // Activating on the first movement takes the touch before the scroll view can.
        .minDistance(0)
        .onBegin((event) => {
          onDrawingChange(true);
          addPoint(event);
        })
        .onUpdate(addPoint)
        .onFinalize(() => {
          onStroke(strokeStore.getState());
          strokeStore.setState([], true);
          onDrawingChange(false);
        })
    );
  }, [strokeStore, onStroke, onDrawingChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        collapsable={false}
        style={[styles.pad, isInvalid && styles.invalidPad]}
      >
        <View style={styles.signatureLine}>
          <Text variant="caption" color="ink" numberOfLines={1}>
            {signerName}
          </Text>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={[...strokes, currentStroke].map(buildStrokePath).join("")}
            fill="none"
            stroke={colors.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: {
    height: 200,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  invalidPad: { borderColor: colors.error },
  signatureLine: {
    margin: 20,
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.ink,
    opacity: 0.75,
  },
}));
