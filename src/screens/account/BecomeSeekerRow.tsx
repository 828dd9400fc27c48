import { type ReactElement, useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { MenuRow } from '../../components/MenuRow';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { useBecomeSeeker } from '../../hooks/useAccountActions';

/** The server decides whether the recruiter's access has ended, and says so if it has not. */
export function BecomeSeekerRow(): ReactElement {
  const { mutate, reset, error, isPending } = useBecomeSeeker();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <MenuRow
        icon="school-outline"
        title="Switch to job seeker"
        subtitle="Once you no longer recruit"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="school"
        title="Switch to job seeker?"
        message="Assessments leave this phone until you accept another invite, so export what you need first."
        confirmLabel="Become a job seeker"
        isLoading={isPending}
        onConfirm={() => mutate()}
        onCancel={closeDialog}
      >
        <RequestErrorNotice error={error} onRetry={() => mutate()} />
      </Dialog>
    </>
  );
}
