import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  children,
}: DialogProps): ReactElement {
  const tone = isDestructive ? 'danger' : 'primary';

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onClose={onCancel}
      contentStyle={styles.overlay}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <View style={styles.summary}>
          {icon && <IconBadge icon={icon} size={56} tone={tone} />}
          <AppText variant="figure" align="center" role="heading">
            {title}
          </AppText>
          {message ? (
            <AppText color="secondary" align="center">
              {message}
            </AppText>
          ) : null}
        </View>
        {children}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={tone}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
  summary: { alignItems: 'center', gap: spacing.sm },
  actions: { gap: spacing.xs },
});
