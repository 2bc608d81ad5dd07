import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import { useServices, type ConfirmOptions } from "@/lib/services";

import { showToast } from "./ui";

interface ConfirmedAction {
  confirmation: ConfirmOptions;
  run: () => Promise<unknown>;
  successMessage: string;
  errorMessages?: ErrorMessages;
  onSuccess?: () => void;
}

/** Returns a function that asks first, runs the action, and reports its outcome in a toast. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<void> {
  const { dialogs } = useServices();

  return async ({ confirmation, run, successMessage, errorMessages, onSuccess }) => {
    if (!(await dialogs.confirm({ isDestructive: true, ...confirmation }))) return;
    try {
      await run();
    } catch (error) {
      showToast({ tone: "error", message: getErrorMessage(error, errorMessages) });
      return;
    }
    showToast({ message: successMessage });
    onSuccess?.();
  };
}
