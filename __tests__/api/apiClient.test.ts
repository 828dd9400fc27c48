import { FakeKeyValueStore } from '../../dev/standIns/FakeKeyValueStore';
import { createApiClient } from '../../src/api/apiClient';
import { getErrorMessage } from '../../src/api/ApiError';
import { ServerClock } from '../../src/api/ServerClock';
import { FakeApi, type FakeResponse } from '../support/FakeApi';

function sendRequest(response: FakeResponse) {
  new FakeApi().on('GET /resource', response);
  const client = createApiClient({
    baseUrl: 'http://127.0.0.1',
    clock: new ServerClock(new FakeKeyValueStore()),
    onResponse: jest.fn(),
    onConnectionFailure: jest.fn(),
  });
  return client.get('/resource');
}

const body = { errorCode: 'example_code', detail: 'The server explains.' };

test("an error carries the server's code and message", async () => {
  await expect(sendRequest({ status: 409, body })).rejects.toMatchObject({
    status: 409,
    errorCode: 'example_code',
    message: 'The server explains.',
  });
});

test.each([
  [401, true],
  [408, true],
  [429, true],
  [500, true],
  [503, true],
  [403, false],
  [404, false],
  [413, false],
  [422, false],
])('status %i has isRetryable %s', async (status, isRetryable) => {
  await expect(sendRequest({ status, body })).rejects.toMatchObject({
    isRetryable,
  });
});

test.each([
  ['a 200 that is not a JSON object', { status: 200, body: '<html></html>' }],
  ['a 401 that is not JSON', { status: 401, body: '<html></html>' }],
  [
    "a 403 with another service's JSON",
    { status: 403, body: { message: 'Blocked' } },
  ],
])('%s is a connection error', async (_, response) => {
  await expect(sendRequest(response)).rejects.toMatchObject({
    status: null,
    isRetryable: true,
    message: 'Needs connection',
  });
});

test('a 204 with no body succeeds', async () => {
  await expect(sendRequest({ status: 204 })).resolves.toMatchObject({
    status: 204,
  });
});

test('getErrorMessage hides the text of an unexpected error', () => {
  expect(getErrorMessage(new Error('Failed query: select'))).toBe(
    'Something went wrong. Please try again.',
  );
});
