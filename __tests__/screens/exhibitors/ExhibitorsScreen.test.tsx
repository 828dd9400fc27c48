import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { ExhibitorAvatar } from '../../../src/screens/exhibitors/ExhibitorAvatar';
import { ExhibitorsScreen } from '../../../src/screens/exhibitors/ExhibitorsScreen';
import {
  buildExhibitor,
  buildSnapshot,
  buildUser,
  FAIR_ID,
} from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

// Each row renders one avatar, so its calls count the row's renders.
jest.mock('../../../src/screens/exhibitors/ExhibitorAvatar', () => ({
  ExhibitorAvatar: jest.fn(() => null),
}));

const EXHIBITORS = [
  buildExhibitor({ name: 'Alder', subjects: ['Math'], openPositions: 3 }),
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
  const { api } = await renderScreen(buildUser());
  api.announce({ [`exhibitors:${FAIR_ID}`]: 1 });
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

  expect(screen.getAllByText(/Good match/)).toHaveLength(1);
  expect(screen.getByRole('button', { name: /Alder/ })).toHaveTextContent(
    /3 positions.*Good match: Math/,
  );
});

test.each(['Regions', 'Type'])(
  'filter %s, with fewer than two values, is hidden',
  async name => {
    await renderScreen();

    expect(screen.getByRole('button', { name: 'Subjects' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name })).toBeNull();
  },
);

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

test('results for a misspelled name are labelled', async () => {
  await renderScreen();

  fireEvent.changeText(screen.getByLabelText('Search exhibitors'), 'brich');

  expect(
    await screen.findByText(/Showing similar spellings/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Birch')).toBeOnTheScreen();
});

test('a list of bare names shows no type, booth or sort', async () => {
  const exhibitors = ['Alder', 'Birch'].map(name =>
    buildExhibitor({ name, type: 'other' }),
  );
  await renderWithSession(<ExhibitorsScreen />, { catalog: { exhibitors } });

  const row = await screen.findByRole('button', { name: /Alder/ });

  expect(row).toHaveTextContent('Alder');
  expect(screen.queryByRole('button', { name: /Sort by/ })).toBeNull();
});

test('the subject filter lists the seeker’s own subject first', async () => {
  const user = buildUser();
  user.profile.certArea = 'Mathematics';
  await renderScreen(user);

  await userEvent.press(screen.getByRole('button', { name: 'Subjects' }));

  const chips = await screen.findAllByLabelText(/, [12] exhibitors?$/);
  expect(chips.map(chip => chip.props.accessibilityLabel)).toEqual([
    'Math, 1 exhibitor',
    'Art, 2 exhibitors',
  ]);
});

describe('a seeker with no certification area', () => {
  function renderForNewSeeker() {
    const user = buildUser();
    user.profile.certArea = '';
    return renderScreen(user);
  }

  test('picks subjects and sees their matches first', async () => {
    await renderForNewSeeker();

    await userEvent.press(
      await screen.findByRole('button', { name: /What do you teach/ }),
    );
    await userEvent.press(screen.getByRole('checkbox', { name: 'Art' }));
    await userEvent.press(
      screen.getByRole('button', { name: 'Show my matches' }),
    );

    expect(await screen.findAllByText('Good match: Art')).toHaveLength(2);
    expect(
      await screen.findByLabelText('Sort by Best match'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('What do you teach?')).toBeNull();
  });

  test('can dismiss the question', async () => {
    await renderForNewSeeker();

    await userEvent.press(
      await screen.findByRole('button', { name: 'Not now' }),
    );

    await waitFor(() =>
      expect(screen.queryByText('What do you teach?')).toBeNull(),
    );
  });
});
