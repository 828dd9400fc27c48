import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { findDraft } from '../../../src/db/assessmentDraftRepository';
import {
  findAssessment,
  listAssessments,
} from '../../../src/db/assessmentQueries';
import { storeAssessments } from '../../../src/db/assessmentSyncRepository';
import { countUnsentItems } from '../../../src/db/outboxRepository';
import { AssessmentEditorScreen } from '../../../src/screens/assessments/editor/AssessmentEditorScreen';
import {
  buildAssessment,
  buildAuthor,
  buildSeekerDetails,
} from '../../support/assessments';
import { buildMembership } from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

const assessment = buildAssessment({ overall: 4, knowledge: 3 });

const JORDAN = { seekerCode: 'K7MQ4X', seeker: buildSeekerDetails() };

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ goBack: jest.fn() }),
}));

/** Opens the first of `rows`. */
async function renderEditor(
  rows = [assessment],
  { user = buildAuthor(), params = {} } = {},
) {
  const { session } = await renderWithSession(
    <AssessmentEditorScreen
      route={{ params: { assessmentId: rows[0].id, ...params } }}
      navigation={{ setParams: jest.fn() }}
    />,
    { user, seed: transaction => storeAssessments(transaction, rows) },
  );
  await screen.findByRole('button', { name: 'Save' });
  return session.database;
}

function pressRating(name) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

function pressSave() {
  return userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('clears an optional rating on a second tap', async () => {
  await renderEditor();

  await pressRating('Content knowledge 3 of 5');

  expect(
    screen.getByRole('radio', { name: 'Content knowledge 3 of 5' }),
  ).not.toBeChecked();
});

test('keeps the overall rating on a second tap', async () => {
  await renderEditor();

  await pressRating('Overall 4 of 5');

  expect(screen.getByRole('radio', { name: 'Overall 4 of 5' })).toBeChecked();
});

test('writes an edit to the draft and leaves the saved row unchanged', async () => {
  const { reader } = await renderEditor();

  await pressRating('Overall 2 of 5');

  await waitFor(async () =>
    expect(await findDraft(reader, assessment.id)).toMatchObject({
      content: { overall: 2 },
    }),
  );
  expect(await findAssessment(reader, assessment.id)).toMatchObject({
    overall: 4,
  });
});

test('rejects a comment over the limit without truncating it', async () => {
  await renderEditor();
  const comment = 'a'.repeat(2001);
  fireEvent.changeText(screen.getByLabelText('Comment'), comment);

  await pressSave();

  expect(
    await screen.findByText('Use at most 2,000 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue(comment);
});

test('shows an error and keeps the input when the write fails', async () => {
  const database = await renderEditor();
  await pressRating('Overall 2 of 5');
  jest
    .spyOn(database, 'runInTransaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await pressSave();

  expect(await screen.findByText(/save on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Overall 2 of 5' })).toBeChecked();
});

async function enterCode(code) {
  await userEvent.press(screen.getByLabelText('Edit candidate details'));
  fireEvent.changeText(screen.getByLabelText('Profile code'), code);
}

function receiveEdit(database, changes) {
  return act(() =>
    database.runInTransaction(transaction =>
      storeAssessments(transaction, [{ ...assessment, ...changes }]),
    ),
  );
}

test('writes nothing when an untouched assessment is saved', async () => {
  const database = await renderEditor();
  await receiveEdit(database, { comment: 'From the other phone' });

  await pressSave();

  expect(await countUnsentItems(database.reader)).toBe(0);
});

test('keeps an edit to another field that arrived while the editor was open', async () => {
  const database = await renderEditor();
  await receiveEdit(database, { comment: 'From the other phone' });

  await pressRating('Overall 2 of 5');
  await pressSave();

  await waitFor(async () =>
    expect(await findAssessment(database.reader, assessment.id)).toMatchObject({
      overall: 2,
      comment: 'From the other phone',
    }),
  );
});

test('shows the colleagues who have met the candidate', async () => {
  await renderEditor([
    buildAssessment(JORDAN),
    buildAssessment({
      ...JORDAN,
      recruiterId: 'colleague',
      recruiterName: 'Priya Nair',
      overall: 2,
      followUp: 'maybe',
    }),
  ]);

  await screen.findByText('Met by Priya Nair');
  expect(screen.root).toHaveTextContent(/Met by Priya NairMaybe.?2/);
});

test('says so when New assessment reopens a saved assessment', async () => {
  await renderEditor([assessment], { params: { entryMethod: 'scan' } });

  expect(screen.getByText(/You already met on Apr 13, 9:00/)).toBeOnTheScreen();
});

test('refuses a code that the user has already assessed', async () => {
  await renderEditor([assessment, buildAssessment(JORDAN)]);
  await enterCode('K7MQ4X');

  await pressSave();

  expect(
    await screen.findByText(
      'You have already assessed Jordan Rivera with this code.',
    ),
  ).toBeOnTheScreen();
});

test("returns to the walk-up's name when a wrong code is removed", async () => {
  await renderEditor([
    buildAssessment({ ...JORDAN, walkUpName: null, enteredName: 'Sam Okafor' }),
  ]);

  await enterCode('');

  expect(screen.getByLabelText('Candidate’s name')).toHaveDisplayValue(
    'Sam Okafor',
  );
});

test("removes a seeker's name together with their code", async () => {
  await renderEditor([
    buildAssessment({ ...JORDAN, walkUpName: 'Jordan Rivera' }),
  ]);

  await enterCode('');

  expect(screen.getByLabelText('Candidate’s name')).toHaveDisplayValue('');
});

test('moves an assessment to another fair', async () => {
  const target = buildMembership({ fairId: 'autumn', fairName: 'Autumn Fair' });
  const user = buildAuthor();
  user.memberships.push(target);
  const { reader } = await renderEditor([assessment], { user });

  await userEvent.press(screen.getByText('Move to another fair'));
  await userEvent.press(await screen.findByText('Autumn Fair'));

  await screen.findByText('Moved to Autumn Fair.');
  expect(await listAssessments(reader, target)).toMatchObject([
    {
      exhibitorId: target.exhibitorId,
      overall: 4,
      syncState: { status: 'pending' },
    },
  ]);
  expect(await findAssessment(reader, assessment.id)).toBeNull();
});
