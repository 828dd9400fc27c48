import { buildMailtoUrl } from '../../src/utils/mailtoUrl';

test('keeps reserved characters inside their mailto parameter', () => {
  const draft = { subject: 'A&M Fair', message: 'Hello?\n&bcc=x@example.org' };

  const url = new URL(buildMailtoUrl('jobs@example.org', draft));

  expect(Object.fromEntries(url.searchParams)).toEqual({
    subject: 'A&M Fair',
    body: 'Hello?\r\n&bcc=x@example.org',
  });
});

test('encodes the address, so that it cannot add a parameter', () => {
  expect(buildMailtoUrl('a?cc=b@example.org')).toBe(
    'mailto:a%3Fcc%3Db@example.org',
  );
});
