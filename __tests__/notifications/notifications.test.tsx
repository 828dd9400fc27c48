import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { NewNotificationsBanner } from '../../src/notifications/NewNotificationsBanner';
import { NotificationsScreen } from '../../src/screens/account/NotificationsScreen';
import { FAIR_ID } from '../support/factories';
import { renderWithSession } from '../support/renderWithSession';

function buildNotification(title: string) {
  return {
    id: title,
    fairId: FAIR_ID,
    title,
    body: 'Details',
    targetType: 'none',
    targetId: null,
    sentAt: new Date().toISOString(),
  };
}

/** Returns a function that makes `titles` the fair's notifications. */
async function renderBanner() {
  const { api, session } = await renderWithSession(<NewNotificationsBanner />);
  return async (...titles: string[]) => {
    api.announce({}, titles.map(buildNotification));
    await act(() => session.syncEngine.sync());
  };
}

test('a backlog is one banner', async () => {
  const deliverNotifications = await renderBanner();

  await deliverNotifications('Doors open', 'Lunch', 'Doors close');

  expect(await screen.findByText('3 new notifications')).toBeOnTheScreen();
});

test('a deleted notification leaves the banner', async () => {
  const deliverNotifications = await renderBanner();
  await deliverNotifications('Sent by mistake', 'Lunch');
  await screen.findByText('2 new notifications');

  await deliverNotifications('Lunch');

  expect(await screen.findByText('Lunch')).toBeOnTheScreen();
});

test('a dismissed backlog does not return with the next notification', async () => {
  const deliverNotifications = await renderBanner();
  await deliverNotifications('Doors open', 'Lunch');
  fireEvent.press(await screen.findByLabelText('Dismiss notification'));

  await deliverNotifications('Doors open', 'Lunch', 'Doors close');

  expect(await screen.findByText('Doors close')).toBeOnTheScreen();
});

test('pull-to-refresh fetches the notifications', async () => {
  const { api } = await renderWithSession(<NotificationsScreen />);
  await screen.findByText('No notifications yet.');
  api.announce({}, [buildNotification('Doors open')]);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Doors open')).toBeOnTheScreen();
});
