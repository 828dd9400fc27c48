import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { findDraft } from '../../../src/db/assessmentDraftRepository';
import { findAssessment } from '../../../src/db/assessmentRepository';
import { storeAssessments } from '../../../src/db/assessmentSyncRepository';
import { AssessmentEditorScreen } from '../../../src/screens/assessments/AssessmentEditorScreen';
import { buildAssessment, buildAuthor } from '../../support/assessments';
import { renderWithSession } from '../../support/renderWithSession';

const assessment = buildAssessment({ overall: 4, knowledge: 3 });

async function renderEditor() {
  const { session } = await renderWithSession(
    <AssessmentEditorScreen
      route={{ params: { assessmentId: assessment.id } }}
    />,
    {
      user: buildAuthor(),
      seed: transaction => storeAssessments(transaction, [assessment]),
    },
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
