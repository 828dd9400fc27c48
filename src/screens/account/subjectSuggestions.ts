import { normalizeSearchText } from '../../utils/searchText';
import { resolveSubjects } from '../../utils/subjects';

const MAX_SUGGESTION_COUNT = 8;

interface SubjectSuggestion {
  subject: string;
  /** The certification area after choosing `subject`. */
  certArea: string;
}

/** Offers the `subjects` that complete the last entry of `certArea`, or else those that it lacks. */
export function suggestSubjects(
  subjects: string[],
  certArea: string,
): SubjectSuggestion[] {
  const entries = certArea
    .split(',')
    .map(entry => entry.trim())
    .filter(Boolean);
  const enteredSubjects = resolveSubjects(entries);
  const otherSubjects = subjects.filter(
    subject => !enteredSubjects.includes(subject),
  );
  const lastEntry = normalizeSearchText(certArea.split(',').pop()!);
  const completions = otherSubjects.filter(
    subject =>
      lastEntry !== '' && normalizeSearchText(subject).startsWith(lastEntry),
  );
  const isCompleting = completions.length > 0;
  const keptEntries = isCompleting ? entries.slice(0, -1) : entries;
  return (isCompleting ? completions : otherSubjects)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(subject => ({
      subject,
      certArea: [...keptEntries, subject].join(', '),
    }));
}
