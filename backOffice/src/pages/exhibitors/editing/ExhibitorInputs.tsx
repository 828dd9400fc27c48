import {
  Checkbox,
  Group,
  NativeSelect,
  SimpleGrid,
  TagsInput,
  Textarea,
  TextInput,
  type TextInputProps,
} from '@mantine/core';
import { uniq } from 'es-toolkit/array';
import { type JSX, useMemo } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';

import { type Exhibitor, FIELD_LABELS, TYPE_LABELS } from '../exhibitorFields';
import type {
  ExhibitorFormValues,
  ListField,
  TextField,
} from './exhibitorForm';

const GRADE_LEVELS: Exhibitor['gradeLevels'] = [
  'Early childhood',
  'Elementary',
  'Middle',
  'High school',
];
const MAX_SUGGESTION_COUNT = 8;

interface ExhibitorInputsProps {
  form: UseFormReturn<ExhibitorFormValues>;
  /** Their subjects, regions and incentives are suggested. */
  exhibitors: Exhibitor[];
}

export function ExhibitorInputs({
  form,
  exhibitors,
}: ExhibitorInputsProps): JSX.Element {
  const { control, register, formState } = form;
  const suggestions = useMemo(() => {
    const listValues = (name: ListField): string[] =>
      uniq(exhibitors.flatMap(exhibitor => exhibitor[name]));
    return {
      subjects: listValues('subjects'),
      regions: listValues('regions'),
      incentives: listValues('incentives'),
    };
  }, [exhibitors]);

  const renderTextInput = (
    name: TextField,
    props?: TextInputProps,
  ): JSX.Element => (
    <TextInput
      label={FIELD_LABELS[name]}
      error={formState.errors[name]?.message}
      {...props}
      {...register(name)}
    />
  );

  const renderListInput = (
    name: ListField,
    splitChars: string[],
  ): JSX.Element => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TagsInput
          {...field}
          label={FIELD_LABELS[name]}
          placeholder="Type one and press Enter"
          error={fieldState.error?.message}
          splitChars={splitChars}
          data={suggestions[name]}
          comboboxProps={{ keepMounted: false, radius: 'md', shadow: 'md' }}
          limit={MAX_SUGGESTION_COUNT}
        />
      )}
    />
  );

  return (
    <>
      <TextInput
        data-autofocus
        label={FIELD_LABELS.name}
        error={formState.errors.name?.message}
        {...register('name', { required: 'Enter a name' })}
      />
      <SimpleGrid minColWidth="9rem" autoFlow="auto-fit">
        {renderTextInput('boothLabel')}
        <NativeSelect
          label={FIELD_LABELS.type}
          data={Object.entries(TYPE_LABELS).map(([value, label]) => ({
            value,
            label,
          }))}
          {...register('type')}
        />
        {renderTextInput('city')}
        {renderTextInput('state')}
      </SimpleGrid>
      <Controller
        control={control}
        name="gradeLevels"
        render={({ field: { value, onChange } }) => (
          <Checkbox.Group
            label={FIELD_LABELS.gradeLevels}
            value={value}
            onChange={onChange}
          >
            <Group gap="lg" py="xs">
              {GRADE_LEVELS.map(level => (
                <Checkbox key={level} value={level} label={level} />
              ))}
            </Group>
          </Checkbox.Group>
        )}
      />
      {renderListInput('subjects', [',', ';'])}
      {renderListInput('regions', [',', ';'])}
      {renderListInput('incentives', [';'])}
      <SimpleGrid minColWidth="16rem" autoFlow="auto-fit">
        {renderTextInput('openPositions', { inputMode: 'numeric' })}
        {renderTextInput('startingSalary', { placeholder: 'Dollars per year' })}
        {renderTextInput('website', { inputMode: 'url' })}
        {renderTextInput('applicationUrl', { inputMode: 'url' })}
        {renderTextInput('contactEmail', { inputMode: 'email' })}
      </SimpleGrid>
      <Textarea
        label={FIELD_LABELS.description}
        minRows={3}
        error={formState.errors.description?.message}
        {...register('description')}
      />
    </>
  );
}
