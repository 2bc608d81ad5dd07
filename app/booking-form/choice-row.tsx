import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { Chip, type IconName } from "@/components/ui";
import { spacing } from "@/constants/theme";

/** Leaves a part of the next chip visible, to show that the row goes on. */
const END_MARGIN = 56;

export interface Choice {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

interface ChoiceRowProps {
  choices: Choice[];
  /** Stays in place at the start of the row. */
  leading?: ReactNode;
}

/** A scrolling row of chips that brings the selected one into view. */
export function ChoiceRow({ choices, leading }: ChoiceRowProps) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollX = useRef(0);
  const [width, setWidth] = useState(0);
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = layouts[choices.find((choice) => choice.isSelected)?.label ?? ""];

  useEffect(() => {
    if (!selectedLayout || width === 0) return;
    const { x } = selectedLayout;
    const end = x + selectedLayout.width;
    if (x < scrollX.current || end > scrollX.current + width) {
      scrollRef.current?.scrollTo({ x: Math.max(end + END_MARGIN - width, 0) });
    }
  }, [selectedLayout, width]);

  return (
    <View style={styles.row}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={(event) => (scrollX.current = event.nativeEvent.contentOffset.x)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        contentContainerStyle={[styles.content, !leading && styles.gutter]}
      >
        {choices.map((choice) => (
          <View
            key={choice.label}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts((previous) => ({ ...previous, [choice.label]: layout }))
            }
          >
            <Chip {...choice} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.gutter },
  leading: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  content: { gap: 6, paddingRight: spacing.gutter },
  gutter: { paddingLeft: spacing.gutter },
});
