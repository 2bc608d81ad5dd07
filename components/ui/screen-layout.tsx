import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useReducer, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { HeaderBannerContext } from "./header";
import { SheetCounterContext } from "./sheet";
import { ToastHost } from "./toast";

interface ScreenLayoutProps {
  banner?: ReactNode;
  children: ReactNode;
}

/**
 * Hosts sheets and toasts for one stack screen, so that sheet content keeps the screen's
 * navigation context and neither is covered by a native modal.
 */
export function ScreenLayout({ banner, children }: ScreenLayoutProps) {
  const isFocused = useIsFocused();
  return (
    <HeaderBannerContext value={banner}>
      <BottomSheetModalProvider>
        <SheetBackground>{children}</SheetBackground>
      </BottomSheetModalProvider>
      {isFocused && <ToastHost />}
    </HeaderBannerContext>
  );
}

/** Hides the screen from TalkBack while a sheet covers it. Android has no modal view property. */
function SheetBackground({ children }: { children: ReactNode }) {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, delta: 1 | -1) => count + delta,
    0,
  );
  const isHidden = Platform.OS === "android" && sheetCount > 0;
  return (
    // A view that is flattened only at times would move its native children, and lose their focus.
    <View aria-hidden={isHidden} collapsable={false} style={styles.fill}>
      <SheetCounterContext value={changeSheetCount}>{children}</SheetCounterContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
