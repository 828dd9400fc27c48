import { type ReactElement, useState } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { SectionedList } from '../../components/SectionedList';
import { useSnackbar } from '../../components/Snackbar';
import { StackHeader } from '../../components/StackHeader';
import { useShareCsv } from '../../hooks/useShareCsv';
import type { RootScreenProps } from '../../navigation/routes';
import { buildCsvFileName } from '../../utils/csv';
import {
  buildNotesTable,
  groupByFair,
  hasNote,
  searchNotes,
} from './followUpLists';
import { NoteSummary } from './NoteSummary';
import { useBrowseAction } from './useBrowseAction';
import { useFollowUps } from './useFollowUps';

export function NotesScreen({
  navigation,
}: RootScreenProps<'Notes'>): ReactElement {
  const query = useFollowUps();
  const browseAction = useBrowseAction();
  const shareCsv = useShareCsv();
  const showSnackbar = useSnackbar();
  const [searchText, setSearchText] = useState('');
  const notes = (query.data ?? []).filter(hasNote);

  function exportNotes(): void {
    shareCsv.mutate(
      {
        fileName: buildCsvFileName('Fair notes'),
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
        <ScrollContent>
          <EmptyState
            icon="document-text"
            title="No notes yet."
            message="Open an exhibitor and write under “My notes”. Notes from every fair are kept here."
            action={browseAction}
          />
        </ScrollContent>
      );
    }
    const matchingNotes = searchNotes(notes, searchText);
    if (matchingNotes.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            icon="search"
            title="No notes match."
            message="Check the spelling, or try another word."
            action={{
              label: 'Show all notes',
              onPress: () => setSearchText(''),
            }}
          />
        </ScrollContent>
      );
    }
    return (
      <SectionedList
        rows={groupByFair(matchingNotes)}
        renderItem={note => (
          <Card
            onPress={() =>
              navigation.navigate('NoteEditor', {
                exhibitorId: note.exhibitor.id,
              })
            }
          >
            <NoteSummary followUp={note} />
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
