import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { IconBadge } from '../../components/IconBadge';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { spacing } from '../../utils/theme';
import { profileSchema } from './profileSchema';

const nameSchema = profileSchema.pick({ displayName: true });

/** Stands in for the profile code until the seeker has a name. */
export function NamePromptCard(): ReactElement {
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: '' },
  });
  const submitName = handleSubmit(values => updateProfile.mutate(values));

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
      <FormTextField
        control={control}
        name="displayName"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <RequestErrorNotice error={updateProfile.error} onRetry={submitName} />
      <Button label="Show my code" onPress={submitName} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  introduction: { alignItems: 'center', gap: spacing.sm },
});
