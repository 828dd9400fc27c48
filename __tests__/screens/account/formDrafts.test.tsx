import { fireEventAsync, render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import type { User } from '../../../src/api/types';
import { buildRecruiter, buildUser } from '../../support/factories';
import { buildToken, createSignedInServices } from '../../support/testServices';

const MESSAGE = 'Where do I park?';

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function openFromMe(buttonName: RegExp) {
  await pressButton('My account');
  await pressButton(buttonName);
}

async function renderApp(user: User = buildUser()) {
  const services = await createSignedInServices({ user, fair: null });
  render(<App services={services} />);

  async function restart() {
    await screen.unmountAsync();
    render(<App services={services} />);
  }
  return { services, api: services.api, user, restart };
}

async function typeMessage(message = MESSAGE) {
  await fireEventAsync.changeText(
    await screen.findByLabelText('Message'),
    message,
  );
}

async function renderTypedMessage() {
  const app = await renderApp();
  await openFromMe(/Contact Us/);
  await typeMessage();
  return app;
}

async function expectEmptyMessageAfter(restart: () => Promise<void>) {
  await restart();
  await openFromMe(/Contact Us/);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
}

test('a message outlives the expiry of the token', async () => {
  const { api, user } = await renderTypedMessage();
  api.on('POST /feedback', {
    status: 401,
    body: { errorCode: 'token_expired', detail: 'Expired.' },
  });
  api.on('POST /auth/request-code', { status: 204 });
  api.on('POST /auth/verify', { body: { token: buildToken(user), user } });
  await pressButton('Send');

  await pressButton('Send my code');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Six-digit code'),
    '123456',
  );
  await openFromMe(/Contact Us/);

  expect(await screen.findByDisplayValue(MESSAGE)).toBeOnTheScreen();
});

test('a sent message does not come back', async () => {
  const { api, restart } = await renderTypedMessage();
  api.on('POST /feedback', { status: 201, body: {} });

  await pressButton('Send');
  await screen.findByText('Message sent');

  await expectEmptyMessageAfter(restart);
});

test('a discarded message does not come back', async () => {
  const { restart } = await renderTypedMessage();

  await pressButton('Back');
  await pressButton('Discard');

  await expectEmptyMessageAfter(restart);
});

test('a message keeps its id on a retry, and gets a new one when it is edited', async () => {
  const { api } = await renderTypedMessage();

  await pressButton('Send');
  await pressButton('Retry');
  await typeMessage('Where do I park a bus?');
  await pressButton('Retry');

  await screen.findByText('Needs connection');
  const [first, retry, edit] = api.requests
    .filter(({ route }) => route === 'POST /feedback')
    .map(({ body }) => body.id);
  expect([retry === first, edit === first]).toEqual([true, false]);
});

test('a restored profile edit is saved', async () => {
  const { restart } = await renderApp(buildRecruiter());
  await openFromMe(/Edit profile/);
  await fireEventAsync.changeText(
    await screen.findByLabelText('Full name'),
    'Dana Q. Reyes',
  );
  await restart();
  await openFromMe(/Edit profile/);
  await screen.findByText('We kept what you were typing last time.');

  await pressButton('Save');

  expect(await screen.findByText('Dana Q. Reyes')).toBeOnTheScreen();
});
