import { Card, IconButton, ListGroup, ListRow, SectionTitle, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { useServices } from "@/lib/services";
import { addDays } from "@/lib/time";

interface ClosedDatesProps {
  /** Sorted `YYYY-MM-DD` dates. */
  value: string[];
  isReadOnly: boolean;
  onChange: (value: string[]) => void;
}

export function ClosedDates({ value, isReadOnly, onChange }: ClosedDatesProps) {
  const { dateTimePicker } = useServices();
  const { formatDate } = useFormatters();
  const today = useToday();

  async function addDate() {
    const lastDate = value.at(-1);
    const date = await dateTimePicker.pickDate({
      title: "Closed day",
      value: lastDate ? addDays(lastDate, 1) : today,
      minDate: today,
    });
    if (date) onChange([...new Set([...value, date])].sort());
  }

  return (
    <>
      <SectionTitle
        title="Closed days"
        action={isReadOnly ? undefined : { label: "Add a day", onPress: addDate }}
      />
      {value.length === 0 ? (
        <Card>
          <Text color="muted">
            No closed days coming up. Customers can’t book online on the holidays and days off
            listed here.
          </Text>
        </Card>
      ) : (
        <ListGroup>
          {value.map((date) => {
            const title = `${formatDate(date, "medium")}, ${date.slice(0, 4)}`;
            return (
              <ListRow
                key={date}
                icon="calendar-remove-outline"
                title={title}
                trailing={
                  !isReadOnly && (
                    <IconButton
                      icon="close"
                      label={`Remove ${title}`}
                      onPress={() => onChange(value.filter((closedDate) => closedDate !== date))}
                    />
                  )
                }
              />
            );
          })}
        </ListGroup>
      )}
    </>
  );
}
