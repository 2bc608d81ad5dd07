import type { BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useRef } from "react";
import { Platform, TextInput, type LayoutChangeEvent, type View } from "react-native";

import { spacing } from "@/constants/theme";

/**
 * Keeps a sheet's focused input in view when the keyboard shortens the sheet. Android's scroll
 * view does this itself; the one of iOS keeps its offset.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const contentTop = useRef(0);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== "ios" || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = contentTop.current + top + height + spacing.xl - layout.height;
        if (y > 0) scrollRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  function recordContentTop({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    contentTop.current = layout.y;
  }

  return {
    scrollViewProps: { ref: scrollRef, onLayout: scrollToFocusedInput },
    contentProps: { ref: contentRef, onLayout: recordContentTop },
  };
}
