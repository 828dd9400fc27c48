import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import type { AssessmentDraft } from '../../db/assessmentDraftRepository';
import { joinDetails } from '../../utils/joinDetails';
import { formatMeetingTime } from './assessmentLabels';
import { getCandidateName } from './assessmentValues';

interface DraftListProps {
  drafts: AssessmentDraft[];
  timeZone: string;
}

export function DraftList({ drafts, timeZone }: DraftListProps): ReactNode {
  const navigation = useNavigation();

  if (drafts.length === 0) {
    return null;
  }
  return (
    <MenuGroup>
      {drafts.map(({ id, content, updatedAt }) => (
        <MenuRow
          key={id}
          icon="create"
          tone="warning"
          title={getCandidateName({ ...content, seeker: null })}
          subtitle={joinDetails(
            'Unfinished',
            formatMeetingTime(updatedAt, timeZone),
          )}
          onPress={() =>
            navigation.navigate('AssessmentEditor', { assessmentId: id })
          }
        />
      ))}
    </MenuGroup>
  );
}
