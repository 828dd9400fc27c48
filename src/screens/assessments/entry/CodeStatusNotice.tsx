import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage, isConnectionError } from '../../../api/ApiError';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { colors, spacing } from '../../../utils/theme';
import type { CodeStatus } from './useCandidateEntry';

interface CodeStatusNoticeProps {
  status: CodeStatus;
  error: Error | null;
  onSkipCheck: () => void;
  onContinueAsWalkUp: () => void;
}

export function CodeStatusNotice({
  status,
  error,
  onSkipCheck,
  onContinueAsWalkUp,
}: CodeStatusNoticeProps): ReactNode {
  switch (status) {
    case 'incomplete':
      return null;
    case 'checking':
      return (
        <View style={styles.checking}>
          <View role="status" style={styles.row}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText color="secondary">Looking up the code…</AppText>
          </View>
          <Button
            variant="text"
            label="Enter the name instead"
            onPress={onSkipCheck}
          />
        </View>
      );
    case 'notFound':
      return (
        <Notice
          tone="danger"
          title="Code not found"
          message="Check it with the candidate, or add them by name."
          action={{ label: 'Continue as walk-up', onPress: onContinueAsWalkUp }}
        />
      );
    case 'accessEnded':
      return (
        <Notice
          title="Codes no longer work at this fair"
          message={getErrorMessage(error)}
          action={{ label: 'Continue as walk-up', onPress: onContinueAsWalkUp }}
        />
      );
    case 'unchecked':
      return (
        <Notice
          tone="neutral"
          icon="time"
          title={
            error && !isConnectionError(error)
              ? getErrorMessage(error)
              : undefined
          }
          message="We’ll check the code and add their profile at the next sync."
        />
      );
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checking: { alignItems: 'center', gap: spacing.sm },
});
