import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { formatCount } from '../../../utils/formatCount';
import { spacing } from '../../../utils/theme';
import { listRejectedEntries } from './boothEntries';
import type { Booth } from './useBooth';

/** Outlasts the banner, which a recruiter in a conversation can miss. */
export function RejectedOffersNotice({
  booth,
  onShowAgenda,
}: {
  booth: Booth;
  onShowAgenda: () => void;
}): ReactNode {
  const rejectedCount = listRejectedEntries(booth.entries).length;
  return (
    rejectedCount > 0 && (
      <View style={styles.container}>
        <Notice
          tone="danger"
          message={`${formatCount(rejectedCount, 'interview')} didn’t go through.`}
          action={{ label: 'Review', onPress: onShowAgenda }}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({ container: { marginBottom: spacing.xs } });
