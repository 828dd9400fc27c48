import {
  buildMatchCriteria,
  listFittingSubjects,
} from '../../src/utils/profileMatch';
import { resolveSubjects } from '../../src/utils/subjects';

function isFitting(certArea, subject) {
  const criteria = buildMatchCriteria(resolveSubjects([subject]), {
    certArea,
    gradePrefs: [],
  });
  return listFittingSubjects(criteria).length > 0;
}

test.each([
  ['math', 'Math'],
  ['Secondary Mathematics (7-12)', 'Math'],
  ['Mathematics Education', 'Math'],
  ['Math', 'Middle School Math'],
  ['Biology, Chemistry', 'Chemistry'],
  ['Biology', 'Science'],
  ['Science 7-12', 'Physics'],
  ['Spanish', 'World Languages'],
  ['English', 'English Language Arts'],
  ['Health and PE', 'Physical Education'],
  ['Special Ed K-12', 'Special Education'],
  ['Special Education EC-12', 'Special Education'],
  ['Elementary', 'Elementary Education'],
  ['Elementary Education K-6', 'Elementary'],
  ['Elementary/Special Education', 'Elementary'],
  ['Francais', 'Français'],
  ['Math and robotics', 'Robotics'],
])('certification area %j fits subject %j', (certArea, subject) => {
  expect(isFitting(certArea, subject)).toBe(true);
});

test.each([
  ['Computer Science', 'Science'],
  ['Political Science', 'Science'],
  ['Biology', 'Physics'],
  ['Japanese', 'Russian'],
  ['World Languages', 'French'],
  ['Special Education', 'Physical Education'],
  ['English Language Arts', 'Art'],
  ['Spanish Language and Literature', 'English Language and Literature'],
  ['English as a Second Language', 'English'],
  ['Elementary Music', 'Elementary'],
  ['Secondary Education', 'Elementary Education'],
  ['', 'Math'],
])('certification area %j does not fit subject %j', (certArea, subject) => {
  expect(isFitting(certArea, subject)).toBe(false);
});
