import { Chip, ChipRow } from "@/components/ui";
import { getAmountSign } from "@/lib/money";

import { splitAmount } from "./payment-math";

const SHARES = [
  { label: "Full", shareCount: 1 },
  { label: "Half", shareCount: 2 },
  { label: "Third", shareCount: 3 },
  { label: "Quarter", shareCount: 4 },
];

interface SplitChipsProps {
  balance: string;
  amount: string | undefined;
  onSelect: (amount: string) => void;
}

export function SplitChips({ balance, amount, onSelect }: SplitChipsProps) {
  if (getAmountSign(balance) <= 0) return null;
  return (
    <ChipRow>
      {SHARES.map(({ label, shareCount }) => {
        const share = splitAmount(balance, shareCount);
        return (
          <Chip
            key={label}
            label={label}
            isSelected={share === amount}
            onPress={() => onSelect(share)}
          />
        );
      })}
    </ChipRow>
  );
}
