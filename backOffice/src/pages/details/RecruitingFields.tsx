import { SimpleGrid, Stack } from '@mantine/core';
import { union } from 'es-toolkit/array';
import type { JSX } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import {
  SelectField,
  SwitchField,
  TextField,
} from '../../components/FormFields';
import type { FairValues } from './fairAdapter';

const SLOT_MINUTES = ['10', '15', '20', '30', '45', '60'];

export function RecruitingFields({
  control,
}: {
  control: Control<FairValues>;
}): JSX.Element {
  const [hasInterviews, hasOwnHours, slotMinutes] = useWatch({
    control,
    name: ['hasInterviews', 'hasOwnInterviewHours', 'interviewSlotMinutes'],
  });
  return (
    <Stack>
      <SwitchField
        control={control}
        name="hasRecruiterAccess"
        label="Recruiters use the app"
        description="They can ask for a Skip The Line invite, and assess candidates at their booth."
      />
      <SwitchField
        control={control}
        name="hasInterviews"
        label="Interviews"
        description="Recruiters offer time slots, and job seekers answer in the app."
      />
      {hasInterviews && (
        <>
          <SwitchField
            control={control}
            name="hasOwnInterviewHours"
            label="Interviews have their own hours"
            description={
              hasOwnHours
                ? 'If you change only the fair’s date, they move with it.'
                : 'They run while the fair is open.'
            }
          />
          <SimpleGrid minColWidth="15rem">
            {hasOwnHours && (
              <>
                <TextField
                  control={control}
                  name="interviewsStartAt"
                  type="datetime-local"
                  label="Interviews start"
                  requiredMessage="Enter a date and a time."
                />
                <TextField
                  control={control}
                  name="interviewsEndAt"
                  type="datetime-local"
                  label="Interviews end"
                  requiredMessage="Enter a date and a time."
                />
              </>
            )}
            <SelectField
              control={control}
              name="interviewSlotMinutes"
              label="Length of a slot"
              data={union(SLOT_MINUTES, [slotMinutes]).map(value => ({
                value,
                label: `${value} minutes`,
              }))}
            />
          </SimpleGrid>
        </>
      )}
    </Stack>
  );
}
