import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { dismissToast } from "@/components/ui";
import { useServices } from "@/lib/services";

interface RiderLockOptions {
  hasUnsignedInput: boolean;
  /** Handles the system's back button instead of leaving. */
  onBack: (() => void) | undefined;
}

/**
 * Keeps the screen up while a rider holds the phone. Returns a function that asks for a staff
 * member and then runs `leaveScreen`; it is the only way out.
 */
export function useRiderLock(
  leaveScreen: () => void,
  { hasUnsignedInput, onBack }: RiderLockOptions,
): () => Promise<void> {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isUnlocked = useRef(false);

  // The previous screen's toast may name a customer or lead to another screen.
  useEffect(() => dismissToast(), []);

  async function requestHandBack(): Promise<void> {
    isUnlocked.current = await dialogs.confirm({
      title: "Hand the phone back",
      message: hasUnsignedInput
        ? "Only staff can leave this screen. This waiver isn’t finished and will be discarded."
        : "Only staff can continue from here.",
      confirmLabel: "I’m staff",
      cancelLabel: "Stay here",
      isDestructive: hasUnsignedInput,
    });
    if (isUnlocked.current) leaveScreen();
  }

  usePreventRemove(true, ({ data }) => {
    if (isUnlocked.current) navigation.dispatch(data.action);
    else if (onBack) onBack();
    else void requestHandBack();
  });

  return requestHandBack;
}
