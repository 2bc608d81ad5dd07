import { useImperativeHandle, useRef, useState, type Ref } from "react";
import { View, type TextInput } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { BaseInput, Chip, ChipRow, IconButton, Row } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import type { Suggestion } from "./suggestions";

const MAX_MESSAGE_LENGTH = 1000;

export interface ComposerHandle {
  editText(text: string): void;
}

interface ComposerProps {
  suggestions: Suggestion[];
  isDisabled: boolean;
  onSend: (text: string) => void;
  onSelectSuggestion: (suggestion: Suggestion) => void;
  ref: Ref<ComposerHandle>;
}

export function Composer({
  suggestions,
  isDisabled,
  onSend,
  onSelectSuggestion,
  ref,
}: ComposerProps) {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const [isFocused, setIsFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const canSend = !isDisabled && text.trim() !== "";

  useImperativeHandle(ref, () => ({
    editText(nextText) {
      setText(nextText);
      inputRef.current?.focus();
    },
  }));

  function sendText() {
    if (!canSend) return;
    onSend(text.trim());
    setText("");
  }

  return (
    <View style={styles.bar}>
      {suggestions.length > 0 && !isKeyboardVisible && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.text}
              label={suggestion.text}
              disabled={isDisabled}
              onPress={() => onSelectSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <Row>
        <View style={[styles.field, isFocused && styles.focusedField]}>
          <BaseInput
            ref={inputRef}
            aria-label="Message"
            placeholder="Ask the assistant…"
            value={text}
            maxLength={MAX_MESSAGE_LENGTH}
            autoComplete="off"
            enterKeyHint="send"
            submitBehavior="submit"
            onChangeText={setText}
            onSubmitEditing={sendText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          disabled={!canSend}
          onPress={sendText}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  field: {
    flex: 1,
    flexDirection: "row",
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 24,
  },
  focusedField: { borderColor: colors.primary },
}));
