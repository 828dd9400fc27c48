import { useWindowEvent } from '@mantine/hooks';
import { type JSX, useEffect } from 'react';
import { Outlet, ScrollRestoration, useBlocker } from 'react-router';

import { useSession } from '../api/session';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Notices } from '../components/Notices';
import { confirmDiscard, hasUnsavedChanges } from '../hooks/useUnsavedChanges';
import { SignInPage } from './SignInPage';
import { TokenDialog } from './TokenDialog';

/** The router allows one blocker, so this one serves every `useUnsavedChanges`. */
function useNavigationGuard(): void {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      hasUnsavedChanges() &&
      nextLocation.pathname !== currentLocation.pathname &&
      (historyAction === 'POP' || !nextLocation.state?.isAfterSave),
  );
  useEffect(() => {
    if (blocker.state === 'blocked') {
      void confirmDiscard().then(isConfirmed =>
        isConfirmed ? blocker.proceed() : blocker.reset(),
      );
    }
  }, [blocker]);
  useWindowEvent('beforeunload', event => {
    if (hasUnsavedChanges()) {
      event.preventDefault();
    }
  });
}

export function RootLayout(): JSX.Element {
  const isSignedIn = useSession(({ adminToken }) => adminToken !== null);
  useNavigationGuard();
  return (
    <>
      {isSignedIn ? <Outlet /> : <SignInPage />}
      <ScrollRestoration />
      <TokenDialog />
      <ConfirmDialog />
      <Notices />
    </>
  );
}
