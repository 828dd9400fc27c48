import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { storeAssessments } from '../../../src/db/assessmentSyncRepository';
import { AssessmentsScreen } from '../../../src/screens/assessments/AssessmentsScreen';
import {
  buildAssessment,
  buildAuthor,
  buildSeekerDetails,
} from '../../support/assessments';
import { buildSnapshot } from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

function renderList(assessments = []) {
  const props = { route: {}, navigation: { setParams: jest.fn() } };
  return renderWithSession(<AssessmentsScreen {...props} />, {
    user: buildAuthor(),
    seed: transaction => storeAssessments(transaction, assessments),
  });
}

test("totals the user's own assessments by follow-up", async () => {
  await renderList([
    buildAssessment({ followUp: 'interview' }),
    buildAssessment({ followUp: 'maybe' }),
    buildAssessment({ followUp: 'maybe' }),
    buildAssessment({ followUp: 'maybe', deleted: true }),
    buildAssessment({ followUp: 'maybe', recruiterId: 'colleague' }),
  ]);

  await waitFor(() =>
    expect(screen.root).toHaveTextContent(/3Met1Interview2Maybe/),
  );
});

test('does not report an empty list before the first pull', async () => {
  await renderList();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByText('No assessments yet.')).toBeNull();
});

test('shows no totals before the first pull', async () => {
  await renderList();

  await screen.findByText('Needs connection');
  expect(screen.root).toHaveTextContent(/–Met–Interview–Maybe/);
});

test('shows every row again after the search is cleared', async () => {
  await renderList([buildAssessment()]);
  await fireEventAsync.press(await screen.findByLabelText('Search'));
  await fireEventAsync.changeText(
    screen.getByLabelText('Search assessments'),
    'zebra',
  );

  await fireEventAsync.press(
    await screen.findByText('Clear search and filters'),
  );

  expect(await screen.findByText('Sam Okafor')).toBeOnTheScreen();
});

test('shows a new assessment after pull-to-refresh', async () => {
  const storedAssessment = buildAssessment();
  const { services, session } = await renderList([storedAssessment]);
  await screen.findByText('Sam Okafor');
  await act(() => session.syncEngine.waitUntilIdle());
  services.api.announce({ [`assessments:${storedAssessment.exhibitorId}`]: 1 });
  services.api.on('POST /assessments/sync', {
    body: buildSnapshot([buildAssessment({ walkUpName: 'Mei Larsen' })]),
  });

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Mei Larsen')).toBeOnTheScreen();
});

test('counts people, not assessments, in the team view', async () => {
  const jordan = { seekerCode: 'K7MQ4X', seeker: buildSeekerDetails() };
  await renderList([
    buildAssessment({ ...jordan, followUp: 'maybe' }),
    buildAssessment({
      ...jordan,
      followUp: 'interview',
      recruiterId: 'colleague',
    }),
    buildAssessment({ recruiterId: 'colleague' }),
  ]);

  await fireEventAsync.press(await screen.findByText('Whole team'));

  expect(screen.root).toHaveTextContent(/2Met1Interview0Maybe/);
});

test("points to the team's candidates when the user has none", async () => {
  await renderList([buildAssessment({ recruiterId: 'colleague' })]);
  await screen.findByText('Your team has met 1 candidate.');

  await fireEventAsync.press(screen.getByText('Show the whole team'));

  expect(await screen.findByText('Sam Okafor')).toBeOnTheScreen();
});

test('shows the date of a row from another day', async () => {
  await renderList([buildAssessment({ createdAt: '2020-03-04T18:00:00Z' })]);

  expect(await screen.findByText('· Mar 4')).toBeOnTheScreen();
});
