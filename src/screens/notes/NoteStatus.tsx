import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing } from '../../utils/theme';

interface NoteStatusProps {
  isSynced: boolean;
}

export function NoteStatus({ isSynced }: NoteStatusProps): ReactElement {
  return (
    <View style={styles.status}>
      <Icon
        name={isSynced ? 'cloud-done' : 'checkmark-circle'}
        size={15}
        color="primary"
      />
      <AppText variant="secondary" color="primary">
        {isSynced ? 'Synced' : 'Saved on this phone'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
