import { useCallback, useRef } from "react";
import type { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

export type Section = "customer" | "fleet" | "conflicts" | "extras";

/** Scrolls the form to one of its sections, waiting for the section if it has not appeared yet. */
export function useSectionScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const sectionViews = useRef<Partial<Record<Section, View | null>>>({});
  const awaitedSection = useRef<Section | null>(null);

  const scrollToSection = useCallback((section: Section) => {
    const view = sectionViews.current[section];
    awaitedSection.current = view ? null : section;
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, []);

  /** Props for the `View` of `section`, which must be inside the view that has `contentRef`. */
  function getSectionProps(section: Section) {
    return {
      ref: (view: View | null) => {
        sectionViews.current[section] = view;
      },
      onLayout: () => {
        if (awaitedSection.current === section) scrollToSection(section);
      },
    };
  }

  return { scrollRef, contentRef, scrollToSection, getSectionProps };
}
