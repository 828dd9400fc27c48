import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import type { FollowUp } from '../../db/followUpQueries';
import { spacing } from '../../utils/theme';
import { NoteAvatar } from './NoteAvatar';

interface NoteSummaryProps {
  followUp: FollowUp;
}

/** The content of a row that opens the note editor. */
export function NoteSummary({
  followUp: { exhibitor, noteText },
}: NoteSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <NoteAvatar exhibitor={exhibitor} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {exhibitor.name}
        </AppText>
        <AppText variant="secondary" numberOfLines={3}>
          {noteText || 'Visited. Add a note while you remember.'}
        </AppText>
      </View>
      <DisclosureIcon />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
