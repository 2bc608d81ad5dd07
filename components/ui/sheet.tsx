import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useFocusEffect } from "@react-navigation/native";
import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { useFocusedInputScroll } from "./use-focused-input-scroll";

/** True inside a sheet, where text fields must use the sheet's keyboard-aware input. */
export const InsideSheetContext = createContext(false);

/** Adds `delta` to the number of sheets that are open over the screen. */
export const SheetCounterContext = createContext<(delta: 1 | -1) => void>(() => {});

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Buttons after the content, laid out in a row. */
  footer?: ReactNode;
  /** Keeps the full height, for content that changes size while the user types. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** Controlled bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const STICKY_HEADER_INDICES = [0];
const ANIMATION_CONFIG = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Presents on mount. On unmount, `BottomSheetModal` animates its last content out. */
function OpenSheet({
  onClose,
  title,
  subtitle,
  footer,
  isFullHeight = false,
  children,
}: Omit<SheetProps, "isOpen">) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const changeSheetCount = use(SheetCounterContext);
  const { scrollViewProps, contentProps } = useFocusedInputScroll();

  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        modalRef.current?.dismiss();
        return true;
      });
      return () => subscription.remove();
    }, []),
  );

  function handleDismiss() {
    // A null ref means that the owner already closed this sheet and may have opened another.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.xl}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={STICKY_HEADER_INDICES}
        {...scrollViewProps}
      >
        <View style={styles.header}>
          <Row>
            <Column flex>
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="close" label="Close" variant="tonal" onPress={onClose} />
          </Row>
        </View>
        <View
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          {...contentProps}
        >
          <InsideSheetContext value>{children}</InsideSheetContext>
          {footer ? (
            <Row gap="md" style={styles.footer}>
              {footer}
            </Row>
          ) : null}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver inside the sheet. */
function Container({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function Backdrop(backdropProps: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.track}`,
    pointerEvents: "none",
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { marginTop: spacing.xs },
}));
