import { Fragment } from "react";

import type { ScreenProps } from "@/app/navigation/types";
import {
  AddButton,
  EmptyState,
  ListGroup,
  QueryState,
  Screen,
  SectionTitle,
  StackHeader,
} from "@/components/ui";
import { useClosuresQuery } from "@/hooks/use-closures";
import { useNow } from "@/hooks/use-now";
import type { UnavailabilityPeriodSummary } from "@/lib/api/schema";

import { ClosureRow } from "./closure-row";

function groupClosures(closures: UnavailabilityPeriodSummary[], nowMs: number) {
  const hasStarted = ({ startsAt }: UnavailabilityPeriodSummary) => Date.parse(startsAt) <= nowMs;
  return [
    { title: "Closed now", closures: closures.filter(hasStarted) },
    { title: "Coming up", closures: closures.filter((closure) => !hasStarted(closure)) },
  ].filter((group) => group.closures.length > 0);
}

export function ClosuresScreen({ navigation, route }: ScreenProps<"Closures">) {
  const closuresQuery = useClosuresQuery();
  const now = useNow();
  const openForm = () => navigation.navigate("ClosureForm", { date: route.params?.date });
  return (
    <Screen
      header={<StackHeader title="Closures" />}
      onRefresh={closuresQuery.refetch}
      floating={
        closuresQuery.data?.length !== 0 && <AddButton label="Add closure" onPress={openForm} />
      }
    >
      <QueryState
        query={closuresQuery}
        isEmpty={(closures) => closures.length === 0}
        empty={
          <EmptyState
            illustration="weather-partly-cloudy"
            title="Nothing is closed"
            message="Close one craft or the whole fleet for weather, repairs or private use, and nobody can book it then."
            action={{ label: "Add closure", onPress: openForm }}
          />
        }
      >
        {(allClosures) =>
          groupClosures(allClosures, now.toMillis()).map(({ title, closures }) => (
            <Fragment key={title}>
              <SectionTitle title={title} />
              <ListGroup>
                {closures.map((closure) => (
                  <ClosureRow
                    key={closure.id}
                    period={closure}
                    affectedBookingCount={closure.affectedBookingCount}
                  />
                ))}
              </ListGroup>
            </Fragment>
          ))
        }
      </QueryState>
    </Screen>
  );
}
