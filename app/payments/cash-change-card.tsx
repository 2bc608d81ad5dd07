import { useState } from "react";

import { AmountField, Card, Chip, ChipRow, ValueRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { getAmountSign, negateAmount, subtractAmounts } from "@/lib/money";

import { suggestCashTenders } from "./payment-math";

/** Works out the change. The cash received is not recorded; `amount` is. */
export function CashChangeCard({ amount }: { amount: string | undefined }) {
  const { formatMoney, parseAmount } = useFormatters();
  const [tenderText, setTenderText] = useState("");
  const tender = parseAmount(tenderText);
  const change = amount && tender.amount && subtractAmounts(tender.amount, amount);
  return (
    <Card>
      <AmountField
        label="Cash received (optional)"
        placeholder="To work out the change"
        value={tenderText}
        onChangeText={setTenderText}
        error={tenderText.trim() ? tender.error : undefined}
      />
      {amount && (
        <ChipRow wrap>
          {suggestCashTenders(amount).map((suggestion) => (
            <Chip
              key={suggestion}
              label={formatMoney(suggestion, { trimZeros: true })}
              isSelected={suggestion === tenderText}
              onPress={() => setTenderText(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      {change &&
        (getAmountSign(change) < 0 ? (
          <ValueRow
            emphasis="total"
            label="Short by"
            value={formatMoney(negateAmount(change))}
            valueColor="error"
          />
        ) : (
          <ValueRow emphasis="total" label="Change due" value={formatMoney(change)} />
        ))}
    </Card>
  );
}
