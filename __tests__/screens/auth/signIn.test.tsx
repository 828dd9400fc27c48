import {
  act,
  fireEventAsync,
  render,
  screen,
} from '@testing-library/react-native';

import { App } from '../../../App';
import { buildUser } from '../../support/factories';
import { buildToken, createTestServices } from '../../support/testServices';

async function renderLogin() {
  const services = await createTestServices();
  services.api.on('POST /auth/request-code', { status: 204 });
  render(<App services={services} />);
  await screen.findByLabelText('E-mail');
  return services;
}

async function submitEmail(email: string) {
  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), email);
  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Send my code' }),
  );
}

async function renderCodeScreen() {
  const services = await renderLogin();
  await submitEmail('maya@example.com');
  await screen.findByLabelText('Six-digit code');
  return services;
}

afterEach(() => jest.useRealTimers());

test('sends the address trimmed and in lower case', async () => {
  const { api } = await renderLogin();

  await submitEmail('  Maya@Example.com ');

  await screen.findByLabelText('Six-digit code');
  expect(api.requests).toMatchObject([{ body: { email: 'maya@example.com' } }]);
});

test('sends nothing for a malformed address', async () => {
  const { api } = await renderLogin();

  await submitEmail('maya@');

  expect(
    await screen.findByText(/Enter a valid e-mail address/),
  ).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('still offers the code screen when new codes are rate limited', async () => {
  const { api } = await renderLogin();
  api.on('POST /auth/request-code', {
    status: 429,
    body: { errorCode: 'rate_limited', detail: 'Too many codes.' },
  });
  await submitEmail('maya@example.com');

  await fireEventAsync.press(
    await screen.findByRole('button', {
      name: 'Enter a code I already received',
    }),
  );

  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});

test('signs in with a pasted code that contains spaces', async () => {
  const { api, tokenStore } = await renderCodeScreen();
  const user = buildUser();
  const token = buildToken(user);
  api.on('POST /auth/verify', { body: { token, user } });

  await fireEventAsync.changeText(
    screen.getByLabelText('Six-digit code'),
    ' 123 456\n',
  );

  await screen.findByText('Choose your fair');
  expect(api.requests[1]?.body).toEqual({
    id: expect.any(String),
    email: 'maya@example.com',
    code: '123456',
  });
  expect(await tokenStore.getToken()).toBe(token);
});

test('clears a rejected code and shows the reason', async () => {
  const { api } = await renderCodeScreen();
  api.on('POST /auth/verify', {
    status: 401,
    body: { errorCode: 'code_invalid', detail: 'That code is wrong.' },
  });

  await fireEventAsync.changeText(
    screen.getByLabelText('Six-digit code'),
    '123456',
  );

  expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('keeps the code when the request gets no response', async () => {
  await renderCodeScreen();

  await fireEventAsync.changeText(
    screen.getByLabelText('Six-digit code'),
    '123456',
  );

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});

test('repeats the request id when it retries a code', async () => {
  const { api } = await renderCodeScreen();
  await fireEventAsync.changeText(
    screen.getByLabelText('Six-digit code'),
    '123456',
  );

  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Retry' }),
  );

  await screen.findByText('Needs connection');
  const [, first, retry] = api.requests;
  expect(retry?.body).toEqual(first?.body);
});

test('shows a refused address beside its field', async () => {
  const { api } = await renderLogin();
  api.on('POST /auth/request-code', {
    status: 422,
    body: { errorCode: 'address_refused', detail: 'No such mailbox.' },
  });

  await submitEmail('maya@example.com');

  expect(await screen.findByText('No such mailbox.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Six-digit code')).not.toBeOnTheScreen();
});

describe('a queued code', () => {
  async function renderQueuedCode(laterStatus: string) {
    const { api } = await renderLogin();
    const delivery = { id: 'd1', status: 'queued' };
    api.on('POST /auth/request-code', { status: 202, body: delivery });
    api.on('GET /auth/code-deliveries/d1', {
      body: { ...delivery, status: laterStatus },
    });
    await submitEmail('maya@example.com');
  }

  test('is explained, with no offer to resend', async () => {
    await renderQueuedCode('queued');

    expect(await screen.findByText(/waiting to be sent/)).toBeOnTheScreen();
    expect(screen.queryByText(/Resend code/)).not.toBeOnTheScreen();
  });

  test('turns into the usual screen once it is sent', async () => {
    await renderQueuedCode('sent');

    expect(await screen.findByText(/code we sent to/)).toBeOnTheScreen();
  });

  test('leads back to the address when it bounces', async () => {
    await renderQueuedCode('bounced');

    await fireEventAsync.press(
      await screen.findByRole('button', { name: 'Correct the address' }),
    );

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'maya@example.com',
    );
  });

  test('can be resent when it expires unsent', async () => {
    await renderQueuedCode('expired');

    expect(await screen.findByText(/Ask for a new code/)).toBeOnTheScreen();
    expect(screen.getByText(/Resend code/)).toBeOnTheScreen();
  });
});

test('offers a resend after the countdown, then counts down again', async () => {
  await renderLogin();
  jest.useFakeTimers();
  await submitEmail('maya@example.com');
  await screen.findByText('Resend code in 0:30');

  act(() => jest.advanceTimersByTime(30_000));
  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Resend code' }),
  );

  expect(await screen.findByText('Resend code in 0:30')).toBeOnTheScreen();
});
