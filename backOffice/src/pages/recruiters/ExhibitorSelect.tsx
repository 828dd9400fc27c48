import { Select, type SelectProps } from '@mantine/core';
import { type JSX, useMemo } from 'react';

import { getErrorMessage } from '../../api/ApiError';
import { useFair } from '../../hooks/useFair';
import { useExhibitorList } from '../exhibitors/exhibitorApi';
import { formatNameWithLocation } from '../exhibitors/exhibitorFields';

const MAX_OPTION_COUNT = 50;

/** Picks one of the fair's listed exhibitors by name. */
export function ExhibitorSelect({ error, ...props }: SelectProps): JSX.Element {
  const query = useExhibitorList(useFair().id);
  const options = useMemo(
    () =>
      query.data
        ?.filter(({ isWithdrawn }) => !isWithdrawn)
        .map(exhibitor => ({
          value: exhibitor.id,
          label: formatNameWithLocation(exhibitor),
        })),
    [query.data],
  );
  return (
    <Select
      searchable
      allowDeselect={false}
      placeholder="Choose an exhibitor"
      nothingFoundMessage={query.isPending ? 'Loading…' : 'No match'}
      limit={MAX_OPTION_COUNT}
      data={options}
      error={query.isLoadingError ? getErrorMessage(query.error) : error}
      // Typing then replaces the chosen option's label.
      onFocus={event => event.currentTarget.select()}
      {...props}
    />
  );
}
