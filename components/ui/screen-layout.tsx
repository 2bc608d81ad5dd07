import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import { HeaderBannerContext } from "./header";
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
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      {isFocused && <ToastHost />}
    </HeaderBannerContext>
  );
}
