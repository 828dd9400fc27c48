import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../utils/theme';
import { Notice } from './Notice';

/** Heads a list whose rows match near spellings of `query`, and not `query` itself. */
export function NearSpellingNotice({ query }: { query: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Notice
        tone="neutral"
        icon="search"
        message={`Nothing matches “${query.trim()}”. Showing similar spellings.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: spacing.xs },
});
