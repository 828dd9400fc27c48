import { profileSchema } from '../../../src/screens/account/profileSchema';

const resumeUrlSchema = profileSchema.shape.resumeUrl;

test.each([
  ['', null],
  ['example.org/@maya', 'https://example.org/@maya'],
  [' example.org/cv ', 'https://example.org/cv'],
  ['http://example.org/cv?id=1', 'http://example.org/cv?id=1'],
])('reads the résumé link %j as %j', (input, expected) => {
  expect(resumeUrlSchema.parse(input)).toBe(expected);
});

test.each([
  'my résumé',
  'resume',
  'file:///resume.pdf',
  'tel:5550100',
  'maya@example.org',
])('rejects the résumé link %j', input => {
  expect(resumeUrlSchema.safeParse(input).success).toBe(false);
});

test.each(['', '+1 512 555 0100', '(512) 555-0100 ext. 12', '020 7946 0018'])(
  'keeps the phone number %j as typed',
  input => {
    expect(profileSchema.shape.phone.parse(input)).toBe(input);
  },
);

test.each(['555', 'maya@example.org'])('rejects the phone number %j', input => {
  expect(profileSchema.shape.phone.safeParse(input).success).toBe(false);
});
