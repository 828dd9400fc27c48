import { buildMailtoUrl } from '../../../src/screens/notes/thankYouDraft';

test('keeps reserved characters inside their mailto parameter', () => {
  const draft = { subject: 'A&M Fair', message: 'Hello?\n&bcc=x@example.org' };

  const url = new URL(buildMailtoUrl('jobs@example.org', draft));

  expect(Object.fromEntries(url.searchParams)).toEqual({
    subject: 'A&M Fair',
    body: 'Hello?\r\n&bcc=x@example.org',
  });
});
