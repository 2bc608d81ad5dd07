import { useState } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { playHaptic } from "@/lib/haptics";
import { matchesSearch } from "@/lib/search-text";

import { ListGroup } from "./card";
import { PickerField, type PickerFieldProps } from "./field";
import { Icon } from "./icon";
import { Column } from "./layout";
import { SearchField } from "./search-field";
import { Sheet, type SheetProps } from "./sheet";
import { Text } from "./text";
import { Touchable } from "./touchable";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_OPTIONS = 60;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** Radio list in a card, for choices that need a description each. */
export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onSelect,
}: OptionListProps<Value> & { label: string }) {
  return (
    <Column role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              accessibilityHint={option.description}
              aria-checked={isChecked}
              feedback="highlight"
              style={styles.option}
              onPress={() => {
                playHaptic("selection");
                onSelect(option.value);
              }}
            >
              <Column flex>
                <Text variant="bodyStrong">{option.label}</Text>
                {option.description ? (
                  <Text variant="caption" color="muted">
                    {option.description}
                  </Text>
                ) : null}
              </Column>
              <Icon
                name={isChecked ? "check-circle" : "circle-outline"}
                size={22}
                color={isChecked ? "primary" : "track"}
              />
            </Touchable>
          );
        })}
      </ListGroup>
    </Column>
  );
}

function SearchableOptions<Value extends string | number>({
  options,
  ...groupProps
}: OptionListProps<Value> & { label: string }) {
  const [search, setSearch] = useState("");
  const matches = options.filter((option) =>
    matchesSearch(`${option.label} ${option.description ?? ""}`, search),
  );
  const isTruncated = matches.length > MAX_VISIBLE_OPTIONS;
  const isSelected = (option: SelectOption<Value>) => option.value === groupProps.value;
  const visibleOptions = isTruncated
    ? [...matches.filter(isSelected), ...matches.filter((option) => !isSelected(option))].slice(
        0,
        MAX_VISIBLE_OPTIONS,
      )
    : matches;
  return (
    <>
      <SearchField label="Search" value={search} onChangeText={setSearch} />
      {matches.length > 0 && <RadioGroup options={visibleOptions} {...groupProps} />}
      {(isTruncated || matches.length === 0) && (
        <Text color="muted" align="center" style={styles.note}>
          {isTruncated
            ? `Search to find ${matches.length - MAX_VISIBLE_OPTIONS} more.`
            : "Nothing matches. Check the spelling."}
        </Text>
      )}
    </>
  );
}

type SelectSheetProps<Value> = OptionListProps<Value> &
  Pick<SheetProps, "isOpen" | "onClose" | "title" | "subtitle">;

export function SelectSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: SelectSheetProps<Value>) {
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const listProps = {
    label: sheetProps.title,
    options,
    value,
    onSelect: (selectedValue: Value) => {
      sheetProps.onClose();
      onSelect(selectedValue);
    },
  };
  return (
    <Sheet isFullHeight={hasSearch} {...sheetProps}>
      {hasSearch ? <SearchableOptions {...listProps} /> : <RadioGroup {...listProps} />}
    </Sheet>
  );
}

export interface SelectFieldProps<Value>
  extends Omit<PickerFieldProps, "text" | "onPress">, Omit<OptionListProps<Value>, "onSelect"> {
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  note: { paddingVertical: spacing.lg },
});
