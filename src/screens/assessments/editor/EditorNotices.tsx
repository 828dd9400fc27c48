import { type ReactElement, useState } from 'react';

import { Notice } from '../../../components/Notice';
import { formatDateTime } from '../../../utils/dateFormat';
import type { StoredAssessment } from '../useAssessmentQueries';

interface EditorNoticesProps {
  stored: StoredAssessment;
  timeZone: string;
  /** True when the user came from New assessment, and so expects an empty form. */
  isFromEntry: boolean;
  onDiscardChanges: () => void;
}

export function EditorNotices({
  stored: { assessment, hasDraft },
  timeZone,
  isFromEntry,
  onDiscardChanges,
}: EditorNoticesProps): ReactElement {
  // Both are set once, so that no notice shifts the form while the user edits or saves.
  const [hasRestoredChanges, setHasRestoredChanges] = useState(
    hasDraft && assessment !== null,
  );
  const [firstMetAt] = useState(isFromEntry && assessment?.createdAt);

  function discardRestoredChanges(): void {
    onDiscardChanges();
    setHasRestoredChanges(false);
  }

  return (
    <>
      {assessment?.syncState.status === 'rejected' && (
        <Notice
          tone="danger"
          title="Not synced. It’s saved on this phone."
          message={assessment.syncState.message}
        />
      )}
      {firstMetAt && (
        <Notice
          icon="time"
          message={`You already met on ${formatDateTime(firstMetAt, timeZone)}. Saving changes that assessment.`}
        />
      )}
      {hasRestoredChanges && (
        <Notice
          icon="create"
          message="You have unsaved changes."
          action={{ label: 'Discard changes', onPress: discardRestoredChanges }}
        />
      )}
    </>
  );
}
