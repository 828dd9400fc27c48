import { render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { buildFair, buildUser } from '../../support/factories';
import { createSignedInServices } from '../../support/testServices';

async function createNewUserServices() {
  const user = buildUser({ role: 'none', profile: null });
  const services = await createSignedInServices({ user, fair: null });
  services.api.on('PATCH /me', {
    body: buildUser({ ...user, role: 'seeker' }),
  });
  return services;
}

test('makes the user a seeker when only a past fair has recruiter access', async () => {
  const services = await createNewUserServices();
  services.api.announce({ fairs: 1 });
  services.api.on('GET /fairs', {
    body: [
      buildFair({
        startsAt: '2020-01-01T09:00:00Z',
        endsAt: '2020-01-01T15:00:00Z',
      }),
    ],
  });

  render(<App services={services} />);

  expect(await screen.findByText('Choose your fair')).toBeOnTheScreen();
});

test('leaves the choice to the user when the fairs cannot be fetched', async () => {
  const services = await createNewUserServices();

  render(<App services={services} />);

  expect(await screen.findByText('Job seeker')).toBeOnTheScreen();
  expect(services.api.requests.map(({ route }) => route)).not.toContain(
    'PATCH /me',
  );
});

test('shows the choice with the error when the automatic role change fails', async () => {
  const services = await createNewUserServices();
  services.api.announce({ fairs: 1 });
  services.api.on('GET /fairs', { body: [] });
  services.api.on('PATCH /me', {
    status: 503,
    body: { errorCode: 'unavailable', detail: 'Try again shortly.' },
  });

  render(<App services={services} />);

  expect(await screen.findByText('Try again shortly.')).toBeOnTheScreen();
  expect(screen.getByText('Job seeker')).toBeOnTheScreen();
});
