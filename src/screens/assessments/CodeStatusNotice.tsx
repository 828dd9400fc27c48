import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage, isConnectionError } from '../../api/ApiError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Notice } from '../../components/Notice';
import { colors, spacing } from '../../utils/theme';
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
}: CodeStatusNoticeProps): ReactElement {
  switch (status) {
    case 'incomplete':
      return (
        <>
          <AppText variant="secondary" align="center">
            Six letters and digits, on the candidate’s Me tab.
          </AppText>
          <Card style={styles.row}>
            <IconBadge icon="qr-code" />
            <View style={styles.text}>
              <AppText variant="row">Faster with the camera</AppText>
              <AppText variant="secondary">
                Point your phone’s camera app at their QR code. It works with no
                signal.
              </AppText>
            </View>
          </Card>
        </>
      );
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
  text: { flex: 1, gap: spacing.xxs },
  checking: { alignItems: 'center', gap: spacing.sm },
});
