import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarProvider } from '../../src/components/Snackbar';
import { useOptionalSession } from '../../src/hooks/useSession';
import { SessionProvider } from '../../src/session/SessionProvider';
import type { UserSession } from '../../src/session/UserSession';
import type { FakeApi } from './FakeApi';
import { createSignedInServices, type SignedInOptions } from './testServices';

const Stack = createNativeStackNavigator();

interface RenderOptions extends SignedInOptions {
  /** Registers responses before the first request. */
  configureApi?(api: FakeApi): void;
}

/** Renders `element` in a route, for a signed-in user, on the real session and SQLite. */
export async function renderWithSession(
  element: ReactElement,
  options: RenderOptions = {},
) {
  const services = await createSignedInServices(options);
  options.configureApi?.(services.api);
  let session: UserSession | null = null;

  function SessionGate({ children }: { children: ReactNode }) {
    session = useOptionalSession();
    return session && children;
  }

  function Providers({ children }: { children: ReactNode }) {
    return (
      <SafeAreaProvider>
        <SessionProvider services={services}>
          <SnackbarProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test">
                  {() => <SessionGate>{children}</SessionGate>}
                </Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </SnackbarProvider>
        </SessionProvider>
      </SafeAreaProvider>
    );
  }

  render(element, { wrapper: Providers });
  await waitFor(() => expect(session).not.toBeNull(), { timeout: 30_000 });
  return { services, api: services.api, session: session! as UserSession };
}
