import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';

const SLIDE_OFFSET = 160;

type BottomSheetProps = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  headerAction?: ReactNode;
};

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
  headerAction,
}: BottomSheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onClose={onClose}
      contentStyle={styles.overlay}
    >
      <SlideIn
        offset={SLIDE_OFFSET}
        style={[styles.sheet, { paddingBottom: bottom }]}
      >
        <View style={styles.header}>
          <AppText
            variant="figure"
            headingLevel={2}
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
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SlideIn>
    </Overlay>
  );
}

const SHEET_MARGIN = spacing.lg + spacing.xs;

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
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
