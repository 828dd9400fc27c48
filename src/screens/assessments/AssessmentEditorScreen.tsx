import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/routes';
import { AssessmentEditor } from './AssessmentEditor';
import { ColleagueAssessment } from './ColleagueAssessment';
import { EditorSkeleton } from './EditorSkeleton';
import { useStoredAssessment } from './useAssessmentQueries';

export function AssessmentEditorScreen({
  navigation,
  route,
}: RootScreenProps<'AssessmentEditor'>): ReactElement {
  const { data, error, refetch } = useStoredAssessment(
    route.params.assessmentId,
  );
  const user = useCurrentUser();
  const header = <StackHeader title="Assessment" />;

  if (data === undefined) {
    return (
      <Screen header={header}>
        {error ? (
          <ScrollContent>
            <ErrorState error={error} onRetry={refetch} />
          </ScrollContent>
        ) : (
          <EditorSkeleton />
        )}
      </Screen>
    );
  }

  if (data === null) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="trash"
          title="This assessment was removed."
          action={{ label: 'Back to assessments', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }

  if (data.assessment && data.assessment.recruiterId !== user.id) {
    return <ColleagueAssessment header={header} assessment={data.assessment} />;
  }

  return <AssessmentEditor key={data.key.id} stored={data} />;
}
