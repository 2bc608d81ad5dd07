import { useNavigation } from "@react-navigation/native";

import { Button, EmptyState, Screen, StackHeader } from "@/components/ui";

import type { InspectionFlow } from "./use-inspection-flow";

/** Inspects the current line as shown, and the others with nothing to report. */
export function InspectAllButton({ flow, verb }: { flow: InspectionFlow; verb: string }) {
  if (flow.remainingCount < 2) return null;
  const scope = flow.remainingCount === 2 ? "both" : `all ${flow.remainingCount}`;
  return (
    <Button
      variant="tonal"
      icon="check-all"
      label={`${flow.hasEdits ? "Others fine" : "All fine"} · ${verb} ${scope}`}
      isLoading={flow.isSubmittingAll}
      onPress={flow.submitAll}
    />
  );
}

export function NothingToDoScreen({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={title} leading="close" />}>
      <EmptyState
        illustration="check-all"
        title="All done here"
        message={message}
        action={{ label: "Back to the booking", onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
