import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { formatCount } from '../../utils/formatCount';
import type { AssessmentExportState } from './useAssessmentExport';

/** Names the user's work on this phone that the file lacks. */
export function OmissionNotices({
  state: { drafts, formerCount, shareFormerRows },
}: {
  state: AssessmentExportState;
}): ReactElement {
  const navigation = useNavigation();
  const [latestDraft] = drafts;

  return (
    <>
      {latestDraft && (
        <Notice
          icon="create"
          message={`Not in the file: unsaved changes to ${formatCount(drafts.length, 'assessment')}.`}
          action={{
            label: 'Finish',
            onPress: () =>
              navigation.navigate('AssessmentEditor', {
                assessmentId: latestDraft.id,
              }),
          }}
        />
      )}
      {formerCount > 0 && (
        <Notice
          message={`Not in the file: ${formatCount(formerCount, 'unsent assessment')} for your former organization.`}
          action={{ label: 'Share separately', onPress: shareFormerRows }}
        />
      )}
    </>
  );
}
