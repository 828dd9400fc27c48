import { useMutation } from '@tanstack/react-query';

import type { ExhibitorSummary } from '../../api/types';
import { useSnackbar } from '../../components/Snackbar';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServices } from '../../services/ServicesContext';
import { buildMailtoUrl } from '../../utils/mailtoUrl';
import { buildThankYouDraft } from './thankYouDraft';

/**
 * Opens a thank-you draft in the mail app, or in the share sheet when the
 * exhibitor has no contact address or the phone has no mail app.
 */
export function useSendThankYou(): (exhibitor: ExhibitorSummary) => void {
  const { linking, shareSheet } = useServices();
  const { displayName } = useCurrentUser();
  const showSnackbar = useSnackbar();

  return useMutation({
    mutationFn: (exhibitor: ExhibitorSummary) => {
      const draft = buildThankYouDraft(exhibitor, displayName);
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
