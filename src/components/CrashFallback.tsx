import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState';
import { PageBackground } from './PageBackground';

/** Replaces the app after a render error. It uses no session or navigation, since either may have thrown. */
export function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <View style={styles.page}>
      <PageBackground />
      <EmptyState
        icon="construct"
        tone="warning"

        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: 'Restart the app', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
