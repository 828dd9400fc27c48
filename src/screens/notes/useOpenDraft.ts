import { useMutation } from '@tanstack/react-query';

import { useSnackbar } from '../../components/Snackbar';
import type { FollowUp } from '../../db/followUpQueries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServices } from '../../services/ServicesContext';
import { buildMailtoUrl } from '../../utils/mailtoUrl';
import { buildFollowUpDraft } from './followUpDraft';

/**
 * Opens the follow-up draft in the mail app, or in the share sheet when the
 * exhibitor has no contact address or the phone has no mail app.
 */
export function useOpenDraft(): (followUp: FollowUp) => void {
  const { linking, shareSheet } = useServices();
  const { displayName } = useCurrentUser();
  const showSnackbar = useSnackbar();

  return useMutation({
    mutationFn: (followUp: FollowUp) => {
      const { exhibitor } = followUp;
      const draft = buildFollowUpDraft(followUp, displayName);
      if (exhibitor.contactEmail === null) {
        return shareSheet.shareText(draft);
      }
      return linking
        .openUrl(buildMailtoUrl(exhibitor.contactEmail, draft))
        .catch(() => shareSheet.shareText(draft));
    },
    onError: () => showSnackbar({ message: 'Couldn’t open the draft.' }),
  }).mutate;
}
