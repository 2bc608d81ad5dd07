import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { CreateBusinessScreen } from "@/app/onboarding/create-business-screen";
import { InvitationsScreen } from "@/app/onboarding/invitations-screen";
import { LoadSessionScreen } from "@/app/onboarding/load-session-screen";
import { EnterCodeScreen } from "@/app/sign-in/enter-code-screen";
import { SignInScreen } from "@/app/sign-in/sign-in-screen";
import { ScreenLayout } from "@/components/ui";
import type { SessionResponse } from "@/lib/api/schema";

import type { EntryParamList } from "./entry-types";

const Stack = createNativeStackNavigator<EntryParamList>();

interface EntryNavigatorProps {
  isSignedIn: boolean;
  session: SessionResponse | undefined;
}

/** The screens before an account belongs to a business. */
export function EntryNavigator({ isSignedIn, session }: EntryNavigatorProps) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
    >
      {!isSignedIn && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        </>
      )}
      {isSignedIn && !session && <Stack.Screen name="LoadSession" component={LoadSessionScreen} />}
      {session && (
        <Stack.Group screenOptions={{ animation: "fade" }}>
          {session.invitations.length > 0 && (
            <Stack.Screen name="Invitations" component={InvitationsScreen} />
          )}
          <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
