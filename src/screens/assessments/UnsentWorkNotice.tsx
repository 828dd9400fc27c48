import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { formatCount } from '../../utils/formatCount';
import { useAssessments, useDrafts } from './useAssessmentQueries';

/** Links to the assessments and drafts that remain after a membership has ended. */
export function UnsentWorkNotice({ fairId }: { fairId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: assessments = [] } = useAssessments({
    fairId,
    exhibitorId: null,
  });
  const { data: drafts = [] } = useDrafts(fairId);
  const unsentCount = new Set([...assessments, ...drafts].map(item => item.id))
    .size;

  return (
    unsentCount > 0 && (
      <Notice
        title="Not synced"
        message={`${formatCount(unsentCount, 'assessment')} kept on this phone`}
        action={{
          label: 'Review',
          onPress: () => navigation.navigate('FairAssessments', { fairId }),
        }}
      />
    )
  );
}
