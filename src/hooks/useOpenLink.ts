import { useCallback } from 'react';

import { useSnackbar } from '../components/Snackbar';
import { useServices } from '../services/ServicesContext';

const ALLOWED_SCHEME_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

/** Opens an http, https, mailto or tel URL, and tells the user when it cannot. */
export function useOpenLink(): (url: string) => void {
  const { linking } = useServices();
  const showSnackbar = useSnackbar();

  return useCallback(
    url => {
      if (!ALLOWED_SCHEME_PATTERN.test(url)) {
        showSnackbar({
          message: 'Only web, e-mail and phone links can be opened.',
        });
        return;
      }
      linking.openUrl(url).catch(() => {
        showSnackbar({ message: 'No app on this phone can open that link.' });
      });
    },
    [linking, showSnackbar],
  );
}
