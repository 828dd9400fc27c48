import { uniq } from 'es-toolkit/array';

import type { SeekerProfile } from '../api/types';
import { normalizeSearchText } from './searchText';
import { findSubjects, listCoveredSubjects } from './subjects';

export interface MatchCriteria {
  /** For each of the seeker's subjects, the fair's subjects that it fits. */
  subjectGroups: string[][];
  gradeLevels: string[];
}

const AREA_SEPARATOR = /[,;/&+]|\band\b/;

/** `fairSubjects` are resolved through the vocabulary; an unknown one must be named exactly. */
export function buildMatchCriteria(
  fairSubjects: string[],
  profile: Pick<SeekerProfile, 'certArea' | 'gradePrefs'> | null,
): MatchCriteria {
  const certArea = normalizeSearchText(profile?.certArea ?? '');
  const typedAreas = [
    ...certArea.split(','),
    ...certArea.split(AREA_SEPARATOR),
  ].map(area => area.trim());
  const unknownSubjects = fairSubjects.filter(
    subject =>
      typedAreas.includes(normalizeSearchText(subject)) &&
      findSubjects(subject).length === 0,
  );
  const subjectGroups = [...findSubjects(certArea), ...unknownSubjects]
    .map(name =>
      listCoveredSubjects(name).filter(covered =>
        fairSubjects.includes(covered),
      ),
    )
    .filter(group => group.length > 0);
  return { subjectGroups, gradeLevels: profile?.gradePrefs ?? [] };
}

/** The subjects that fit any of the seeker's. */
export function listFittingSubjects(criteria: MatchCriteria): string[] {
  return uniq(criteria.subjectGroups.flat());
}
