import { useState } from "react";

import type { ScreenProps } from "@/app/navigation/types";
import {
  ActionBar,
  Button,
  EmptyState,
  ListGroup,
  QueryState,
  ReadOnlyNotice,
  Screen,
  SectionTitle,
  StackHeader,
} from "@/components/ui";
import { useIsOwner } from "@/hooks/use-session";
import { useStaffQuery, type StaffMember } from "@/hooks/use-staff";

import { StaffActionSheet } from "./staff-action-sheet";
import { StaffRow } from "./staff-row";

export function StaffScreen({ navigation }: ScreenProps<"Staff">) {
  const staffQuery = useStaffQuery();
  const isOwner = useIsOwner();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const members = staffQuery.data?.filter((person) => person.hasJoined) ?? [];
  const invitations = staffQuery.data?.filter((person) => !person.hasJoined) ?? [];
  const selectedPerson = staffQuery.data?.find(({ id }) => id === selectedId);
  const ownerCount = members.filter(({ role }) => role === "owner").length;
  const isLastOwner = ({ hasJoined, role }: StaffMember) =>
    hasJoined && role === "owner" && ownerCount === 1;

  const renderSection = (title: string, people: StaffMember[]) =>
    people.length > 0 && (
      <>
        <SectionTitle title={title} detail={String(people.length)} />
        <ListGroup>
          {people.map((person) => (
            <StaffRow
              key={person.id}
              person={person}
              onPress={isOwner && !isLastOwner(person) ? () => setSelectedId(person.id) : undefined}
            />
          ))}
        </ListGroup>
      </>
    );

  return (
    <Screen
      header={<StackHeader title="Staff" />}
      onRefresh={staffQuery.refetch}
      footer={
        isOwner && (
          <ActionBar>
            <Button
              flex
              icon="account-plus-outline"
              label="Invite someone"
              onPress={() => navigation.navigate("InvitationForm")}
            />
          </ActionBar>
        )
      }
    >
      {!isOwner && <ReadOnlyNotice message="Only an owner can invite or remove staff." />}
      <QueryState query={staffQuery}>
        {(people) => (
          <>
            {renderSection("Team", members)}
            {renderSection("Invited", invitations)}
            {people.length === 1 && (
              <EmptyState
                illustration="account-group-outline"
                title="Just you so far"
                message="Invite your dock staff so they can take bookings on their own phones."
              />
            )}
          </>
        )}
      </QueryState>
      <StaffActionSheet person={selectedPerson} onClose={() => setSelectedId(null)} />
    </Screen>
  );
}
