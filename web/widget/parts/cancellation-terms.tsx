import { Card } from "../../shared/card";

export function CancellationTerms({ terms }: { terms: string }) {
  if (!terms) return null;
  return (
    <Card title="Cancellation terms">
      <p className="muted terms">{terms}</p>
    </Card>
  );
}
