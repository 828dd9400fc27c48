import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { MarkdownArticle } from '../../components/markdown/MarkdownArticle';
import { RefreshableContent } from '../../components/RefreshableContent';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import { FairFacts } from './FairFacts';

export function AboutFairScreen({
  navigation,
}: RootScreenProps<'AboutFair'>): ReactElement {
  const fair = useRequiredActiveFair();
  return (
    <Screen header={<StackHeader title="About this fair" />}>
      <RefreshableContent>
        <Card>
          <AppText variant="headline" role="heading">
            {fair.name}
          </AppText>
          <View style={styles.facts}>
            <FairFacts fair={fair} />
          </View>
        </Card>
        {fair.about ? (
          <View style={styles.article}>
            <MarkdownArticle markdown={fair.about} />
          </View>
        ) : (
          <EmptyState
            icon="information-circle"
            title="No more details yet."
            message="Parking, check-in and the timetable appear here when the organizer adds them."
            action={{
              label: 'Ask the organizer',
              onPress: () => navigation.navigate('ContactUs'),
            }}
          />
        )}
      </RefreshableContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  article: { paddingHorizontal: spacing.sm },
});
