import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MyDayScreen } from '../../../src/screens/myDay/MyDayScreen';
import { SeekerBanners } from '../../../src/screens/myDay/SeekerBanners';
import { listStatuses, pressButton, renderAt } from '../../support/myDay';
import { buildOffer, receiveInterviews } from '../../support/seekerInterviews';

afterEach(() => jest.useRealTimers());

test('an offer accepted offline becomes the next interview', async () => {
  await renderAt(15, <MyDayScreen route={{}} />, [buildOffer(2)]);

  await pressButton('Accept Cedar Ridge');

  expect(
    await screen.findByText('Next interview · in 45 min'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Not confirmed yet')).toBeOnTheScreen();
});

test('a declined offer can be accepted after all', async () => {
  const { session } = await renderAt(15, <MyDayScreen route={{}} />, [
    buildOffer(2, { status: 'declined' }),
  ]);

  fireEvent.press(await screen.findByText('Cedar Ridge'));
  await pressButton('Accept instead');

  await waitFor(async () =>
    expect(await listStatuses(session)).toEqual(['accepted']),
  );
});

test('a declined offer cannot be accepted once its slot is taken', async () => {
  await renderAt(15, <MyDayScreen route={{}} />, [
    buildOffer(2, { status: 'declined' }),
    buildOffer(2, {
      id: 'other',
      exhibitorId: 'lakeview',
      exhibitorName: 'Lakeview',
    }),
  ]);

  fireEvent.press(await screen.findByText('Cedar Ridge'));

  expect(
    await screen.findByText(/You have Lakeview at this time/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Accept instead')).toBeNull();
});

test('an offer that has ended takes no answer', async () => {
  await renderAt(120, <MyDayScreen route={{}} />, [buildOffer(2)]);

  expect(await screen.findByText('Not answered')).toBeOnTheScreen();
  expect(screen.queryByText('Accept')).toBeNull();
});

test('an unsent answer does not hide a move', async () => {
  const { session } = await renderAt(15, <MyDayScreen route={{}} />, [
    buildOffer(2),
  ]);
  await pressButton('Accept Cedar Ridge');
  await screen.findByText('Not confirmed yet');

  await receiveInterviews(session, [buildOffer(4)]);

  expect(
    await screen.findByText(/You accepted the old time/),
  ).toBeOnTheScreen();
});

describe('an answer that the server rejects', () => {
  async function acceptDeclinedOffer(element = <MyDayScreen route={{}} />) {
    await renderAt(15, element, [buildOffer(2, { status: 'declined' })], {
      configureApi: api =>
        api.on('PUT /interviews', {
          body: {
            results: [
              {
                id: 'interview',
                status: 'rejected',
                item: null,
                errorCode: 'slot_taken',
                detail: 'That time is no longer free.',
              },
            ],
          },
        }),
    });
    fireEvent.press(await screen.findByText('Cedar Ridge'));
    await pressButton('Accept instead');
    await screen.findAllByText('Your answer didn’t go through');
  }

  test('is listed with the reason', async () => {
    await acceptDeclinedOffer();

    expect(
      screen.getByText(/^Cedar Ridge, 10:00.*That time is no longer free/),
    ).toBeOnTheScreen();
  });

  test('leaves the earlier answer in the schedule', async () => {
    await acceptDeclinedOffer();

    expect(screen.getByText('Declined')).toBeOnTheScreen();
    expect(screen.queryByText(/Next interview/)).toBeNull();
  });

  test('is announced in a banner', async () => {
    await acceptDeclinedOffer(
      <>
        <MyDayScreen route={{}} />
        <SeekerBanners />
      </>,
    );

    expect(screen.getByLabelText('Dismiss notification')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await acceptDeclinedOffer();

    await pressButton('Dismiss: Your answer didn’t go through');

    await waitFor(() => expect(screen.queryByText('Updates')).toBeNull());
  });
});
