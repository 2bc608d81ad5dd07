import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { use, type ReactNode, type Ref } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { useRefreshControl } from "./use-refresh-control";

/** Returns the bottom safe-area inset, or 0 inside a tab, where the tab bar already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** Control pinned to the bottom right corner, usually an `AddButton`. */
  floating?: ReactNode;
  onRefresh?: () => unknown;
  /** When false, `children` fill an unpadded body and handle their own scrolling. */
  scroll?: boolean;
  testID?: string;
}

export function Screen({
  header,
  children,
  footer,
  floating,
  onRefresh,
  scroll = true,
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const safeAreaInset = useBottomInset();
  const bottomInset = footer ? 0 : safeAreaInset;
  const paddingBottom = bottomInset + (floating ? sizes.addButtonClearance : spacing.xl);
  return (
    <View style={styles.screen} testID={testID}>
      {header}
      <View style={styles.body}>
        {scroll ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {floating ? (
          <View style={[styles.floating, { bottom: bottomInset + spacing.lg }]}>{floating}</View>
        ) : null}
      </View>
      {footer}
    </View>
  );
}

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, "onRefresh" | "refreshing"> {
  onRefresh?: () => unknown;
  hasAddButton?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** Virtualised list with the screen gutter, for the body of a `Screen` with `scroll={false}`. */
export function ScreenList<Item>({
  onRefresh,
  hasAddButton = false,
  ...listProps
}: ScreenListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + (hasAddButton ? sizes.addButtonClearance : spacing.xl);
  return (
    <FlashList
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={styles.listHeader}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.gutter,
        paddingBottom,
      }}
      {...listProps}
    />
  );
}

function ItemSeparator() {
  return <View style={{ height: spacing.md }} />;
}

interface ActionBarProps {
  children: ReactNode;
  /** Full-width content above the buttons, such as an error banner. */
  notice?: ReactNode;
}

export function ActionBar({ children, notice }: ActionBarProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  return (
    <View style={[styles.actionBar, { paddingBottom }]}>
      {notice}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  floating: { position: "absolute", right: spacing.gutter },
  actionBar: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.md },
}));
