import { type ReactElement, type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Membership } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { CodeInput } from '../../../components/CodeInput';
import { DiscardChangesDialog } from '../../../components/DiscardChangesDialog';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { CodeEntryMethod } from '../../../navigation/routes';
import type { AssessLinkParams } from '../../../utils/profileCode';
import { spacing } from '../../../utils/theme';
import { ProfileCodeScanner } from '../../scanner/ProfileCodeScanner';
import { CandidateContactField, CandidateNameField } from '../CandidateFields';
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
  initialMethod: CodeEntryMethod;
  previousProfileCode?: string;
  onScan: (link: AssessLinkParams) => void;
}

/** The code boxes stay above the scanner, and focusing them puts the camera away. */
export function CandidateEntry({
  header,
  membership,
  initialCode,
  initialMethod,
  previousProfileCode,
  onScan,
}: CandidateEntryProps): ReactElement {
  const [mode, setMode] = useState<EntryMode>('code');
  const [method, setMethod] = useState(initialMethod);
  const entry = useCandidateEntry(membership, initialCode, method);
  const { form, seekerCode, codeStatus, submitCandidate } = entry;
  const isNameRequired = mode === 'walkUp' || codeStatus === 'unchecked';
  const { dirtyFields } = form.formState;

  function setCode(code: string): void {
    form.setValue('seekerCode', code);
  }

  function changeMode(nextMode: EntryMode): void {
    if (codeStatus === 'incomplete' || codeStatus === 'accessEnded') {
      setCode('');
    } else if (codeStatus === 'checking') {
      entry.skipCheck();
    }
    setMode(nextMode);
  }

  function startScanning(): void {
    Keyboard.dismiss();
    setCode('');
    setMethod('scan');
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={header}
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
          <View style={styles.codeField}>
            <AppText variant="secondary" align="center">
              {method === 'scan'
                ? 'Scan their QR code, or tap the boxes to type.'
                : 'Six letters and digits, under their QR code.'}
            </AppText>
            <CodeInput
              label="Profile code"
              type="alphanumeric"
              autoFocus={method === 'type'}
              value={seekerCode}
              onFocus={() => setMethod('type')}
              onChangeText={setCode}
            />
          </View>
        )}
        {isNameRequired && (
          <CandidateNameField
            key={mode}
            autoFocus
            onSubmitEditing={submitCandidate}
          />
        )}
        {mode === 'code' && method === 'scan' && (
          <ProfileCodeScanner
            previousProfileCode={previousProfileCode}
            onScan={onScan}
          />
        )}
        {mode === 'code' && method === 'type' && (
          <>
            <CodeStatusNotice
              status={codeStatus}
              error={entry.checkError}
              onSkipCheck={entry.skipCheck}
              onContinueAsWalkUp={() => changeMode('walkUp')}
            />
            <Button
              label="Scan the QR code"
              icon="scan"
              variant="secondary"
              size="compact"
              onPress={startScanning}
            />
          </>
        )}
        {mode === 'walkUp' && (
          <CandidateContactField onSubmitEditing={submitCandidate} />
        )}
        {mode === 'walkUp' && seekerCode !== '' && (
          <View style={styles.keptCode}>
            <Chip
              label={`Code ${seekerCode}`}
              aria-label={`Remove code ${seekerCode}`}
              trailingIcon="close"
              onPress={() => setCode('')}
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
  codeField: { gap: spacing.sm },
  keptCode: { alignItems: 'flex-start' },
});
