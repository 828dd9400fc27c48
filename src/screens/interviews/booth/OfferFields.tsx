import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FormTextField } from '../../../components/FormTextField';
import { getInterviewerLabel } from './boothLabels';
import type { Booth } from './useBooth';
import type { OfferFormState } from './useOfferForm';

interface OfferFieldsProps {
  booth: Booth;
  state: OfferFormState;
  isWalkUp: boolean;
}

export function OfferFields({
  booth: { user, interviewers },
  state: { form, interviewer, isUserNameRequired },
  isWalkUp,
}: OfferFieldsProps): ReactElement {
  return (
    <>
      {interviewers.length > 1 && (
        <View role="radiogroup" aria-label="Interviewer">
          <AppText variant="label">Interviewer</AppText>
          <ChipRow>
            {interviewers.map(member => (
              <Chip
                key={member.id}
                label={getInterviewerLabel(member, user.id)}
                selectionRole="radio"
                isSelected={member.id === interviewer.id}
                onPress={() => form.setValue('interviewerId', member.id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {isUserNameRequired && (
        <FormTextField
          control={form.control}
          name="userName"
          label="Your name"
          placeholder="The candidate sees who they’ll meet"
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <View>
        <FormTextField
          control={form.control}
          name="location"
          label="Location"
          placeholder="Table 4, Room B…"
          returnKeyType="done"
        />
        {interviewer.id === user.id && !isWalkUp && (
          <Controller
            control={form.control}
            name="sharesEmail"
            render={({ field }) => (
              <CheckboxRow
                label="Share my e-mail for a thank-you"
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </View>
    </>
  );
}
