import Constants from "expo-constants";

import type { ScreenProps } from "@/app/navigation/types";
import { MenuRow } from "@/components/menu-row";
import {
  ListGroup,
  ListRow,
  ReadOnlyNotice,
  Screen,
  SectionTitle,
  StackHeader,
  Text,
} from "@/components/ui";
import { useIsOwner, useSession } from "@/hooks/use-session";
import { useSignOut } from "@/hooks/use-sign-out";
import { formatCount } from "@/lib/text";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { business, staffMember } = useSession();
  const isOwner = useIsOwner();
  const signOut = useSignOut();
  const openDayCount = business.weeklyHours.filter(({ isOpen }) => isOpen).length;
  const timeZoneCity = business.timeZone.split("/").at(-1)?.replaceAll("_", " ");

  return (
    <Screen header={<StackHeader title="Settings" />}>
      {!isOwner && (
        <ReadOnlyNotice message="You can look at the business’s settings. Only an owner can change them." />
      )}

      <SectionTitle title="Business" />
      <ListGroup>
        <MenuRow
          icon="storefront-outline"
          title="Business details"
          subtitle={business.name}
          onPress={() => navigation.navigate("BusinessDetails")}
        />
        <MenuRow
          icon="percent-outline"
          title="Tax and region"
          subtitle={`${Number(business.taxPct)}% tax · ${business.currency} · ${timeZoneCity}`}
          onPress={() => navigation.navigate("Region")}
        />
        <MenuRow
          icon="clock-outline"
          title="Hours"
          subtitle={`${formatCount(openDayCount, "day")} a week · ${business.bufferMinutes} min turnaround`}
          onPress={() => navigation.navigate("Hours")}
        />
        <MenuRow
          icon="account-group-outline"
          title="Staff"
          subtitle="Invitations and roles"
          onPress={() => navigation.navigate("Staff")}
        />
      </ListGroup>

      <SectionTitle title="Rentals" />
      <ListGroup>
        <MenuRow
          icon="web"
          tone="checkedOut"
          title="Online booking"
          subtitle="Website widget, deposit and terms"
          onPress={() => navigation.navigate("OnlineBooking")}
        />
        <MenuRow
          icon="file-sign"
          tone="checkedOut"
          title="Waiver template"
          subtitle="The agreement riders sign"
          onPress={() => navigation.navigate("WaiverTemplate")}
        />
        <MenuRow
          icon="gas-station-outline"
          tone="checkedOut"
          title="Late, fuel and vest rates"
          subtitle="Suggested charges at check-in"
          onPress={() => navigation.navigate("DockRates")}
        />
        <MenuRow
          icon="power-plug-outline"
          tone="checkedOut"
          title="Connected services"
          subtitle="Cards, email, texts and push"
          onPress={() => navigation.navigate("ConnectedServices")}
        />
      </ListGroup>

      <SectionTitle title="You" />
      <ListGroup>
        <MenuRow
          icon="account-outline"
          tone="info"
          title="Your profile"
          subtitle={staffMember.name}
          onPress={() => navigation.navigate("Profile")}
        />
        <MenuRow
          icon="bell-outline"
          tone="info"
          title="Notifications"
          subtitle="What this phone tells you about"
          onPress={() => navigation.navigate("NotificationPreferences")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon="logout" title="Sign out" trailing={null} onPress={() => void signOut()} />
        <ListRow
          icon="account-remove-outline"
          title="Delete account"
          destructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>

      <Text variant="caption" color="muted" align="center">
        Slipway {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
