import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { MyDayScreen } from '../../../src/screens/myDay/MyDayScreen';
import { advanceMinute, pressButton, renderAt } from '../../support/myDay';
import { buildOffer } from '../../support/seekerInterviews';

afterEach(() => jest.useRealTimers());

describe('phases', () => {
  test('counts days in the time zone of the fair', async () => {
    // 11:00 PM on the day before in Chicago, and the fair's day in UTC.
    await renderAt(-600, <MyDayScreen route={{}} />);

    expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
  });

  test('moves on when the fair starts', async () => {
    await renderAt(-1, <MyDayScreen route={{}} />);
    await screen.findByText('In 1 min');

    await advanceMinute();

    expect(await screen.findByText('The fair is on')).toBeOnTheScreen();
  });

  test('moves on when the fair ends', async () => {
    await renderAt(419, <MyDayScreen route={{}} />);
    await screen.findByText('The fair is on');

    await advanceMinute();

    expect(await screen.findByText('The fair has ended')).toBeOnTheScreen();
  });
});

test('the QR code carries the busy slots that have not ended', async () => {
  await renderAt(45, <MyDayScreen route={{}} />, [
    buildOffer(0, { id: 'ended', status: 'accepted' }),
    buildOffer(2, { id: 'declined', status: 'declined' }),
    buildOffer(3, { id: 'accepted', status: 'accepted' }),
    buildOffer(11, { id: 'offered' }),
  ]);

  await pressButton('Show my code');

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(QRCode).props.value).toMatch(/&busy=3\.b$/),
  );
});
