import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OfflineAnnouncer } from '../components/OfflineBar';
import { SnackbarProvider } from '../components/Snackbar';
import { useAuthStatus } from '../hooks/useAuthStatus';
import { navigationTheme } from './navigationTheme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import type { PendingLink } from './usePendingLink';

interface AppNavigationProps {
  pendingLink: PendingLink;
  onReady: () => void;
}

export function AppNavigation({
  pendingLink,
  onReady,
}: AppNavigationProps): ReactNode {
  const authStatus = useAuthStatus();

  if (authStatus === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      <SnackbarProvider>
        {authStatus === 'signedIn' ? (
          <SignedInNavigator pendingLink={pendingLink} />
        ) : (
          <SignedOutNavigator />
        )}
      </SnackbarProvider>
      <OfflineAnnouncer />
    </NavigationContainer>
  );
}
