import { buildAssessLink, parseAssessLink } from '../../src/utils/profileCode';

test.each(['José Nguyễn', 'A&B = C? #1 + 100%'])(
  'reads back the link for the name "%s"',
  name => {
    const params = { profileCode: 'K7MQ4X', name, fairId: 'fair-1' };

    expect(parseAssessLink(buildAssessLink(params))).toEqual(params);
  },
);

test('shortens a long name by whole characters', () => {
  const link = buildAssessLink({
    profileCode: 'K7MQ4X',
    name: '𠮷'.repeat(50),
  });

  expect(parseAssessLink(link)?.name).toBe('𠮷'.repeat(6));
});

test('accepts a link with no query', () => {
  expect(parseAssessLink('fairplanner://assess')).toEqual({
    profileCode: '',
    name: '',
  });
});

test('accepts a link with malformed percent-encoding', () => {
  expect(
    parseAssessLink('fairplanner://assess?profileCode=K7MQ4X&name=%E0%A4%A'),
  ).toMatchObject({ profileCode: 'K7MQ4X' });
});

test.each([
  'fairplanner://',
  'fairplanner://Notes',
  'fairplanner://%',
  'fairplanner://assessments',
  'https://example.org/assess',
])('ignores %s', url => {
  expect(parseAssessLink(url)).toBeNull();
});
