import { useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";

import { Avatar, Button, ListGroup, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";

import { describeCustomer, splitContactText } from "./contact-text";
import { CustomerSearch } from "./customer-search";
import { useFormValue, type BookingFormValues, type SelectedCustomer } from "./form-values";
import { NewCustomerFields } from "./new-customer-fields";

export function CustomerSection() {
  const form = useFormContext<BookingFormValues>();
  const formatters = useFormatters();
  const [customer, setCustomer] = useFormValue("customer");
  const [isNewCustomer, setIsNewCustomer] = useFormValue("isNewCustomer");

  function selectCustomer({ id, name, phone, rentalCount, notes }: SelectedCustomer) {
    Keyboard.dismiss();
    setCustomer({ id, name, phone, rentalCount, notes });
    setIsNewCustomer(false);
    form.setValue("customerSearch", "");
    form.clearErrors(["customerSearch", "name", "phone", "email"]);
  }

  function startNewCustomer() {
    const { name, phone, email } = splitContactText(form.getValues("customerSearch"));
    form.setValue("name", name);
    form.setValue("phone", phone);
    form.setValue("email", email);
    form.clearErrors(["customerSearch", "name", "phone", "email"]);
    setIsNewCustomer(true);
  }

  if (isNewCustomer)
    return <NewCustomerFields onSelect={selectCustomer} onCancel={() => setIsNewCustomer(false)} />;
  if (!customer) return <CustomerSearch onSelect={selectCustomer} onStartNew={startNewCustomer} />;
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        subtitle={describeCustomer(customer, formatters)}
        trailing={
          <Button
            variant="link"
            label="Change"
            accessibilityLabel="Change customer"
            onPress={() => setCustomer(null)}
          />
        }
      />
      {customer.notes ? (
        <ListRow icon="note-text-outline" title="Customer note" subtitle={customer.notes} />
      ) : null}
    </ListGroup>
  );
}
