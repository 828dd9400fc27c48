import { useMutation } from '@tanstack/react-query';

import { useSnackbar } from '../../components/Snackbar';
import type { FollowUp } from '../../db/followUpQueries';
import { updateVisit } from '../../db/visitRepository';
import { useUnawaitedWrite } from '../../hooks/useUnawaitedWrite';
import { useServices } from '../../services/ServicesContext';
import { buildMailtoUrl } from '../../utils/mailtoUrl';
import { buildFollowUpDraft } from './followUpDraft';

interface FollowUpActions {
  /** Uses the share sheet when there is no address to write to, or the phone has no mail app. */
  openDraft(seekerName: string): void;
  setFollowedUp(isFollowedUp: boolean): void;
}

export function useFollowUpActions(followUp: FollowUp): FollowUpActions {
  const { linking, shareSheet } = useServices();
  const showSnackbar = useSnackbar();
  const writeVisit = useUnawaitedWrite(updateVisit);
  const { id: exhibitorId, contactEmail } = followUp.exhibitor;
  const recipientEmail = followUp.interview?.interviewerEmail ?? contactEmail;

  const draftMutation = useMutation({
    mutationFn: (seekerName: string) => {
      const draft = buildFollowUpDraft(followUp, seekerName);
      if (recipientEmail === null) {
        return shareSheet.shareText(draft);
      }
      return linking
        .openUrl(buildMailtoUrl(recipientEmail, draft))
        .catch(() => shareSheet.shareText(draft));
    },
    onError: () => showSnackbar({ message: 'Couldn’t open the draft.' }),
  });

  return {
    openDraft: seekerName => draftMutation.mutate(seekerName),
    setFollowedUp: isFollowedUp => writeVisit({ exhibitorId, isFollowedUp }),
  };
}
