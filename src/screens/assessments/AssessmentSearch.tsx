import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';

interface SearchProps {
  /** Null while the search is closed. */
  searchText: string | null;
  onChange: (searchText: string | null) => void;
}

export function SearchToggle({
  searchText,
  onChange,
}: SearchProps): ReactElement {
  return searchText === null ? (
    <IconButton icon="search" label="Search" onPress={() => onChange('')} />
  ) : (
    <IconButton
      icon="close"
      label="Close search"
      onPress={() => onChange(null)}
    />
  );
}

export function AssessmentSearchField({
  searchText,
  onChange,
}: SearchProps): ReactNode {
  return (
    searchText !== null && (
      <SearchField
        autoFocus
        label="Search assessments"
        placeholder="Name, subject, contact or comment"
        value={searchText}
        onChangeText={onChange}
      />
    )
  );
}
