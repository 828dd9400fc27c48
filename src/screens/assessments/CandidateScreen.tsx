import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeading } from '../../components/SectionHeading';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { CandidateInterview } from '../interviews/booth/CandidateInterview';
import { AssessmentDetails } from './AssessmentDetails';
import { buildInterviewee } from './candidateInterviews';
import { CandidateProfile } from './CandidateProfile';
import { type Candidate, findCandidate } from './candidates';
import { EditorSkeleton } from './EditorSkeleton';
import { FollowUpTag, RatingFigure } from './RatingSummary';
import { useAssessments } from './useAssessmentQueries';
import { useRecruitingContext } from './useRecruitingContext';

/** One candidate's profile, with every colleague's ratings and comments. */
export function CandidateScreen({
  navigation,
  route,
}: RootScreenProps<'Candidate'>): ReactElement {
  const { fairId, assessmentIds } = route.params;
  const { fairName, scope, timeZone } = useRecruitingContext(fairId);
  const assessmentsQuery = useAssessments(scope);
  const { isRefreshing, refresh } = useSyncRefresh();

  return (
    <Screen header={<StackHeader title="Candidate" subtitle={fairName} />}>
      <QueryContent query={assessmentsQuery} skeleton={<EditorSkeleton />}>
        {assessments => {
          const candidate = findCandidate(assessments, assessmentIds);
          return (
            <ScrollContent isRefreshing={isRefreshing} onRefresh={refresh}>
              {candidate ? (
                <CandidateOverview candidate={candidate} timeZone={timeZone} />
              ) : (
                <EmptyState
                  icon="trash"
                  title="No assessment is left for this candidate."
                  action={{
                    label: 'Back to assessments',
                    onPress: navigation.goBack,
                  }}
                />
              )}
            </ScrollContent>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

function CandidateOverview({
  candidate,
  timeZone,
}: {
  candidate: Candidate;
  timeZone: string;
}): ReactElement {
  const userId = useCurrentUser().id;
  const { assessments, primaryAssessment, averageRating, followUp } = candidate;

  return (
    <>
      <CandidateProfile candidate={candidate} />
      <CandidateInterview
        fairId={primaryAssessment.fairId}
        interviewee={buildInterviewee(primaryAssessment)}
        assessmentIds={assessments.map(({ id }) => id)}
      />
      {assessments.length > 1 && (
        <SectionHeading
          title={`Average of ${assessments.length} ratings`}
          trailing={
            <>
              <FollowUpTag followUp={followUp} />
              <RatingFigure rating={averageRating} />
            </>
          }
        />
      )}
      {assessments.map(assessment => (
        <AssessmentDetails
          key={assessment.id}
          assessment={assessment}
          timeZone={timeZone}
          isOwn={assessment.recruiterId === userId}
        />
      ))}
    </>
  );
}
