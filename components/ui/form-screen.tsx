import { useState, type ReactNode, type Ref } from "react";
import { Keyboard, StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { spacing } from "@/constants/theme";

import { Banner, ReadOnlyNotice } from "./banner";
import { Button } from "./button";
import { FormReadOnlyContext } from "./field";
import { StackHeader, type StackHeaderProps } from "./header";
import { ActionBar, Screen, useBottomInset } from "./screen";

interface FormScreenProps extends Partial<Omit<StackHeaderProps, "children">> {
  /** Replaces the default `StackHeader`. */
  header?: ReactNode;
  children: ReactNode;
  submitLabel?: string;
  onSubmit?: () => unknown;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  /** Why the last save failed. Shown above the submit button. */
  error?: string | null;
  /** Content to the left of the submit button, such as a running total. */
  summary?: ReactNode;
  /** Replaces the submit button. */
  footer?: ReactNode;
  /** Hides the action bar, locks the fields and explains why. */
  isReadOnly?: boolean;
  scrollEnabled?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function FormScreen({
  children,
  submitLabel = "Save",
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  error,
  summary,
  footer,
  isReadOnly = false,
  scrollEnabled,
  scrollRef,
  header,
  title = "",
  leading = "close",
  ...headerProps
}: FormScreenProps) {
  const bottomInset = useBottomInset();
  const [actionBarHeight, setActionBarHeight] = useState(0);

  function handleSubmit() {
    Keyboard.dismiss();
    return onSubmit?.();
  }

  const actionBar = !isReadOnly && (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
    >
      <ActionBar notice={error ? <Banner tone="error" message={error} /> : null}>
        {summary}
        {footer ?? (
          <Button
            flex
            label={submitLabel}
            onPress={handleSubmit}
            isLoading={isSubmitting}
            disabled={isSubmitDisabled}
          />
        )}
      </ActionBar>
    </KeyboardStickyView>
  );

  return (
    <Screen
      scroll={false}
      header={header ?? <StackHeader title={title} leading={leading} {...headerProps} />}
      footer={actionBar}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        scrollEnabled={scrollEnabled}
        bottomOffset={actionBarHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (isReadOnly ? bottomInset : 0) },
        ]}
      >
        {isReadOnly && <ReadOnlyNotice />}
        <FormReadOnlyContext value={isReadOnly}>{children}</FormReadOnlyContext>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter },
});
