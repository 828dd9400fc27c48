import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { listFollowUps } from '../../../src/db/followUpQueries';
import { storeNotes } from '../../../src/db/noteRepository';
import { FollowUpScreen } from '../../../src/screens/notes/FollowUpScreen';
import { NotesScreen } from '../../../src/screens/notes/NotesScreen';
import { BASE_TIMESTAMP, buildSnapshot } from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

/** A note on an exhibitor that is not in the catalog, at a fair that is not the active one. */
function buildNote(overrides = {}, contactEmail = 'old@example.org') {
  return {
    id: 'note',
    exhibitorId: 'alder',
    text: 'Ask about mentoring',
    updatedAt: BASE_TIMESTAMP,
    revision: 1,
    replacedTexts: [],
    exhibitor: {
      id: 'alder',
      name: 'Alder',
      website: null,
      contactEmail,
      fairId: 'other-fair',
      fairName: 'Autumn Fair',
      fairStartsAt: BASE_TIMESTAMP,
    },
    ...overrides,
  };
}

function renderWithNote(element, note, options = {}) {
  return renderWithSession(element, {
    seed: transaction => storeNotes(transaction, [note]),
    ...options,
  });
}

async function searchNotes(query) {
  fireEvent.changeText(await screen.findByLabelText('Search notes'), query);
}

test('My notes lists an empty note that has a replaced text', async () => {
  await renderWithNote(
    <NotesScreen />,
    buildNote({ text: '', replacedTexts: ['Demo lesson'] }),
  );

  expect(await screen.findByText('Demo lesson')).toBeOnTheScreen();
});

test('pull-to-refresh on an empty My notes fetches the notes', async () => {
  const { api } = await renderWithSession(<NotesScreen />);
  await screen.findByText('No notes yet.');
  api.announce({ notes: 1 });
  api.on('GET /notes', { body: buildSnapshot([buildNote()]) });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Ask about mentoring')).toBeOnTheScreen();
});

test('a search shows the passage of a replaced text', async () => {
  const replacedTexts = ['They said to send a short video of a demo lesson'];
  await renderWithNote(<NotesScreen />, buildNote({ replacedTexts }));

  await searchNotes('demo alder');

  expect(screen.getByText('… video of a demo lesson')).toBeOnTheScreen();
  expect(screen.getByText('From another version')).toBeOnTheScreen();
});

test('a search labels near spellings', async () => {
  await renderWithNote(<NotesScreen />, buildNote());

  await searchNotes('mentroing');

  expect(screen.getByText(/Showing similar spellings/)).toBeOnTheScreen();
});

test('a draft for another fair goes to the exhibitor’s current address', async () => {
  const { services, session } = await renderWithNote(
    <FollowUpScreen />,
    buildNote(),
    {
      configureApi: api => {
        api.announce({});
        api.on('GET /notes', {
          body: buildSnapshot([buildNote({}, 'new@example.org')]),
        });
        api.on('GET /visits', { body: buildSnapshot([]) });
      },
    },
  );
  await waitFor(async () =>
    expect(await listFollowUps(session.database.reader)).toMatchObject([
      { exhibitor: { contactEmail: 'new@example.org' } },
    ]),
  );

  await userEvent.press(
    await screen.findByRole('button', { name: /draft for Alder/ }),
  );

  await waitFor(() =>
    expect(services.linking.openedUrls[0]).toMatch(/^mailto:new@/),
  );
});
