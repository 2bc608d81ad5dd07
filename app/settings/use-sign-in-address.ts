import { useFormatters } from "@/hooks/use-formatters";
import { useSession } from "@/hooks/use-session";

/** The account's email address or formatted phone number. */
export function useSignInAddress(): string {
  const { email, phone } = useSession().account;
  const { formatPhone } = useFormatters();
  return email ?? formatPhone(phone ?? "");
}
