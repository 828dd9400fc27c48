import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../utils/theme';
import { acceptPress, DoubleTapGuard } from './DoubleTapGuard';

interface OverlayProps {
  isVisible: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** The modal layer of sheets and dialogs. The backdrop, Android's back button and VoiceOver's escape gesture close it. */
export function Overlay({
  isVisible,
  label,
  onClose,
  children,
  contentStyle,
}: OverlayProps): ReactElement {
  // When a link opens another screen, iOS would keep the modal above it, and
  // Android would dismiss the modal without calling `onClose`.
  const isScreenFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const { top } = useSafeAreaInsets();

  return (
    <Modal
      aria-label={label}
      visible={isVisible && isScreenFocused}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android, a modal is a window outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <Pressable
            aria-hidden
            // On Android, a hardware keyboard would otherwise focus the backdrop.
            tabIndex={-1}
            onPress={event => {
              if (acceptPress(event)) {
                onClose();
              }
            }}
            style={StyleSheet.absoluteFill}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.content,
              { marginTop: top + spacing.lg },
              contentStyle,
            ]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        <DoubleTapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
});
