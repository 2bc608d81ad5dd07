import { Image, type ImageProps, type ImageSource } from "expo-image";
import { Modal, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { IconButton, Row, Text } from "./ui";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ImageViewerProps {
  source: ImageSource;
  cachePolicy: ImageProps["cachePolicy"];
  label: string;
  onClose: () => void;
}

/** A full-screen image with pinch and double-tap zoom. */
export function ImageViewer({ source, cachePolicy, label, onClose }: ImageViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, zoomStyle } = useZoom();
  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      {/* A native modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingBottom: insets.bottom }]}>
        <Row style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
          <Text role="heading" variant="cardTitle" color="onHeader" style={styles.fill}>
            {label}
          </Text>
          <IconButton variant="header" icon="close" label="Close photo" onPress={onClose} />
        </Row>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.stage}>
            <Animated.View style={[styles.fill, zoomStyle]}>
              <Image
                source={source}
                cachePolicy={cachePolicy}
                alt={label}
                contentFit="contain"
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Modal>
  );
}

function useZoom() {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function centerImage() {
    "worklet";
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(() => {
      if (scale.get() === 1) centerImage();
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      centerImage();
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.header },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  stage: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
}));
