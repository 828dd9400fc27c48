import { buildFollowUpDraft } from '../../../src/screens/notes/followUpDraft';

const PAST = '2020-04-01T17:00:00Z';
const FUTURE = '2999-04-01T17:00:00Z';

function buildDraftText(fairStartsAt, isVisited) {
  const exhibitor = { name: 'Alder', fairName: 'Spring Fair', fairStartsAt };
  const { subject, message } = buildFollowUpDraft(
    { exhibitor, isVisited },
    'Maya',
  );
  return `${subject}\n${message}`;
}

test('thanks an exhibitor that was visited', () => {
  expect(buildDraftText(PAST, true)).toContain(
    'Thank you for speaking with me',
  );
});

test('does not thank an exhibitor that was never visited', () => {
  expect(buildDraftText(PAST, false)).not.toMatch(/thank/i);
});

test.each([true, false])(
  'does not thank before the fair, with isVisited %s',
  isVisited => {
    expect(buildDraftText(FUTURE, isVisited)).not.toMatch(/thank/i);
  },
);
