import { type ReactElement, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CodeInput } from '../../components/CodeInput';
import { IconButton } from '../../components/IconButton';
import type { CodeMatch } from '../../db/assessmentRepository';
import type { CandidateValues } from '../../utils/assessmentSchema';
import { spacing } from '../../utils/theme';
import { CandidateCard } from './CandidateCard';
import { CandidateContactField, CandidateNameField } from './CandidateFields';

/** The editor's candidate card, which expands to correct the code or the name. */
export function EditableCandidateCard({
  codeMatch,
}: {
  codeMatch: CodeMatch;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { field: codeField } = useController<CandidateValues, 'seekerCode'>({
    name: 'seekerCode',
  });
  const [walkUpName, walkUpContact] = useWatch<
    CandidateValues,
    ['walkUpName', 'walkUpContact']
  >({
    name: ['walkUpName', 'walkUpContact'],
  });
  const { errors } = useFormState<CandidateValues>();
  const hasWalkUpError = Boolean(errors.walkUpName ?? errors.walkUpContact);

  if (!isExpanded && (hasWalkUpError || errors.seekerCode)) {
    setIsExpanded(true);
  }

  return (
    <CandidateCard
      candidate={{
        ...codeMatch,
        seekerCode: codeField.value,
        walkUpName,
        walkUpContact,
      }}
      action={
        <IconButton
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'create-outline'}
          label={
            isExpanded ? 'Hide candidate details' : 'Edit candidate details'
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      {isExpanded && (
        <View style={styles.fields}>
          <AppText variant="label">Profile code</AppText>
          <CodeInput
            label="Profile code"
            type="alphanumeric"
            autoFocus={false}
            value={codeField.value}
            errorMessage={errors.seekerCode?.message}
            onChangeText={codeField.onChange}
          />
          {(!codeMatch.seeker || hasWalkUpError) && (
            <>
              <CandidateNameField />
              <CandidateContactField />
            </>
          )}
        </View>
      )}
    </CandidateCard>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingVertical: spacing.xs },
});
