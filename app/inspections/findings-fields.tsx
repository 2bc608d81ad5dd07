import {
  Banner,
  Card,
  Column,
  Icon,
  ListGroup,
  ListRow,
  Row,
  SegmentedControl,
  StepperRow,
  Switch,
  Text,
  TextField,
} from "@/components/ui";
import type { BookingLineDetail, InspectionResponse } from "@/lib/api/schema";
import { MAX_LONG_TEXT_LENGTH } from "@/lib/form-schemas";

import { describeProblems, formatFuel, FUEL_LEVELS, type Findings } from "./findings";
import { PhotoPicker } from "./photo-picker";

interface FindingsFieldsProps {
  line: BookingLineDetail;
  findings: Findings;
  onChange: (changes: Partial<Findings>) => void;
  /** Set at check-in, to compare with. */
  checkOut?: InspectionResponse;
}

export function FindingsFields({ line, findings, onChange, checkOut }: FindingsFieldsProps) {
  const { fuelPct, vestCount, hasDamage, notes, photoUris } = findings;
  const problems = checkOut && describeProblems(checkOut.vestCount - vestCount, hasDamage);
  return (
    <>
      {fuelPct !== null && (
        <Card>
          <Row gap="md">
            <Icon name="gas-station-outline" size={22} />
            <Column flex>
              <Text variant="bodyStrong">Fuel</Text>
              {checkOut?.fuelPct != null && (
                <Text variant="caption" color="muted">
                  {formatFuel(checkOut.fuelPct)} at check-out
                </Text>
              )}
            </Column>
            <Text variant="bodyStrong">{fuelPct}%</Text>
          </Row>
          <SegmentedControl
            label="Fuel"
            options={FUEL_LEVELS}
            value={fuelPct}
            onChange={(value) => onChange({ fuelPct: value })}
          />
        </Card>
      )}
      <ListGroup>
        <StepperRow
          icon="lifebuoy"
          label={checkOut ? "Life vests returned" : "Life vests issued"}
          subtitle={checkOut && `${checkOut.vestCount} issued`}
          value={vestCount}
          min={0}
          max={2 * line.capacity}
          onChange={(value) => onChange({ vestCount: value })}
        />
        {fuelPct === null && !checkOut && (
          <ListRow
            icon="gas-station-outline"
            title="Record fuel"
            subtitle="Optional for this craft"
            trailing={<Icon name="plus" color="info" />}
            onPress={() => onChange({ fuelPct: 100 })}
          />
        )}
      </ListGroup>
      {problems && (
        <Banner
          tone="warning"
          icon="flag"
          title={problems}
          message="This booking will be flagged for review."
        />
      )}
      <Card>
        <Row gap="md">
          <Icon name="alert-outline" size={22} />
          <Column flex>
            <Text variant="bodyStrong">{checkOut ? "New damage" : "Existing damage"}</Text>
          </Column>
          <Switch
            label="Damage"
            value={hasDamage}
            onChange={(value) => onChange({ hasDamage: value })}
          />
        </Row>
        <TextField
          hideLabel
          multiline
          label="Notes"
          placeholder="Notes"
          maxLength={MAX_LONG_TEXT_LENGTH}
          value={notes}
          onChangeText={(value) => onChange({ notes: value })}
        />
        <PhotoPicker uris={photoUris} onChange={(value) => onChange({ photoUris: value })} />
      </Card>
    </>
  );
}
