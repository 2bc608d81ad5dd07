import { useController } from "react-hook-form";

import {
  Avatar,
  Chip,
  ChipRow,
  Column,
  Field,
  IconTile,
  ListGroup,
  ListRow,
  SearchField,
  Text,
} from "@/components/ui";
import { useCustomerSearchQuery } from "@/hooks/use-customers";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useFormatters } from "@/hooks/use-formatters";

import { describeCustomer } from "./contact-text";
import type { BookingFormValues, SelectedCustomer } from "./form-values";

const MAX_RECENT_COUNT = 8;
const MAX_MATCH_COUNT = 4;
const SEARCH_DELAY_MS = 120;

interface CustomerSearchProps {
  onSelect: (customer: SelectedCustomer) => void;
  onStartNew: () => void;
}

export function CustomerSearch({ onSelect, onStartNew }: CustomerSearchProps) {
  const formatters = useFormatters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<BookingFormValues, "customerSearch">({ name: "customerSearch" });
  const text = value.trim();
  const search = useDebouncedValue(text, SEARCH_DELAY_MS);
  const recentCustomers = useCustomerSearchQuery("").data ?? [];
  const searchQuery = useCustomerSearchQuery(search);
  const matches = searchQuery.data ?? [];
  const hasNoMatch =
    search === text &&
    searchQuery.isSuccess &&
    !searchQuery.isPlaceholderData &&
    matches.length === 0;

  return (
    <Column gap="sm">
      <Field label="Customer" hideLabel error={fieldState.error?.message}>
        <SearchField
          ref={ref}
          autoFocus
          label="Customer"
          placeholder="Name, phone or email"
          autoCapitalize="words"
          returnKeyType="next"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={hasNoMatch && text ? onStartNew : undefined}
        />
      </Field>
      {text ? (
        <ListGroup>
          {matches.slice(0, MAX_MATCH_COUNT).map((customer) => (
            <ListRow
              key={customer.id}
              leading={<Avatar name={customer.name} size={36} />}
              title={customer.name}
              subtitle={describeCustomer(customer, formatters)}
              trailing={null}
              onPress={() => onSelect(customer)}
            />
          ))}
          <ListRow
            key="new"
            leading={<IconTile icon="account-plus-outline" size={36} />}
            title="New customer"
            subtitle={text}
            onPress={onStartNew}
          />
        </ListGroup>
      ) : (
        <ChipRow>
          <Chip
            icon="account-plus-outline"
            label={recentCustomers.length > 0 ? "New" : "New customer"}
            accessibilityLabel="New customer"
            onPress={onStartNew}
          />
          {recentCustomers.slice(0, MAX_RECENT_COUNT).map((customer) => (
            <Chip
              key={customer.id}
              icon="history"
              label={customer.name}
              onPress={() => onSelect(customer)}
            />
          ))}
        </ChipRow>
      )}
      {text !== "" && matches.length > MAX_MATCH_COUNT && (
        <Text variant="caption" color="muted">
          More customers match. Keep typing to narrow it down.
        </Text>
      )}
      {text !== "" && searchQuery.isError && (
        <Text variant="caption" color="error">
          Customers couldn’t be searched. Check your connection.
        </Text>
      )}
    </Column>
  );
}
