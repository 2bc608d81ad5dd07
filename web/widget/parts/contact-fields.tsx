import { Card } from "../../shared/card";
import { TextField } from "../../shared/field";
import type { ContactErrors } from "../contact";
import type { Contact } from "../draft";

type ContactFieldsProps = {
  value: Contact;
  errors: ContactErrors;
  onChange: (name: keyof Contact, text: string) => void;
};

export function ContactFields({ value, errors, onChange }: ContactFieldsProps) {
  return (
    <Card title="Who is booking?">
      <TextField
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={100}
        value={value.name}
        error={errors.name}
        onChange={(text) => onChange("name", text)}
      />
      <TextField
        label="Phone"
        type="tel"
        autoComplete="tel"
        maxLength={40}
        value={value.phone}
        error={errors.phone}
        onChange={(text) => onChange("phone", text)}
      />
      <TextField
        label="Email"
        type="email"
        autoComplete="email"
        maxLength={254}
        hint="We’ll send your confirmation and waiver link here."
        value={value.email}
        error={errors.email}
        onChange={(text) => onChange("email", text)}
      />
    </Card>
  );
}
