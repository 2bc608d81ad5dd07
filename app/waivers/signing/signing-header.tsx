import { View } from "react-native";

import { Column, IconButton, Row, TabHeader, Text } from "@/components/ui";
import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { getStepPosition, getSubtitle, type SigningState } from "@/lib/waivers/signing-state";

interface SigningHeaderProps {
  state: SigningState;
  onBack: (() => void) | undefined;
  onHandBack: () => void;
}

export function SigningHeader({ state, onBack, onHandBack }: SigningHeaderProps) {
  const styles = useStyles();
  const { number, count } = getStepPosition(state);
  const title = (
    <Row gap="md">
      {onBack && <IconButton variant="header" icon="chevron-left" label="Back" onPress={onBack} />}
      <Column flex>
        <Text role="heading" variant="heading" color="onHeader" numberOfLines={1}>
          {state.form.businessName}
        </Text>
        <Text aria-live="polite" variant="caption" color="onHeaderMuted" numberOfLines={1}>
          {getSubtitle(state)}
        </Text>
      </Column>
    </Row>
  );
  return (
    <TabHeader
      title={title}
      actions={
        <IconButton variant="header" icon="lock-outline" label="Staff exit" onPress={onHandBack} />
      }
    >
      <Row
        accessible
        role="img"
        aria-label={`Step ${Math.min(number, count)} of ${count}`}
        gap="xs"
      >
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={[styles.step, index < number && styles.reachedStep]} />
        ))}
      </Row>
    </TabHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.headerControl },
  reachedStep: { backgroundColor: colors.accent },
}));
