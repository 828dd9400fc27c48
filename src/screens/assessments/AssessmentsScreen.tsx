import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { TabScreenProps } from '../../navigation/routes';
import { NotificationBell } from '../../notifications/NotificationBell';
import { spacing } from '../../utils/theme';
import { FLOATING_BUTTON_INSET } from './assessmentLayout';
import { AssessmentList } from './AssessmentList';
import { AssessmentSearchField, SearchToggle } from './AssessmentSearch';
import { MembershipPrompt } from './MembershipPrompt';
import { UnsentWorkNotice } from './UnsentWorkNotice';
import { useAssessments } from './useAssessmentQueries';
import { useRecruitingContext } from './useRecruitingContext';

export function AssessmentsScreen({
  navigation,
  route,
}: TabScreenProps<'Assessments'>): ReactElement {
  const fair = useRequiredActiveFair();
  const context = useRecruitingContext(fair.id);
  const assessmentsQuery = useAssessments(context.scope);
  const [searchText, setSearchText] = useState<string | null>(null);
  const bottomInset = useBottomInset();

  if (!context.membership) {
    return (
      <ScrollScreen
        header={
          <TabHeader title="Assessments" actions={<NotificationBell />} />
        }
      >
        <UnsentWorkNotice fairId={fair.id} />
        <MembershipPrompt fair={fair} />
      </ScrollScreen>
    );
  }

  const header = (
    <TabHeader
      title="Assessments"
      actions={
        <>
          <SearchToggle searchText={searchText} onChange={setSearchText} />
          <NotificationBell />
        </>
      }
    >
      <AssessmentSearchField searchText={searchText} onChange={setSearchText} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <QueryContent query={assessmentsQuery}>
        {assessments => (
          <AssessmentList
            context={context}
            assessments={assessments}
            initialOwnership="mine"
            showsAgenda={route.params?.showsAgenda ?? false}
            onShowsAgendaChange={showsAgenda =>
              navigation.setParams({ showsAgenda })
            }
            searchText={searchText ?? ''}
            onClearSearch={() => setSearchText(null)}
            extraBottomPadding={FLOATING_BUTTON_INSET}
          />
        )}
      </QueryContent>
      <Button
        icon="scan"
        label="New assessment"
        size="compact"
        style={[styles.floatingButton, { bottom: bottomInset + spacing.xs }]}
        onPress={() => navigation.navigate('NewAssessment')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: spacing.page,
    paddingHorizontal: spacing.lg,
  },
});
