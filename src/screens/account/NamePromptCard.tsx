import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { spacing } from '../../utils/theme';
import { NameField } from './NameField';
import { useNameForm } from './useNameForm';

/** Stands in for the profile code until the seeker has a name. */
export function NamePromptCard(): ReactElement {
  const form = useNameForm();

  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <IconBadge icon="qr-code" size={56} />
        <AppText variant="figure" align="center" role="heading">
          Get your profile code
        </AppText>
        <AppText color="secondary" align="center">
          Add your name, then show the code at any booth instead of spelling it
          out.
        </AppText>
      </View>
      <NameField form={form} />
      <Button label="Show my code" onPress={form.submitName} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  introduction: { alignItems: 'center', gap: spacing.sm },
});
