import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { FairDataGate } from '../../components/FairDataGate';
import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionedList } from '../../components/SectionedList';
import { TabHeader } from '../../components/TabHeader';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { NotificationBell } from '../../notifications/NotificationBell';
import { tipResource } from '../../sync/resources/catalog';
import { buildSectionRows, type SectionRow } from '../../utils/sectionRows';
import { formatReadingTime, TIP_CATEGORIES } from './tipCategories';
import { type StoredTip, useListedTips } from './useTips';

interface TipGroup {
  category: string;
  title: string;
  tips: StoredTip[];
}

function groupByCategory(tips: StoredTip[]): SectionRow<TipGroup>[] {
  const groups = Object.entries(TIP_CATEGORIES)
    .map(([category, { title }]) => ({
      category,
      title,
      tips: tips.filter(tip => tip.category === category),
    }))
    .filter(group => group.tips.length > 0);
  return buildSectionRows(groups, {
    getKey: group => `tips:${group.category}`,
    getSection: group => ({ key: group.category, title: group.title }),
  });
}

export function TipsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useListedTips();
  const { refresh } = useSyncRefresh();

  function renderGroup(group: TipGroup): ReactElement {
    return (
      <MenuGroup>
        {group.tips.map(tip => (
          <MenuRow
            key={tip.id}
            icon={TIP_CATEGORIES[tip.category].icon}
            title={tip.title}
            subtitle={formatReadingTime(tip.bodyMarkdown)}
            onPress={() => navigation.navigate('TipArticle', { tipId: tip.id })}
          />
        ))}
      </MenuGroup>
    );
  }

  return (
    <Screen header={<TabHeader title="Tips" actions={<NotificationBell />} />}>
      <FairDataGate resource={tipResource}>
        <QueryContent query={query}>
          {tips =>
            tips.length === 0 ? (
              <ScrollContent>
                <EmptyState
                  icon="bulb"
                  title="No tips for this fair yet."
                  message="Advice from the organizer will be listed here."
                  action={{ label: 'Check again', onPress: refresh }}
                />
              </ScrollContent>
            ) : (
              <SectionedList
                rows={groupByCategory(tips)}
                renderItem={renderGroup}
              />
            )
          }
        </QueryContent>
      </FairDataGate>
    </Screen>
  );
}
