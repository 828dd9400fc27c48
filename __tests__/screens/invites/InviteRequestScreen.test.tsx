import { fireEventAsync, render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { buildFair } from '../../support/factories';
import { createTestServices } from '../../support/testServices';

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

test('shows the message of a duplicate request and keeps the typed text', async () => {
  const { api } = await renderFilledForm();
  api.on('POST /invite-requests', {
    status: 409,
    body: {
      errorCode: 'invite_request_pending',
      detail: 'A request is already pending.',
    },
  });

  await pressButton('Send request');

  expect(
    await screen.findByText('A request is already pending.'),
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

test('leads from an approved request to Login with the address and the invite field', async () => {
  const { api } = await renderFilledForm();
  api.on('GET /invite-requests/request-1', {
    body: { id: 'request-1', status: 'approved' },
  });
  await pressButton('Send request');

  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Enter invite code' }),
  );

  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'dana@example.com',
  );
});
