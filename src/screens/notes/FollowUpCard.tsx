import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Touchable } from '../../components/Touchable';
import type { FollowUp } from '../../db/followUpQueries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenLink } from '../../hooks/useOpenLink';
import { colors, spacing } from '../../utils/theme';
import { getDraftKind } from './followUpDraft';
import { NoteSummary } from './NoteSummary';
import { SeekerNameDialog } from './SeekerNameDialog';
import { useFollowUpActions } from './useFollowUpActions';

interface FollowUpCardProps {
  followUp: FollowUp;
}

export function FollowUpCard({ followUp }: FollowUpCardProps): ReactElement {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { displayName } = useCurrentUser();
  const [isNameDialogVisible, setIsNameDialogVisible] = useState(false);
  const { openDraft, setFollowedUp } = useFollowUpActions(followUp);
  const { id: exhibitorId, name, website } = followUp.exhibitor;
  const draftLabel = ['interview', 'thankYou'].includes(getDraftKind(followUp))
    ? 'Thank-you'
    : 'Introduction';

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('NoteEditor', { exhibitorId })}
      >
        <NoteSummary followUp={followUp} />
      </Touchable>
      <ButtonRow>
        <Button
          label={draftLabel}
          aria-label={`${draftLabel} draft for ${name}`}
          icon="mail-outline"
          variant={followUp.isFollowedUp ? 'secondary' : 'primary'}
          size="compact"
          onPress={() =>
            displayName === ''
              ? setIsNameDialogVisible(true)
              : openDraft(displayName)
          }
        />
        {website !== null && (
          <Button
            label="Website"
            aria-label={`Website of ${name}`}
            icon="globe-outline"
            variant="secondary"
            size="compact"
            onPress={() => openLink(website)}
          />
        )}
      </ButtonRow>
      <View style={styles.check}>
        <CheckboxRow
          label="Followed up"
          isChecked={followUp.isFollowedUp}
          onChange={setFollowedUp}
        />
      </View>
      {isNameDialogVisible && (
        <SeekerNameDialog
          onSaved={seekerName => {
            setIsNameDialogVisible(false);
            openDraft(seekerName);
          }}
          onCancel={() => setIsNameDialogVisible(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  check: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
