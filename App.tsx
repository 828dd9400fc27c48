import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontFiles } from './src/assets/fontFiles';
import { CrashFallback } from './src/components/CrashFallback';
import { DoubleTapGuard } from './src/components/DoubleTapGuard';
import { AppNavigation } from './src/navigation/AppNavigation';
import { usePendingLink } from './src/navigation/usePendingLink';
import type { Services } from './src/services/services';
import { SessionProvider } from './src/session/SessionProvider';

// The splash screen stays until the first screen or the crash fallback has rendered.
SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  // SessionProvider remounts its children on sign-in, so state that must outlive a sign-in is held above it.
  const pendingLink = usePendingLink(services.linking);

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary
            FallbackComponent={CrashFallback}
            onError={() => SplashScreen.hide()}
          >
            <SessionProvider services={services}>
              <AppNavigation
                pendingLink={pendingLink}
                onReady={SplashScreen.hide}
              />
            </SessionProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}
