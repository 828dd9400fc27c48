import { fireEventAsync, render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { writeInviteRequests } from '../../../src/session/inviteRequestStorage';
import { buildFair, buildUser } from '../../support/factories';
import {
  createSignedInServices,
  createTestServices,
} from '../../support/testServices';

async function renderFilledForm() {
  const services = await createTestServices();
  services.api.on('GET /fairs', { body: [buildFair()] });
  services.api.on('POST /invite-requests', {
    status: 201,
    body: { id: 'request-1', status: 'pending' },
  });
  render(<App services={services} />);
  await fireEventAsync.press(
    await screen.findByText('Request Skip The Line invite'),
  );
  await fireEventAsync.changeText(
    await screen.findByLabelText('Full name'),
    'Dana Reyes',
  );
  await fireEventAsync.changeText(
    screen.getByLabelText('Work e-mail'),
    'dana@example.com',
  );
  await fireEventAsync.changeText(
    screen.getByLabelText('Organization'),
    'Cedar Ridge ISD',
  );
  return services;
}

async function pressButton(name: string) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}

test('shows the format error when the server rejects the e-mail', async () => {
  const { api } = await renderFilledForm();
  api.on('POST /invite-requests', {
    status: 422,
    body: {
      errorCode: 'validation_error',
      detail: 'Invalid.',
      fields: { email: 'Invalid.' },
    },
  });

  await pressButton('Send request');

  expect(
    await screen.findByText(/Enter a valid e-mail address/),
  ).toBeOnTheScreen();
});

test('shows the message of a refused request and keeps the typed text', async () => {
  const { api } = await renderFilledForm();
  api.on('POST /invite-requests', {
    status: 404,
    body: {
      errorCode: 'fair_not_found',
      detail: 'This fair does not exist.',
    },
  });

  await pressButton('Send request');

  expect(
    await screen.findByText('This fair does not exist.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Dana Reyes');
});

test('asks before discarding a typed request', async () => {
  await renderFilledForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('shows the stored status offline after a restart', async () => {
  const services = await renderFilledForm();
  await pressButton('Send request');
  await screen.findByText('Request received');
  screen.unmount();

  render(<App services={services} />);
  await fireEventAsync.press(
    await screen.findByText('Check your Skip The Line request'),
  );

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('leads from an approved request to Login with its address', async () => {
  const { api } = await renderFilledForm();
  api.on('GET /invite-requests/request-1', {
    body: { id: 'request-1', status: 'approved' },
  });
  await pressButton('Send request');
  await fireEventAsync.press(await screen.findByText('Check status'));

  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Sign in' }),
  );

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(
    'dana@example.com',
  );
});

test('repeats the id of a request whose response was lost', async () => {
  const { api } = await renderFilledForm();
  api.on('POST /invite-requests', () => Promise.reject(new Error('Lost')));
  await pressButton('Send request');
  await screen.findByText('Needs connection');

  await pressButton('Retry');

  await screen.findByText('Needs connection');
  const [first, retry] = api.requests.filter(
    ({ route }) => route === 'POST /invite-requests',
  );
  expect(first?.body.id).toBeDefined();
  expect(retry?.body).toEqual(first?.body);
});

test('shows each request of the signed-in address on another phone', async () => {
  const user = buildUser({ role: 'none', profile: null });
  const services = await createSignedInServices({ user, fair: null });
  const details = { email: user.email, organization: 'Cedar Ridge ISD' };
  services.api.on('GET /me/invite-requests', {
    body: [
      { id: 'fall', status: 'pending', fairName: 'Fall Fair', ...details },
      { id: 'spring', status: 'declined', fairName: 'Spring Fair', ...details },
    ],
  });
  render(<App services={services} />);

  await fireEventAsync.press(await screen.findByText(/Request or check/));

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Declined')).toBeOnTheScreen();
});

test('shows a repeated request and the pending one as one card', async () => {
  const user = buildUser({ role: 'none', profile: null });
  const services = await createSignedInServices({ user, fair: null });
  const request = {
    status: 'pending',
    email: user.email,
    organization: 'Cedar Ridge ISD',
    fairName: 'Fall Fair',
  } as const;
  await writeInviteRequests(services.keyValueStore, user.id, [
    { ...request, id: 'second' },
  ]);
  services.api.on('GET /invite-requests/second', {
    body: { id: 'second', status: 'approved' },
  });
  services.api.on('GET /me/invite-requests', {
    body: [{ ...request, id: 'first', status: 'approved' }],
  });
  render(<App services={services} />);

  await fireEventAsync.press(await screen.findByText(/Check your Skip/));

  expect(await screen.findAllByText('Approved')).toHaveLength(1);
});
