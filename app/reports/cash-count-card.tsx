import { AmountField, Banner, Card, Column, Row } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { getAmountSign } from "@/lib/money";

import { formatDifference, type CashCount, type CashCountInput } from "./cash-count";

const TONE_BY_SIGN = { [-1]: "error", 0: "success", 1: "warning" } as const;

interface CashCountCardProps {
  input: CashCountInput;
  count: CashCount;
  onChange: (input: CashCountInput) => void;
}

export function CashCountCard({ input, count, onChange }: CashCountCardProps) {
  const formatters = useFormatters();
  const { result } = count;
  return (
    <Card>
      <Column gap="md">
        <Row gap="md" align="flex-start">
          <Column flex>
            <AmountField
              label="Starting cash"
              value={input.openingText}
              error={count.openingError}
              onChangeText={(openingText) => onChange({ ...input, openingText })}
            />
          </Column>
          <Column flex>
            <AmountField
              label="Counted cash"
              value={input.countedText}
              error={count.countedError}
              onChangeText={(countedText) => onChange({ ...input, countedText })}
            />
          </Column>
        </Row>
        {result && (
          <Banner
            tone={TONE_BY_SIGN[getAmountSign(result.difference)]}
            title={formatDifference(result.difference, formatters)}
            message={`The drawer should hold ${formatters.formatMoney(result.expected)}.`}
          />
        )}
      </Column>
    </Card>
  );
}
