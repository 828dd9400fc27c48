import { useMutation } from '@tanstack/react-query';

import { useSnackbar } from '../../components/Snackbar';
import type { FollowUp } from '../../db/followUpQueries';
import { updateVisit } from '../../db/visitRepository';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useUnawaitedWrite } from '../../hooks/useUnawaitedWrite';
import { useServices } from '../../services/ServicesContext';
import { buildMailtoUrl } from '../../utils/mailtoUrl';
import { buildFollowUpDraft } from './followUpDraft';

interface FollowUpActions {
  /** Uses the share sheet when the exhibitor has no contact address or the phone has no mail app. */
  openDraft(): void;
  setFollowedUp(isFollowedUp: boolean): void;
}

export function useFollowUpActions(followUp: FollowUp): FollowUpActions {
  const { linking, shareSheet } = useServices();
  const { displayName } = useCurrentUser();
  const showSnackbar = useSnackbar();
  const writeVisit = useUnawaitedWrite(updateVisit);
  const { id: exhibitorId, contactEmail } = followUp.exhibitor;

  const draftMutation = useMutation({
    mutationFn: () => {
      const draft = buildFollowUpDraft(followUp, displayName);
      if (contactEmail === null) {
        return shareSheet.shareText(draft);
      }
      return linking
        .openUrl(buildMailtoUrl(contactEmail, draft))
        .catch(() => shareSheet.shareText(draft));
    },
    onError: () => showSnackbar({ message: 'Couldn’t open the draft.' }),
  });

  return {
    openDraft: () => draftMutation.mutate(),
    setFollowedUp: isFollowedUp => writeVisit({ exhibitorId, isFollowedUp }),
  };
}
