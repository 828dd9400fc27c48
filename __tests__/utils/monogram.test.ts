import { getInitials } from '../../src/utils/monogram';

test.each([
  ['Alder Valley School District', 'AV'],
  ['  élan   academy', 'ÉA'],
  ['A & M Consolidated', 'AM'],
  ['李明', '李'],
  ['🍎', '?'],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
