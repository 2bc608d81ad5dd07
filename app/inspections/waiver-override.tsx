import { useState } from "react";

import { Button, Sheet, TextField } from "@/components/ui";
import { MAX_SHORT_TEXT_LENGTH } from "@/lib/form-schemas";

interface WaiverOverrideProps {
  onOverride: (reason: string) => void;
}

export function WaiverOverride({ onOverride }: WaiverOverrideProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="link" label="Check out without waivers" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title="Skip the waivers?"
        subtitle="Your name and reason go into the booking’s history."
        onClose={() => setIsOpen(false)}
      >
        <OverrideForm onOverride={onOverride} />
      </Sheet>
    </>
  );
}

function OverrideForm({ onOverride }: WaiverOverrideProps) {
  const [reason, setReason] = useState("");
  const [error, setError] = useState<string>();
  return (
    <>
      <TextField
        label="Reason"
        placeholder="Signed on paper"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        value={reason}
        error={error}
        onChangeText={setReason}
      />
      <Button
        label="Continue without waivers"
        onPress={() => (reason.trim() ? onOverride(reason.trim()) : setError("Enter a reason."))}
      />
    </>
  );
}
