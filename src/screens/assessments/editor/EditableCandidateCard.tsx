import { type ReactElement, useState } from 'react';
import {
  useController,
  useFormContext,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CodeInput } from '../../../components/CodeInput';
import { IconButton } from '../../../components/IconButton';
import type { LocalAssessment } from '../../../db/assessmentQueries';
import type { CodeMatch } from '../../../db/assessmentRepository';
import { spacing } from '../../../utils/theme';
import type { CandidateValues } from '../assessmentSchema';
import { CandidateCard } from '../CandidateCard';
import { CandidateContactField, CandidateNameField } from '../CandidateFields';
import { getContactDetails } from '../contactDetails';
import { ColleagueRatings } from './ColleagueRatings';

/** The editor's candidate card, which expands to correct the code or the name. */
export function EditableCandidateCard({
  codeMatch,
  boothAssessments,
}: {
  codeMatch: CodeMatch;
  boothAssessments: LocalAssessment[];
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
  const { setValue } = useFormContext<CandidateValues>();
  const hasWalkUpError = Boolean(errors.walkUpName ?? errors.walkUpContact);

  if (!isExpanded && (hasWalkUpError || errors.seekerCode)) {
    setIsExpanded(true);
  }

  function changeCode(seekerCode: string): void {
    // A name that came with the previous code belongs to that seeker.
    const { seeker } = codeMatch;
    if (seeker && [seeker.displayName, seeker.email].includes(walkUpName)) {
      setValue('walkUpName', '');
    }
    codeField.onChange(seekerCode);
  }

  return (
    <CandidateCard
      candidate={{
        ...codeMatch,
        seekerCode: codeField.value,
        walkUpName,
      }}
      contact={getContactDetails([{ ...codeMatch, walkUpContact }])}
      footer={
        <ColleagueRatings
          codeMatch={codeMatch}
          boothAssessments={boothAssessments}
        />
      }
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
            onChangeText={changeCode}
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
