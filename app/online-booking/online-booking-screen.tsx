import type { ScreenProps } from "@/app/navigation/types";
import { useOpenTab } from "@/app/navigation/use-open-tab";
import {
  Banner,
  Card,
  ListGroup,
  ListRow,
  QueryState,
  ReadOnlyNotice,
  Screen,
  SectionTitle,
  StackHeader,
  Text,
} from "@/components/ui";
import { useIsOwner, useSession } from "@/hooks/use-session";
import { useWidgetSetupQuery } from "@/hooks/use-widget-setup";

import { formatAdvanceDays, formatNotice } from "./booking-rules";
import { BookingLinkCard, EmbedCodeCard } from "./share-cards";

export function OnlineBookingScreen({ navigation }: ScreenProps<"OnlineBooking">) {
  const { business, services } = useSession();
  const isOwner = useIsOwner();
  const setupQuery = useWidgetSetupQuery();
  const openTab = useOpenTab();
  const editRules = isOwner ? () => navigation.navigate("BookingRules") : undefined;
  const depositPct = Number(business.depositPct);

  return (
    <Screen header={<StackHeader title="Online booking" />} onRefresh={setupQuery.refetch}>
      <QueryState query={setupQuery}>
        {(setup) => (
          <>
            {setup.listedFleetItemCount === 0 && (
              <Banner
                tone="warning"
                title="Customers can’t book yet."
                message="None of your craft is active and shown online."
                action={{ label: "Open Fleet", onPress: () => openTab("Fleet") }}
              />
            )}
            <BookingLinkCard setup={setup} />
            <EmbedCodeCard embedCode={setup.embedCode} />
          </>
        )}
      </QueryState>
      <SectionTitle
        title="Booking rules"
        action={editRules && { label: "Edit", onPress: editRules }}
      />
      {!isOwner && <ReadOnlyNotice />}
      <ListGroup>
        <ListRow
          icon="credit-card-outline"
          title="Deposit"
          subtitle={
            depositPct > 0 && !services.cardGateway
              ? "Not taken until card payments are connected"
              : undefined
          }
          value={depositPct > 0 ? `${depositPct}%` : "Pay at the dock"}
          onPress={editRules}
        />
        <ListRow
          icon="timer-sand"
          title="Minimum notice"
          value={formatNotice(business.minNoticeMinutes)}
          onPress={editRules}
        />
        <ListRow
          icon="calendar-arrow-right"
          title="Book up to"
          value={formatAdvanceDays(business.maxAdvanceDays)}
          onPress={editRules}
        />
        <ListRow
          icon="clock-outline"
          title="Hours and closed days"
          onPress={() => navigation.navigate("Hours")}
        />
      </ListGroup>

      <SectionTitle
        title="Cancellation terms"
        action={
          editRules && { label: business.cancellationTerms ? "Change" : "Add", onPress: editRules }
        }
      />
      <Card>
        <Text color="muted">
          {business.cancellationTerms || "None yet. Customers see your terms before they pay."}
        </Text>
      </Card>
    </Screen>
  );
}
