import { ApiError } from '../../src/api/ApiError';

test('the message of a validation error has no API field name', () => {
  const error = new ApiError(422, {
    errorCode: 'validation_failed',
    detail: 'email: Enter a valid e-mail address.',
    fields: { email: 'Enter a valid e-mail address' },
  });

  expect(error.message).toBe('Enter a valid e-mail address.');
});
