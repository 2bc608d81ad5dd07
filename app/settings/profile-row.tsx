import { useNavigation } from "@react-navigation/native";

import { ROLE_LABELS } from "@/app/staff/roles";
import { Avatar, ListRow } from "@/components/ui";
import { useSession } from "@/hooks/use-session";

import { useSignInAddress } from "./use-sign-in-address";

export function ProfileRow() {
  const navigation = useNavigation();
  const { name, role } = useSession().staffMember;
  const address = useSignInAddress();
  return (
    <ListRow
      leading={<Avatar name={name} size={48} />}
      title={name}
      subtitle={`${ROLE_LABELS[role]} · ${address}`}
      accessibilityLabel={`Your profile: ${name}, ${ROLE_LABELS[role]}`}
      onPress={() => navigation.navigate("Profile")}
    />
  );
}
