import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionSheet, IconButton, type SheetAction } from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useDeleteClosureMutation, useSaveClosureMutation } from "@/hooks/use-closures";
import { useNow } from "@/hooks/use-now";
import { useIsOwner } from "@/hooks/use-session";
import type { UnavailabilityPeriodResponse } from "@/lib/api/schema";

import { getClosurePhase } from "./closure-card";
import { useClosureTitle } from "./use-closure-title";

export function ClosureMenu({ closure }: { closure: UnavailabilityPeriodResponse }) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const now = useNow();
  const title = useClosureTitle(closure);
  const saveMutation = useSaveClosureMutation(closure.id);
  const deleteMutation = useDeleteClosureMutation();
  const runConfirmedAction = useConfirmedAction();
  const [isOpen, setIsOpen] = useState(false);

  const { id, fleetItemId, startsAt, reason, notes } = closure;
  // Ending a closure in its first minute would leave it with no length.
  const canReopen =
    getClosurePhase(closure, now.toMillis()) === "current" && Date.parse(startsAt) < now.toMillis();

  const endClosureNow = () =>
    runConfirmedAction({
      confirmation: {
        title: "Reopen now?",
        message: "The rest of this time can be booked again.",
        confirmLabel: "Reopen",
        isDestructive: false,
      },
      run: () =>
        saveMutation.mutateAsync({
          fleetItemId,
          startsAt,
          endsAt: now.toJSDate().toISOString(),
          reason,
          notes,
        }),
      successMessage: "Open again",
    });

  const removeClosure = () =>
    runConfirmedAction({
      confirmation: {
        title: "Remove this closure?",
        message:
          "Its time can be booked again. Bookings already moved or cancelled stay as they are.",
        confirmLabel: "Remove",
      },
      run: () => deleteMutation.mutateAsync(id),
      successMessage: "Closure removed",
      onSuccess: () => navigation.goBack(),
    });

  const actions: (SheetAction | false)[] = [
    {
      label: "Edit closure",
      icon: "pencil-outline",
      onPress: () => navigation.navigate("EditClosure", { closureId: id }),
    },
    canReopen && { label: "Reopen now", icon: "lock-open-variant-outline", onPress: endClosureNow },
    isOwner && {
      label: "Remove closure",
      icon: "trash-can-outline",
      destructive: true,
      onPress: removeClosure,
    },
  ];
  return (
    <>
      <IconButton
        variant="header"
        icon="dots-horizontal"
        label="Closure options"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle={isOwner ? undefined : "Only an owner can remove a closure."}
        actions={actions.filter((action) => action !== false)}
      />
    </>
  );
}
