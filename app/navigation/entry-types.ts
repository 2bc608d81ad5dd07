import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { SignInAddress } from "@/hooks/use-auth";

export type EntryParamList = {
  SignIn: undefined;
  EnterCode: { address: SignInAddress };
  LoadSession: undefined;
  Invitations: undefined;
  CreateBusiness: undefined;
};

export type EntryScreenProps<Name extends keyof EntryParamList> = NativeStackScreenProps<
  EntryParamList,
  Name
>;
