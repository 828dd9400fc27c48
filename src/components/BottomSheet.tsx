import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSwipeToDismiss } from '../hooks/useSwipeToDismiss';
import { colors, radii, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';

const SLIDE_OFFSET = 160;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  headerAction?: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
  headerAction,
}: BottomSheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { gesture, dragOffset } = useSwipeToDismiss(isVisible, onClose);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onClose={onClose}
      contentStyle={styles.overlay}
    >
      <SlideIn offset={SLIDE_OFFSET} style={styles.slide}>
        <Animated.View
          style={[styles.sheet, { paddingBottom: bottom }, dragStyle]}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <View style={styles.dragHandle} />
              <View style={styles.header}>
                <AppText
                  variant="figure"
                  role="heading"
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </AppText>
                {headerAction}
                <IconButton
                  icon="close"
                  label="Close"
                  variant="plain"
                  color="secondary"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </SlideIn>
    </Overlay>
  );
}

const SHEET_MARGIN = spacing.lg + spacing.xs;

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  slide: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SHEET_MARGIN,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    paddingHorizontal: SHEET_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SHEET_MARGIN,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
