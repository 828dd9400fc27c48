import { type ReactElement, useMemo, useState } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NearSpellingNotice } from '../../components/NearSpellingNotice';
import { QueryContent } from '../../components/QueryContent';
import { RefreshableContent } from '../../components/RefreshableContent';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionedList } from '../../components/SectionedList';
import { useSnackbar } from '../../components/Snackbar';
import { StackHeader } from '../../components/StackHeader';
import { hasNote } from '../../db/followUpQueries';
import { useTextSearch } from '../../hooks/useTextSearch';
import type { RootScreenProps } from '../../navigation/routes';
import { buildFileName } from '../../utils/fileName';
import {
  buildNotesTable,
  getNoteSearchFields,
  groupByFair,
} from './followUpLists';
import { NoteSummary } from './NoteSummary';
import { useBrowseAction } from './useBrowseAction';
import { useFollowUps } from './useFollowUps';
import { useShareCsv } from './useShareCsv';

export function NotesScreen({
  navigation,
}: RootScreenProps<'Notes'>): ReactElement {
  const query = useFollowUps();
  const browseAction = useBrowseAction();
  const shareCsv = useShareCsv();
  const showSnackbar = useSnackbar();
  const [searchText, setSearchText] = useState('');
  const notes = useMemo(() => query.data?.filter(hasNote) ?? [], [query.data]);
  const matches = useTextSearch(notes, getNoteSearchFields, searchText);

  function exportNotes(): void {
    shareCsv.mutate(
      {
        fileName: buildFileName(['Fair notes'], 'csv'),
        table: buildNotesTable(notes),
      },
      {
        onError: () => showSnackbar({ message: 'Couldn’t share the file.' }),
      },
    );
  }

  function renderContent(): ReactElement {
    if (notes.length === 0) {
      return (
        <RefreshableContent>
          <EmptyState
            icon="document-text"
            title="No notes yet."
            message="Open an exhibitor and write under “My notes”. Notes from every fair are kept here."
            action={browseAction}
          />
        </RefreshableContent>
      );
    }
    if (matches.items.length === 0) {
      return (
        <RefreshableContent>
          <EmptyState
            icon="search"
            title="No notes match."
            message="Check the spelling, or try another word."
            action={{
              label: 'Show all notes',
              onPress: () => setSearchText(''),
            }}
          />
        </RefreshableContent>
      );
    }
    return (
      <SectionedList
        rows={groupByFair(matches.items)}
        header={
          matches.isApproximate ? (
            <NearSpellingNotice query={searchText} />
          ) : null
        }
        scrollResetKey={searchText}
        renderItem={note => (
          <Card
            onPress={() =>
              navigation.navigate('NoteEditor', {
                exhibitorId: note.exhibitor.id,
              })
            }
          >
            <NoteSummary followUp={note} terms={matches.terms} />
          </Card>
        )}
      />
    );
  }

  const header =
    notes.length === 0 ? (
      <StackHeader title="My notes" />
    ) : (
      <StackHeader
        title="My notes"
        actions={
          <IconButton
            icon="share-outline"
            label="Export all notes"
            isDisabled={shareCsv.isPending}
            onPress={exportNotes}
          />
        }
      >
        <SearchField
          label="Search notes"
          placeholder="Note, exhibitor or fair"
          value={searchText}
          onChangeText={setSearchText}
        />
      </StackHeader>
    );

  return (
    <Screen header={header}>
      <QueryContent query={query}>{renderContent}</QueryContent>
    </Screen>
  );
}
