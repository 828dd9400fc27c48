import { profileSchema } from '../../../src/screens/account/profileSchema';

const resumeUrlSchema = profileSchema.shape.resumeUrl;

test.each([
  ['', null],
  [' example.org/cv ', 'https://example.org/cv'],
  ['http://example.org/cv?id=1', 'http://example.org/cv?id=1'],
])('reads the résumé link %j as %j', (input, expected) => {
  expect(resumeUrlSchema.parse(input)).toBe(expected);
});

test.each(['my résumé', 'resume', 'file:///resume.pdf', 'tel:5550100'])(
  'rejects the résumé link %j',
  input => {
    expect(resumeUrlSchema.safeParse(input).success).toBe(false);
  },
);
