import { useNavigation } from "@react-navigation/native";

import { MenuRow } from "@/components/menu-row";
import { HeaderCard, ListGroup, Screen, TabHeader } from "@/components/ui";
import { useIsOwner, useSession } from "@/hooks/use-session";

import { ProfileRow } from "../settings/profile-row";

export function MoreScreen() {
  const navigation = useNavigation();
  const { business } = useSession();
  const isOwner = useIsOwner();
  return (
    <Screen header={<TabHeader title="More" eyebrow={business.name} />}>
      <HeaderCard padded={false}>
        <ProfileRow />
      </HeaderCard>
      <ListGroup>
        <MenuRow
          icon="account-multiple-outline"
          tone="info"
          title="Customers"
          subtitle="Contacts, history and balances"
          onPress={() => navigation.navigate("Customers")}
        />
        <MenuRow
          icon="truck-outline"
          tone="checkedOut"
          title="Delivery zones"
          subtitle="Where you deliver and what it costs"
          onPress={() => navigation.navigate("Zones")}
        />
      </ListGroup>
      <ListGroup>
        <MenuRow
          icon="cash-register"
          tone="success"
          title="End of day"
          subtitle="Count the cash and close up"
          onPress={() => navigation.navigate("EndOfDay")}
        />
        {isOwner && (
          <MenuRow
            icon="chart-bar"
            tone="warning"
            title="Reports"
            subtitle="Takings, craft use and exports"
            onPress={() => navigation.navigate("Reports")}
          />
        )}
      </ListGroup>
      <ListGroup>
        <MenuRow
          icon="cog-outline"
          title="Settings"
          subtitle="Business, website, waiver and staff"
          onPress={() => navigation.navigate("Settings")}
        />
      </ListGroup>
    </Screen>
  );
}
