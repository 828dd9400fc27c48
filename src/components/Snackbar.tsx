import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, shadows, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { SlideIn } from './SlideIn';
import { Touchable } from './Touchable';

const MESSAGE_TIMEOUT_MS = 3500;
const ACTION_TIMEOUT_MS = 8000;
// Keeps the snackbar above the tab bar and above a pinned footer.
const BOTTOM_OFFSET = 88;

interface SnackbarContent {
  message: string;
  action?: Action;
  /** Raises the snackbar by this many points, clear of what it must not cover. */
  extraBottomOffset?: number;
}
type ShowSnackbar = (content: SnackbarContent) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor.');
  }
  return showSnackbar;
}

export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) {
      return;
    }
    const timer = setTimeout(
      () => setContent(null),
      content.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <SnackbarContext value={setContent}>
      {children}
      {content && <Snackbar {...content} onDismiss={() => setContent(null)} />}
    </SnackbarContext>
  );
}

function Snackbar({
  message,
  action,
  extraBottomOffset = 0,
  onDismiss,
}: SnackbarContent & { onDismiss: () => void }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.layer,
        { bottom: bottom + BOTTOM_OFFSET + extraBottomOffset },
      ]}
    >
      <SlideIn role="status" offset={spacing.xl} style={styles.snackbar}>
        <Pressable
          accessible={false}
          focusable={false}
          style={styles.message}
          onPress={onDismiss}
        >
          <AppText color="onPrimary">{message}</AppText>
        </Pressable>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <AppText variant="row" color="inverseAccent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </SlideIn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.page, right: spacing.page },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
