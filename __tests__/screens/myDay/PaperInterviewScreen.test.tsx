import { fireEvent, screen } from '@testing-library/react-native';

import { listSeekerInterviews } from '../../../src/db/seekerInterviewQueries';
import { PaperInterviewScreen } from '../../../src/screens/myDay/paper/PaperInterviewScreen';
import { listStatuses, pressButton, renderAt } from '../../support/myDay';
import { buildOffer } from '../../support/seekerInterviews';

afterEach(() => jest.useRealTimers());

const paperEntry = buildOffer(2, { isPrivate: true, status: 'accepted' });

function renderForm(interviews, params?) {
  return renderAt(
    15,
    <PaperInterviewScreen
      navigation={{ goBack: jest.fn() }}
      route={{ params }}
    />,
    interviews,
  );
}

async function submitForm(exhibitorName, time) {
  await pressButton('Exhibitor: Choose an exhibitor');
  fireEvent.press(await screen.findByText(exhibitorName));
  fireEvent.press(screen.getByRole('radio', { name: time }));
  await pressButton('Save');
}

test('is saved as private', async () => {
  const { session } = await renderForm([]);

  await submitForm('Lakeview', /10:00/);

  await screen.findByText('Interview saved.');
  expect(await listSeekerInterviews(session.database.reader)).toMatchObject([
    {
      interview: {
        exhibitorId: 'lakeview',
        isPrivate: true,
        startsAt: paperEntry.startsAt,
      },
    },
  ]);
});

test('names the interview that it clashes with', async () => {
  await renderForm([buildOffer(2)]);

  await submitForm('Lakeview', /10:00/);

  expect(await screen.findByText(/clashes with Cedar Ridge/)).toBeOnTheScreen();
});

test('is refused as a second one with the same exhibitor', async () => {
  await renderForm([paperEntry]);

  await submitForm('Cedar Ridge', /11:00/);

  expect(
    await screen.findByText(/already added an interview/),
  ).toBeOnTheScreen();
});

test('keeps its id when it is edited', async () => {
  const { session } = await renderForm([paperEntry], {
    interviewId: paperEntry.id,
  });

  fireEvent.changeText(
    await screen.findByLabelText('Location (optional)'),
    'Room 2',
  );
  await pressButton('Save');

  await screen.findByText('Interview saved.');
  expect(await listSeekerInterviews(session.database.reader)).toMatchObject([
    { interview: { id: paperEntry.id, location: 'Room 2' } },
  ]);
});

test('can be removed', async () => {
  const { session } = await renderForm([paperEntry], {
    interviewId: paperEntry.id,
  });

  await pressButton('Remove interview');
  await pressButton('Remove');

  await screen.findByText('Interview removed.');
  expect(await listStatuses(session)).toEqual([]);
});
