import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../utils/theme';
import { SubjectSheet } from './SubjectSheet';

interface SubjectPromptProps {
  fairSubjects: string[];
  onSaved: () => void;
  onDismiss: () => void;
}

/** Asks a seeker with no certification area for their subjects. */
export function SubjectPrompt({
  fairSubjects,
  onSaved,
  onDismiss,
}: SubjectPromptProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable style={styles.link} onPress={() => setIsSheetVisible(true)}>
        <Icon name="sparkles" color="match" />
        <View style={styles.text}>
          <AppText variant="row">What do you teach?</AppText>
          <AppText variant="secondary" color="match">
            Pick subjects to see your matches
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label="Not now"
        variant="plain"
        color="match"
        onPress={onDismiss}
      />
      <SubjectSheet
        isVisible={isSheetVisible}
        fairSubjects={fairSubjects}
        onSaved={onSaved}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
    backgroundColor: colors.matchBackground,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
});
