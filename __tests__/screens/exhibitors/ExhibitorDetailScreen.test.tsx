import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { storeFavorites } from '../../../src/db/favoriteRepository';
import { ExhibitorDetailScreen } from '../../../src/screens/exhibitors/ExhibitorDetailScreen';
import {
  BASE_TIMESTAMP,
  buildBooth,
  buildExhibitor,
  buildFloorPlan,
  buildSnapshot,
  buildUser,
  FAIR_ID,
} from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

const Stack = createNativeStackNavigator();

async function renderDetail(exhibitorId, options) {
  const result = await renderWithSession(
    <Stack.Navigator>
      <Stack.Screen
        name="ExhibitorDetail"
        component={ExhibitorDetailScreen}
        initialParams={{ exhibitorId }}
      />
    </Stack.Navigator>,
    options,
  );
  await screen.findAllByRole('heading');
  await waitFor(() => expect(result.session.queryClient.isFetching()).toBe(0));
  return result;
}

function renderExhibitor(exhibitor, catalog = {}, options = {}) {
  return renderDetail(exhibitor.id, {
    catalog: { exhibitors: [exhibitor], ...catalog },
    ...options,
  });
}

function queryMapButton() {
  return screen.queryByRole('button', { name: 'Show on map' });
}

test('an exhibitor with no booth says so and has no map button', async () => {
  await renderExhibitor(buildExhibitor(), { floorPlan: buildFloorPlan() });

  expect(screen.getByText('Booth to be announced')).toBeOnTheScreen();
  expect(queryMapButton()).toBeNull();
});

test('a booth with no position shows its label and no map button', async () => {
  const booth = buildBooth({ label: 'D7', x: null, y: null });

  await renderExhibitor(buildExhibitor({ boothId: booth.id }), {
    booths: [booth],
    floorPlan: buildFloorPlan(),
  });

  expect(screen.getByText('D7')).toBeOnTheScreen();
  expect(queryMapButton()).toBeNull();
});

test('starting salary and incentives show when given', async () => {
  await renderExhibitor(
    buildExhibitor({ startingSalary: 48_500, incentives: ['Signing bonus'] }),
  );

  expect(screen.getByText('$48,500')).toBeOnTheScreen();
  expect(screen.getByText('Signing bonus')).toBeOnTheScreen();
});

test('the application link opens', async () => {
  const applicationUrl = 'https://jobs.example.org/apply';
  const { services } = await renderExhibitor(
    buildExhibitor({ applicationUrl }),
  );

  await userEvent.press(screen.getByRole('button', { name: 'Apply online' }));

  expect(services.linking.openedUrls).toEqual([applicationUrl]);
});

test('the contact address opens an e-mail', async () => {
  const contactEmail = 'jobs@example.org';
  const { services } = await renderExhibitor(buildExhibitor({ contactEmail }));

  await userEvent.press(screen.getByText(contactEmail));

  expect(services.linking.openedUrls).toEqual(['mailto:jobs@example.org']);
});

test('the subjects and grades that fit the profile are marked', async () => {
  const user = buildUser();
  user.profile = { ...user.profile, certArea: 'Math', gradePrefs: ['Middle'] };
  const exhibitor = buildExhibitor({
    subjects: ['Art', 'Math'],
    gradeLevels: ['Elementary', 'Middle'],
  });

  await renderExhibitor(exhibitor, {}, { user });

  const marks = screen.getAllByLabelText(/fits your profile/);
  expect(marks.map(mark => mark.props['aria-label'])).toEqual([
    'Middle, fits your profile',
    'Math, fits your profile',
  ]);
});

test('marking a favorite visited shows progress and the next stop', async () => {
  const booths = [buildBooth({ label: 'A1' }), buildBooth({ label: 'A2' })];
  const exhibitors = booths.map(({ id, label }) =>
    buildExhibitor({ name: `School ${label}`, boothId: id }),
  );
  const favorites = exhibitors.map(({ id }) => ({
    exhibitorId: id,
    isFavorite: true,
    updatedAt: BASE_TIMESTAMP,
  }));
  await renderDetail(exhibitors[0].id, {
    catalog: { exhibitors, booths },
    seed: transaction => storeFavorites(transaction, favorites),
  });

  await userEvent.press(screen.getByRole('checkbox', { name: /Visited/ }));

  expect(await screen.findByText(/1 of 2 visited/)).toBeOnTheScreen();
  expect(screen.getByText('Next stop: School A2')).toBeOnTheScreen();
});

test('a withdrawn exhibitor is explained', async () => {
  await renderDetail('withdrawn-exhibitor-id', {});

  expect(screen.getByText('Exhibitor no longer listed')).toBeOnTheScreen();
});

test('an announced exhibitor is not "no longer listed" while it downloads', async () => {
  const exhibitor = buildExhibitor({ name: 'Aspen Academy' });
  const { api, session } = await renderDetail(exhibitor.id, {});
  let respond;
  api.on(
    `GET /fairs/${FAIR_ID}/exhibitors`,
    () => new Promise(resolve => (respond = resolve)),
  );
  api.announce({ [`exhibitors:${FAIR_ID}`]: 1 });

  await act(() => session.syncEngine.poll());

  await waitFor(() =>
    expect(screen.queryByText('Exhibitor no longer listed')).toBeNull(),
  );
  await act(async () => respond({ body: buildSnapshot([exhibitor]) }));
  expect(await screen.findByText('Aspen Academy')).toBeOnTheScreen();
});

test('pull-to-refresh shows the organizer’s edit', async () => {
  const exhibitor = buildExhibitor();
  const { api } = await renderExhibitor(exhibitor);
  api.announce({ [`exhibitors:${exhibitor.fairId}`]: 1 });
  api.on(`GET /fairs/${exhibitor.fairId}/exhibitors`, {
    body: buildSnapshot([{ ...exhibitor, description: 'Now hiring' }]),
  });

  fireEvent(screen.getByText('About'), 'refresh');

  expect(await screen.findByText('Now hiring')).toBeOnTheScreen();
});
