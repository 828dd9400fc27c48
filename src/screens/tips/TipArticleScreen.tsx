import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FairDataGate } from '../../components/FairDataGate';
import { MarkdownArticle } from '../../components/markdown/MarkdownArticle';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { tipResource } from '../../sync/resources/catalog';
import { spacing } from '../../utils/theme';
import { formatReadingTime, TIP_CATEGORIES } from './tipCategories';
import { useAllTips } from './useTips';

export function TipArticleScreen({
  navigation,
  route,
}: RootScreenProps<'TipArticle'>): ReactElement {
  const query = useAllTips();
  const tip = query.data?.find(({ id }) => id === route.params.tipId);

  if (!tip) {
    return (
      <Screen header={<StackHeader title="Tip" />}>
        <QueryContent query={query}>
          {() => (
            <FairDataGate resource={tipResource} mustBeCurrent>
              <ScrollContent>
                <EmptyState
                  icon="bulb"
                  title="This tip is not available."
                  message="The organizer removed it, or it hasn’t reached this phone yet."
                  action={{ label: 'Go back', onPress: navigation.goBack }}
                />
              </ScrollContent>
            </FairDataGate>
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <ScrollScreen header={<StackHeader />} contentStyle={styles.content}>
      <AppText variant="overline" color="primary">
        {TIP_CATEGORIES[tip.category].title} ·{' '}
        {formatReadingTime(tip.bodyMarkdown)}
      </AppText>
      <AppText variant="title" role="heading">
        {tip.title}
      </AppText>
      <MarkdownArticle markdown={tip.bodyMarkdown} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
});
