import { SimpleFaker } from '@faker-js/faker';

import type { ExhibitorRow } from '../backend/exhibitorCsv';
import {
  CLOSING_SENTENCES,
  INCENTIVES,
  LOCATIONS,
  NAME_STEMS,
  OLDER_GRADE_SUBJECTS,
  ORGANIZATION_KINDS,
  SUPPORT_SENTENCES,
  YOUNGER_GRADE_SUBJECTS,
} from './exhibitorContent';
import { HALL_BOOTHS } from './hall';

const RANDOM_SEED = 7;

function generateExhibitor(
  random: SimpleFaker,
  nameStem: string,
): ExhibitorRow {
  const { arrayElement, arrayElements, maybe } = random.helpers;
  const kind = arrayElement(ORGANIZATION_KINDS);
  const { city, state, region } = arrayElement(LOCATIONS);
  const subjects = kind.gradeLevels.includes('High school')
    ? OLDER_GRADE_SUBJECTS
    : YOUNGER_GRADE_SUBJECTS;
  const slug = nameStem
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  const domain = `${slug}.example.org`;
  return {
    name: `${nameStem} ${kind.nameSuffix}`,
    type: kind.type,
    city,
    state,
    regions: [region],
    gradeLevels: kind.gradeLevels,
    subjects: arrayElements(subjects, { min: 2, max: 5 }),
    description: [
      arrayElement(kind.introductions).replace('{city}', city),
      ...arrayElements(SUPPORT_SENTENCES, { min: 1, max: 2 }),
      ...arrayElements(CLOSING_SENTENCES, { min: 0, max: 1 }),
    ].join(' '),
    openPositions: maybe(
      () => random.number.int({ min: 1, max: kind.maxOpenPositions }),
      { probability: 0.92 },
    ),
    startingSalary: maybe(
      () => random.number.int({ min: 46_000, max: 68_000, multipleOf: 250 }),
      { probability: 0.8 },
    ),
    incentives: arrayElements(INCENTIVES, { min: 0, max: 3 }),
    website: `https://${domain}`,
    applicationUrl: maybe(() => `https://${domain}/jobs`, { probability: 0.7 }),
    contactEmail: maybe(() => `hiring@${domain}`, { probability: 0.7 }),
  };
}

/** Returns the same exhibitors on every call, in alphabetical order. */
export function generateExhibitors(): ExhibitorRow[] {
  const random = new SimpleFaker({ seed: RANDOM_SEED });
  const [featuredStem, ...otherStems] = NAME_STEMS;
  const featuredExhibitor: ExhibitorRow = {
    name: `${featuredStem} School District`,
    type: 'district',
    city: 'Salem',
    state: 'OR',
    regions: ['Willamette Valley'],
    gradeLevels: ['Elementary', 'Middle', 'High school'],
    subjects: ['Math', 'Science', 'Special education', 'Spanish'],
    description:
      'Nineteen schools in the Willamette Valley. Every new teacher gets a mentor and two years of coaching.',
    openPositions: 24,
    startingSalary: 54_000,
    incentives: ['$3,000 signing bonus', 'Tuition reimbursement'],
    website: 'https://aldervalley.example.org',
    applicationUrl: 'https://aldervalley.example.org/jobs',
    contactEmail: 'hiring@aldervalley.example.org',
    boothLabel: '104',
  };
  const freeLabels = random.helpers
    .shuffle(HALL_BOOTHS.map(booth => booth.label))
    .filter(label => label !== featuredExhibitor.boothLabel);
  // Two exhibitors share a booth, and the last two have none yet.
  const boothLabels = [
    ...freeLabels.slice(0, otherStems.length - 3),
    freeLabels[0],
  ];
  return [
    featuredExhibitor,
    ...otherStems.map((nameStem, index) => ({
      ...generateExhibitor(random, nameStem),
      boothLabel: boothLabels[index],
    })),
  ];
}
