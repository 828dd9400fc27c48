import { screen } from '@testing-library/react-native';

import { SeekerBanners } from '../../../src/screens/myDay/SeekerBanners';
import { advanceMinute, pressButton, renderAt } from '../../support/myDay';
import { buildOffer, receiveInterviews } from '../../support/seekerInterviews';

afterEach(() => jest.useRealTimers());

test('announces a cancellation', async () => {
  const { session } = await renderAt(15, <SeekerBanners />, [buildOffer(2)]);

  await receiveInterviews(session, [
    buildOffer(2, { status: 'canceled', cancelReason: 'by_recruiter' }),
  ]);

  expect(await screen.findByText('Interview canceled')).toBeOnTheScreen();
});

test('names the new location of a move', async () => {
  const { session } = await renderAt(15, <SeekerBanners />, [buildOffer(2)]);

  await receiveInterviews(session, [buildOffer(4, { location: 'Room B' })]);

  expect(await screen.findByText(/to 11:00.* · Room B\./)).toBeOnTheScreen();
});

test('does not announce an offer that has ended', async () => {
  const { session } = await renderAt(120, <SeekerBanners />, [buildOffer(9)]);

  await receiveInterviews(session, [
    buildOffer(2, { id: 'ended' }),
    buildOffer(6, { id: 'open', exhibitorName: 'Lakeview' }),
  ]);

  expect(await screen.findByText(/^Lakeview/)).toBeOnTheScreen();
  expect(screen.queryByText(/Cedar Ridge/)).toBeNull();
});

test('of a first pull, announces only the offers made since the app opened', async () => {
  const { session } = await renderAt(15, <SeekerBanners />);
  await advanceMinute();

  await receiveInterviews(session, [
    buildOffer(2),
    buildOffer(3, {
      id: 'new',
      exhibitorName: 'Lakeview',
      updatedAt: new Date().toISOString(),
    }),
  ]);

  expect(await screen.findByText(/^Lakeview/)).toBeOnTheScreen();
  expect(screen.queryByText(/Cedar Ridge/)).toBeNull();
});

test('reminds ten minutes before an accepted interview', async () => {
  await renderAt(49, <SeekerBanners />, [
    buildOffer(2, { status: 'accepted' }),
  ]);
  expect(screen.queryByRole('alert')).toBeNull();

  await advanceMinute();

  expect(await screen.findByText('Interview in 10 minutes')).toBeOnTheScreen();
});

test('does not repeat a dismissed reminder', async () => {
  await renderAt(51, <SeekerBanners />, [
    buildOffer(2, { status: 'accepted' }),
  ]);
  await pressButton('Dismiss notification');

  await advanceMinute();

  expect(screen.queryByText(/Interview in/)).toBeNull();
});
