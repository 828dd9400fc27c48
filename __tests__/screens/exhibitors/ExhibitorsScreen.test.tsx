import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ExhibitorAvatar } from '../../../src/screens/exhibitors/ExhibitorAvatar';
import { ExhibitorsScreen } from '../../../src/screens/exhibitors/ExhibitorsScreen';
import {
  buildExhibitor,
  buildSnapshot,
  buildUser,
  FAIR_ID,
} from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';
import { buildToken } from '../../support/testServices';

// Each row renders one avatar, so its calls count the row's renders.
jest.mock('../../../src/screens/exhibitors/ExhibitorAvatar', () => ({
  ExhibitorAvatar: jest.fn(() => null),
}));

const EXHIBITORS = [
  buildExhibitor({ name: 'Alder', subjects: ['Math'] }),
  buildExhibitor({ name: 'Birch', subjects: ['Art'] }),
  buildExhibitor({ name: 'Cedar', subjects: ['Art'] }),
];

async function renderScreen(user = buildUser()) {
  const result = await renderWithSession(<ExhibitorsScreen />, {
    user,
    catalog: { exhibitors: EXHIBITORS },
  });
  await screen.findByText('Cedar');
  return result;
}

test('starring renders one row again', async () => {
  await renderScreen();
  jest.mocked(ExhibitorAvatar).mockClear();

  await userEvent.press(
    screen.getByRole('checkbox', { name: 'Favorite Birch' }),
  );
  await screen.findByRole('checkbox', {
    name: 'Favorite Birch',
    checked: true,
  });

  const renderedNames = jest
    .mocked(ExhibitorAvatar)
    .mock.calls.map(([props]) => props.exhibitor.name);
  expect(renderedNames).toEqual(['Birch']);
});

test('pull-to-refresh shows an exhibitor that the organizer added', async () => {
  const user = buildUser();
  const { api } = await renderScreen(user);
  api.on('POST /auth/refresh', { body: { token: buildToken(user), user } });
  api.on(`GET /fairs/${FAIR_ID}/exhibitors`, {
    body: buildSnapshot([...EXHIBITORS, buildExhibitor({ name: 'Aspen' })]),
  });

  fireEvent(screen.getByTestId('exhibitor-list'), 'refresh');

  expect(await screen.findByText('Aspen')).toBeOnTheScreen();
});

test('only exhibitors that fit the profile are marked "Good match"', async () => {
  const user = buildUser();
  user.profile.certArea = 'Secondary Mathematics';

  await renderScreen(user);

  expect(screen.getAllByText('Good match')).toHaveLength(1);
  expect(screen.getByRole('button', { name: /Alder/ })).toHaveTextContent(
    /Good match/,
  );
});

test('a filter with no values is hidden', async () => {
  await renderScreen();

  expect(screen.getByRole('button', { name: 'Subjects' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Regions' })).toBeNull();
});

test('pressing a selected value’s chip removes that filter', async () => {
  await renderScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Subjects' }));
  await userEvent.press(
    await screen.findByRole('checkbox', { name: 'Art, 2 exhibitors' }),
  );
  await userEvent.press(
    await screen.findByRole('button', { name: 'Show 2 exhibitors' }),
  );

  await userEvent.press(
    await screen.findByRole('button', { name: 'Remove filter Art' }),
  );

  expect(await screen.findByText('3 exhibitors')).toBeOnTheScreen();
});

test('a search with no results offers to clear it', async () => {
  await renderScreen();
  fireEvent.changeText(screen.getByLabelText('Search exhibitors'), 'zzz');

  await userEvent.press(
    await screen.findByRole('button', { name: 'Clear search and filters' }),
  );

  expect(await screen.findByText('3 exhibitors')).toBeOnTheScreen();
});
