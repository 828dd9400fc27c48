import { suggestSubjects } from '../../../src/screens/account/subjectSuggestions';

const SUBJECTS = ['Math', 'Spanish', 'Special education'];

function listSuggestedAreas(certArea) {
  return suggestSubjects(SUBJECTS, certArea).map(
    suggestion => suggestion.certArea,
  );
}

test('a suggestion completes the last entry', () => {
  expect(listSuggestedAreas('Math, sp')).toEqual([
    'Math, Spanish',
    'Math, Special education',
  ]);
});

test('a suggestion adds a subject that the area lacks', () => {
  expect(listSuggestedAreas('Secondary Mathematics, SPED')).toEqual([
    'Secondary Mathematics, SPED, Spanish',
  ]);
});
