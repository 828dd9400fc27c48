import { type ReactElement, type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Membership } from '../../api/types';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { CodeInput } from '../../components/CodeInput';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../utils/theme';
import { CandidateContactField, CandidateNameField } from './CandidateFields';
import { CodeStatusNotice } from './CodeStatusNotice';
import { useCandidateEntry } from './useCandidateEntry';

const MODE_OPTIONS = [
  { value: 'code', label: 'Profile code' },
  { value: 'walkUp', label: 'Walk-up' },
] as const;

type EntryMode = (typeof MODE_OPTIONS)[number]['value'];

interface CandidateEntryProps {
  header: ReactNode;
  membership: Membership;
  initialCode: string;
  initialName: string;
}

export function CandidateEntry({
  header,
  membership,
  initialCode,
  initialName,
}: CandidateEntryProps): ReactElement {
  const [mode, setMode] = useState<EntryMode>('code');
  const entry = useCandidateEntry(membership, {
    seekerCode: initialCode,
    walkUpName: initialName,
    walkUpContact: '',
  });
  const { form, seekerCode, codeStatus, submitCandidate } = entry;
  const isNameRequired = mode === 'walkUp' || codeStatus === 'unchecked';
  const { dirtyFields } = form.formState;

  function changeMode(nextMode: EntryMode): void {
    if (codeStatus === 'incomplete') {
      form.setValue('seekerCode', '');
    } else if (codeStatus === 'checking') {
      entry.cancelCheck();
    }
    setMode(nextMode);
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={header}
        contentStyle={styles.content}
        footer={
          isNameRequired && (
            <Button
              label="Start assessment"
              isLoading={entry.isStarting}
              onPress={submitCandidate}
            />
          )
        }
      >
        <SegmentedControl
          label="Identify the candidate by"
          options={MODE_OPTIONS}
          value={mode}
          onChange={changeMode}
        />
        {mode === 'code' && (
          <CodeInput
            label="Profile code"
            type="alphanumeric"
            value={seekerCode}
            onChangeText={code => form.setValue('seekerCode', code)}
          />
        )}
        {isNameRequired && (
          <CandidateNameField
            key={mode}
            autoFocus
            onSubmitEditing={submitCandidate}
          />
        )}
        {mode === 'code' ? (
          <CodeStatusNotice
            status={codeStatus}
            error={entry.checkError}
            onSkipCheck={entry.cancelCheck}
            onContinueAsWalkUp={() => changeMode('walkUp')}
          />
        ) : (
          <CandidateContactField onSubmitEditing={submitCandidate} />
        )}
        {mode === 'walkUp' && seekerCode !== '' && (
          <View style={styles.keptCode}>
            <Chip
              label={`Code ${seekerCode}`}
              aria-label={`Remove code ${seekerCode}`}
              trailingIcon="close"
              onPress={() => form.setValue('seekerCode', '')}
            />
          </View>
        )}
        <RequestErrorNotice
          error={entry.startError}
          onRetry={submitCandidate}
        />
        <DiscardChangesDialog
          hasChanges={Boolean(
            dirtyFields.walkUpName || dirtyFields.walkUpContact,
          )}
        />
      </ScrollScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  keptCode: { alignItems: 'flex-start' },
});
