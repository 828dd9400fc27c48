import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { StackHeader } from '../../../components/StackHeader';
import type { RootScreenProps } from '../../../navigation/routes';
import { AssessmentEditor } from './AssessmentEditor';
import { EditorSkeleton } from '../EditorSkeleton';
import { useStoredAssessment } from '../useAssessmentQueries';

export function AssessmentEditorScreen({
  navigation,
  route,
}: RootScreenProps<'AssessmentEditor'>): ReactElement {
  const { data, error, refetch } = useStoredAssessment(
    route.params.assessmentId,
  );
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

  return (
    <AssessmentEditor
      key={data.key.id}
      stored={data}
      entryMethod={route.params.entryMethod}
      onMoved={assessmentId => navigation.setParams({ assessmentId })}
    />
  );
}
