import { type ComboboxItem, SimpleGrid, Stack } from '@mantine/core';
import { once } from 'es-toolkit/function';
import type { JSX } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import {
  SelectField,
  SwitchField,
  TextField,
} from '../../components/FormFields';
import { formatTimeZone } from '../../utils/localTime';
import type { FairValues } from './fairAdapter';

function buildTimeZoneOption(timeZone: string): ComboboxItem {
  const city = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  return { value: timeZone, label: `${formatTimeZone(timeZone)} (${city})` };
}

const getTimeZoneOptions = once(() =>
  Intl.supportedValuesOf('timeZone').map(buildTimeZoneOption),
);

export function BasicFields({
  control,
}: {
  control: Control<FairValues>;
}): JSX.Element {
  const [timeZone, isMultiDay] = useWatch({
    control,
    name: ['timeZone', 'isMultiDay'],
  });
  const options = getTimeZoneOptions();
  // The browser lists one name per zone, and the fair may have been given another.
  const isListed = options.some(({ value }) => value === timeZone);
  return (
    <Stack>
      <TextField
        control={control}
        name="name"
        label="Name"
        data-autofocus
        requiredMessage="Enter the fair's name."
      />
      <SimpleGrid cols={2}>
        <TextField
          control={control}
          name="venue"
          label="Venue"
          requiredMessage="Enter the venue."
        />
        <TextField
          control={control}
          name="city"
          label="City"
          requiredMessage="Enter the city."
        />
      </SimpleGrid>
      <SimpleGrid cols={isMultiDay ? 2 : 3}>
        <TextField
          control={control}
          name="date"
          type="date"
          label={isMultiDay ? 'First day' : 'Date'}
          requiredMessage="Choose a date."
        />
        <TextField
          control={control}
          name="startTime"
          type="time"
          label="Opens"
          requiredMessage="Enter a time."
        />
        {isMultiDay && (
          <TextField
            control={control}
            name="lastDate"
            type="date"
            label="Last day"
            requiredMessage="Choose a date."
          />
        )}
        <TextField
          control={control}
          name="endTime"
          type="time"
          label="Closes"
          requiredMessage="Enter a time."
        />
      </SimpleGrid>
      <SwitchField
        control={control}
        name="isMultiDay"
        label="Runs over several days"
      />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        description="The venue's. Times here and in the app are local to it."
        searchable
        data={isListed ? options : [buildTimeZoneOption(timeZone), ...options]}
      />
    </Stack>
  );
}
