import {
  buildAssessLink,
  normalizeProfileCode,
  parseAssessLinkParams,
} from '../../src/utils/profileCode';

test('normalizeProfileCode upper-cases and removes separators', () => {
  expect(normalizeProfileCode(' k7m-q4x ')).toBe('K7MQ4X');
});

describe('buildAssessLink', () => {
  test('encodes reserved characters in the name', () => {
    const link = buildAssessLink({
      profileCode: 'K7MQ4X',
      name: 'José & Co=1',
      fairId: 'fair-1',
    });

    expect(link).toBe(
      'fairplanner://assess?profileCode=K7MQ4X&name=Jos%C3%A9%20%26%20Co%3D1&fairId=fair-1',
    );
  });

  test('omits fairId when there is no active fair', () => {
    expect(buildAssessLink({ profileCode: 'K7MQ4X', name: 'Ada' })).toBe(
      'fairplanner://assess?profileCode=K7MQ4X&name=Ada',
    );
  });
});

describe('parseAssessLinkParams', () => {
  test('normalizes the code and trims the name', () => {
    expect(
      parseAssessLinkParams({ profileCode: 'k7mq4x', name: ' Ada ' }),
    ).toEqual({ profileCode: 'K7MQ4X', name: 'Ada' });
  });

  test('discards a code of the wrong length', () => {
    expect(parseAssessLinkParams({ profileCode: 'K7M' }).profileCode).toBe('');
  });

  test('discards a repeated parameter', () => {
    expect(parseAssessLinkParams({ name: ['Ada', 'Bo'] }).name).toBe('');
  });
});
