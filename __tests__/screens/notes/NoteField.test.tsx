import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { findNote } from '../../../src/db/noteRepository';
import { notes } from '../../../src/db/schema';
import { NoteField } from '../../../src/screens/notes/NoteField';
import { openUserDatabase } from '../../../src/session/userDatabase';
import { buildExhibitor } from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

const exhibitor = buildExhibitor();

async function renderNoteField() {
  const { services, session } = await renderWithSession(
    <NoteField exhibitorId={exhibitor.id} />,
    {
      catalog: { exhibitors: [exhibitor] },
    },
  );
  const input = await screen.findByLabelText('My notes');
  fireEvent(input, 'focus');
  const { database } = session;
  return {
    input,
    services,
    session,
    failNextWrite: () =>
      jest
        .spyOn(database, 'runInTransaction')
        .mockRejectedValueOnce(new Error('database or disk is full')),
    getStoredText: async () =>
      (await findNote(database.reader, exhibitor.id))?.text,
    replaceStoredText: (text: string) =>
      act(async () => {
        await database.runInTransaction(async transaction => {
          await transaction.update(notes).set({ text });
        });
        await session.queryClient.refetchQueries({ queryKey: ['note'] });
      }),
  };
}

test('saves typed text after a pause', async () => {
  const { input, getStoredText } = await renderNoteField();

  fireEvent.changeText(input, 'Line one\nLine two');

  await screen.findByText('Saved on this phone');
  expect(await getStoredText()).toBe('Line one\nLine two');
});

test('saves at once when the app goes to the background', async () => {
  const { input, getStoredText } = await renderNoteField();
  fireEvent.changeText(input, 'Bring transcr');

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      listener('background');
    }
  });

  expect(await getStoredText()).toBe('Bring transcr');
});

test('keeps the text being typed when a sync replaces the note', async () => {
  const { input, replaceStoredText } = await renderNoteField();
  fireEvent.changeText(input, 'Typed here');
  await screen.findByText('Saved on this phone');

  await replaceStoredText('From another device');

  expect(input).toHaveDisplayValue('Typed here');
});

test('does not call a text synced after a sync has replaced it', async () => {
  const { input, replaceStoredText } = await renderNoteField();
  fireEvent.changeText(input, 'Typed here');
  await screen.findByText('Saved on this phone');

  await replaceStoredText('From another device');

  expect(
    await screen.findByText('This note has newer text from another phone.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Synced|Saved on this phone/)).toBeNull();
});

test('shows a synced text after the field is blurred', async () => {
  const { input, replaceStoredText } = await renderNoteField();
  fireEvent.changeText(input, 'Typed here');
  await screen.findByText('Saved on this phone');
  await replaceStoredText('From another device');

  fireEvent(input, 'blur');

  await waitFor(() => expect(input).toHaveDisplayValue('From another device'));
});

test('saves the text on retry after a failed save', async () => {
  const { input, failNextWrite, getStoredText } = await renderNoteField();
  failNextWrite();
  fireEvent.changeText(input, 'Do not lose this');
  await screen.findByText('This note is not saved');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await screen.findByText('Saved on this phone');
  expect(await getStoredText()).toBe('Do not lose this');
});

test('saves on closing a text whose save had failed', async () => {
  const { input, failNextWrite, getStoredText } = await renderNoteField();
  failNextWrite();
  fireEvent.changeText(input, 'Do not lose this');
  await screen.findByText('This note is not saved');

  screen.rerender(<></>);

  expect(await getStoredText()).toBe('Do not lose this');
});

test('offers a retry when the save on closing fails', async () => {
  const { input, failNextWrite, getStoredText } = await renderNoteField();
  failNextWrite();
  fireEvent.changeText(input, 'Do not lose this');
  screen.rerender(<></>);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await getStoredText()).toBe('Do not lose this');
});

test('keeps the text being typed when the token expires', async () => {
  const { input, services, session } = await renderNoteField();
  const body = { errorCode: 'token_expired', detail: 'Sign in again.' };
  services.api.on('GET /notifications', { status: 401, body });
  fireEvent.changeText(input, 'Bring transcr');

  void session.syncEngine.sync();
  await waitFor(async () =>
    expect(await services.tokenStore.getToken()).toBeNull(),
  );

  const { reader } = await openUserDatabase(
    services.sqliteDriver,
    session.userStore.getState().authSubject,
  );
  expect(await findNote(reader, exhibitor.id)).toMatchObject({
    text: 'Bring transcr',
  });
});

test('shows a counter near the length limit', async () => {
  const { input } = await renderNoteField();

  fireEvent.changeText(input, 'a'.repeat(3_950));

  expect(screen.getByText('3,950 / 4,000')).toBeOnTheScreen();
});
