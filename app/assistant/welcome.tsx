import { Fragment } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Column, IconTile, ListGroup, ListRow, Row, SectionTitle, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFleetItemsQuery } from "@/hooks/use-fleet-items";
import { useIsOwner } from "@/hooks/use-session";

import {
  OWNER_QUESTION_SUGGESTIONS,
  QUESTION_SUGGESTIONS,
  SETUP_SUGGESTIONS,
  type Suggestion,
} from "./suggestions";

interface SuggestionGroup {
  title: string;
  suggestions: Suggestion[];
}

/** Setup comes first while the fleet is empty. Staff get questions only. */
export function useSuggestionGroups(): SuggestionGroup[] {
  const isOwner = useIsOwner();
  const isFleetEmpty = useFleetItemsQuery().data?.length === 0;
  const questions = {
    title: "Ask about your bookings",
    suggestions: isOwner ? OWNER_QUESTION_SUGGESTIONS : QUESTION_SUGGESTIONS,
  };
  const setup = { title: "Set up your business", suggestions: SETUP_SUGGESTIONS };
  if (!isOwner) return [questions];
  return isFleetEmpty ? [setup, questions] : [questions, setup];
}

export function Welcome({ onSelect }: { onSelect: (suggestion: Suggestion) => void }) {
  const isOwner = useIsOwner();
  const groups = useSuggestionGroups();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <Row gap="md" style={styles.introduction}>
        <IconTile icon="creation" tone="warning" size={56} />
        <Column flex>
          <Text role="heading" variant="heading">
            How can I help?
          </Text>
          <Text color="muted">
            {isOwner
              ? "Tell me what you rent, or ask what’s happening on the dock."
              : "Ask what’s happening on the dock."}
          </Text>
        </Column>
      </Row>
      {groups.map(({ title, suggestions }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <ListGroup>
            {suggestions.map((suggestion) => (
              <ListRow
                key={suggestion.text}
                title={suggestion.text}
                icon={suggestion.icon}
                onPress={() => onSelect(suggestion)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter },
  introduction: { marginVertical: spacing.xs },
});
