import { useState } from "react";
import { StyleSheet } from "react-native";

import type { ScreenProps } from "@/app/navigation/types";
import {
  AddButton,
  Avatar,
  Button,
  Card,
  EmptyState,
  ListRow,
  ListSkeleton,
  QueryState,
  Screen,
  ScreenList,
  SearchField,
  StackHeader,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCustomerListQuery } from "@/hooks/use-customers";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useFormatters } from "@/hooks/use-formatters";
import { formatCount } from "@/lib/text";

export function CustomersScreen({ navigation }: ScreenProps<"Customers">) {
  const { formatPhone } = useFormatters();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const customersQuery = useCustomerListQuery(search);
  const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage } =
    customersQuery;
  const openNewCustomer = () => navigation.navigate("CustomerForm");
  // While offline, the previous search's results would stay on screen as if they matched.
  const isShowingOtherSearch = customersQuery.isPlaceholderData && customersQuery.isPaused;

  const emptyState = search ? (
    <EmptyState
      illustration="account-search-outline"
      title="No one matches"
      message="Try part of their name, phone number or email."
      action={{ label: "Add customer", onPress: openNewCustomer }}
    />
  ) : (
    <EmptyState
      illustration="account-multiple-outline"
      title="No customers yet"
      message="Everyone you book, at the dock or online, shows up here."
      action={{ label: "Add customer", onPress: openNewCustomer }}
    />
  );

  return (
    <Screen
      scroll={false}
      floating={
        Boolean(customersQuery.data?.length) && (
          <AddButton label="Add customer" onPress={openNewCustomer} />
        )
      }
      header={
        <StackHeader title="Customers">
          <SearchField
            onHeader
            label="Search customers"
            placeholder="Name, phone or email"
            value={searchText}
            onChangeText={setSearchText}
          />
        </StackHeader>
      }
    >
      <QueryState
        padded
        query={isShowingOtherSearch ? { ...customersQuery, data: undefined } : customersQuery}
        isEmpty={(customers) => customers.length === 0}
        empty={emptyState}
      >
        {(customers) => (
          <ScreenList
            key={search}
            hasAddButton
            data={customers}
            keyExtractor={({ id }) => id}
            onRefresh={customersQuery.refetch}
            onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
            ListFooterComponentStyle={styles.footer}
            ListFooterComponent={
              <>
                {isFetchingNextPage && <ListSkeleton count={1} />}
                {isFetchNextPageError && !isFetching && (
                  <Button variant="tonal" label="Load more" onPress={fetchNextPage} />
                )}
              </>
            }
            renderItem={({ item: { id, name, phone, rentalCount } }) => (
              <Card padded={false}>
                <ListRow
                  leading={<Avatar name={name} />}
                  title={name}
                  subtitle={`${formatPhone(phone)} · ${rentalCount > 0 ? formatCount(rentalCount, "rental") : "No rentals"}`}
                  onPress={() => navigation.navigate("CustomerDetail", { customerId: id })}
                />
              </Card>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.md } });
