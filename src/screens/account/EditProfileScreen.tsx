import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit/object';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormTextField } from '../../components/FormTextField';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useSnackbar } from '../../components/Snackbar';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import { profileSchema } from './profileSchema';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { SeekerProfileFields } from './SeekerProfileFields';
import { useFormDraft } from './useFormDraft';

export function EditProfileScreen({
  navigation,
}: RootScreenProps<'EditProfile'>): ReactElement {
  const user = useCurrentUser();
  const isSeeker = user.role === 'seeker';
  const showSnackbar = useSnackbar();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName,
      certArea: user.profile?.certArea ?? '',
      gradePrefs: user.profile?.gradePrefs ?? [],
      resumeUrl: user.profile?.resumeUrl ?? '',
      phone: user.profile?.phone ?? '',
      university: user.profile?.university ?? '',
    },
  });
  const { control, handleSubmit, formState } = form;
  const { isRestored, deleteDraft } = useFormDraft('profile', form);
  // An untouched field may have been changed on another phone since the form opened.
  const dirtyNames = Object.keys(formState.dirtyFields);
  const submitProfile = handleSubmit(values => {
    const { displayName, ...profile } = pickBy(values, (_, name) =>
      dirtyNames.includes(name),
    );
    updateProfile.mutate({ displayName, profile }, { onSuccess: deleteDraft });
  });

  // Leaves from an effect, after DiscardChangesDialog has stopped blocking it.
  useEffect(() => {
    if (updateProfile.isSuccess) {
      showSnackbar({ message: 'Profile saved.' });
      navigation.goBack();
    }
  }, [updateProfile.isSuccess, navigation, showSnackbar]);

  return (
    <ScrollScreen
      header={<StackHeader title="Edit profile" />}
      footer={
        <Button
          label="Save"
          isLoading={updateProfile.isPending}
          onPress={submitProfile}
        />
      }
      contentStyle={styles.content}
    >
      {isRestored && <RestoredDraftNotice />}
      {updateProfile.isError && <SaveErrorNotice />}
      <FormTextField
        control={control}
        name="displayName"
        label="Full name"
        hint={
          isSeeker
            ? 'Recruiters see it with your code.'
            : 'Colleagues see it on your assessments.'
        }
        autoComplete="name"
        autoCapitalize="words"
      />
      {isSeeker && <SeekerProfileFields control={control} />}
      <DiscardChangesDialog
        hasChanges={formState.isDirty && !updateProfile.isSuccess}
        onDiscard={deleteDraft}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
