import { showToast } from "@/components/ui";
import { useSetShowOnlineMutation, type FleetItem } from "@/hooks/use-fleet-items";
import { getErrorMessage } from "@/lib/api/error-messages";

/** Returns the `value` and `onChange` props of a fleet item's online visibility switch. */
export function useOnlineToggle({ id, name, status, showOnline }: FleetItem) {
  const mutation = useSetShowOnlineMutation(id);

  function getSuccessMessage(isShown: boolean) {
    if (!isShown) return `${name} is hidden from your website`;
    return status === "active"
      ? `${name} is on your website`
      : `${name} will be on your website once it’s active`;
  }

  function onChange(isShown: boolean) {
    mutation.mutateAsync(isShown).then(
      () => showToast({ message: getSuccessMessage(isShown) }),
      (error: unknown) => showToast({ tone: "error", message: getErrorMessage(error) }),
    );
  }

  return { value: showOnline, onChange };
}
