import {
  findMatchingSubjects,
  suggestSubjects,
} from '../../src/utils/profileMatch';

test.each([
  ['math', 'Math'],
  ['Secondary Mathematics (7-12)', 'Math'],
  ['Math', 'Middle School Math'],
  ['Biology, Chemistry', 'Chemistry'],
  ['Health and PE', 'Physical Education'],
  ['Special Ed K-12', 'Special Education'],
  ['Elementary', 'Elementary Education'],
  ['Francais', 'Français'],
])('certification area %j fits subject %j', (certArea, subject) => {
  expect(findMatchingSubjects([subject], certArea)).toEqual([subject]);
});

test.each([
  ['Computer Science', 'Science'],
  ['Special Education', 'Physical Education'],
  ['English Language Arts', 'Art'],
  ['Secondary Education', 'Elementary Education'],
  ['', 'Math'],
])('certification area %j does not fit subject %j', (certArea, subject) => {
  expect(findMatchingSubjects([subject], certArea)).toEqual([]);
});

test('suggestions complete a partly typed area', () => {
  const subjects = ['Math', 'Spanish', 'Special Education'];

  expect(suggestSubjects(subjects, 'sp')).toEqual([
    'Spanish',
    'Special Education',
  ]);
});

test('suggestions include the subject that a longer title fits', () => {
  expect(suggestSubjects(['Art', 'Math'], 'Secondary math')).toEqual(['Math']);
});
