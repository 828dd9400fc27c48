import type {
  Account,
  BackendClient,
  Exhibitor,
  Fair,
} from '../backend/BackendClient';
import type { DEMO_LOGINS } from './demoLogins';
import { generateExhibitors } from './exhibitors';
import { drawHall, HALL_BOOTHS, HALL_ENTRANCE } from './hall';
import { drawLogo } from './logos';

export interface DemoData {
  fair: Fair;
  /** In alphabetical order. */
  exhibitors: Exhibitor[];
  /** Has no floor plan. */
  smallFair: Fair;
  seeker: Account;
  recruiter: Account;
  recruiterExhibitor: Exhibitor;
}

/** Every exhibitor at this interval has a logo; the others get a monogram. */
const LOGO_INTERVAL = 5;

const ABOUT_FAIR = `## Parking

Use the **north garage** on Alder Street. It's free when you show your badge.

## Check-in

Bring photo ID to the desk in the lobby. The coat check is beside it.

## Timetable

- The hall opens for everyone at the same time.
- Interviews take place at the booths, all day.
- Lunch is served in Hall C from noon.`;

/** Returns 17:00 to 23:00 UTC, which is a school day in Pacific time. */
export function getFairHours(
  daysFromToday: number,
): Pick<Fair, 'startsAt' | 'endsAt'> {
  const day = new Date();
  day.setUTCDate(day.getUTCDate() + daysFromToday);
  const date = day.toISOString().slice(0, 10);
  return { startsAt: `${date}T17:00:00Z`, endsAt: `${date}T23:00:00Z` };
}

/** Creates the fairs and the two accounts, with no activity. */
export async function seedDemoData(
  api: BackendClient,
  logins: typeof DEMO_LOGINS,
  fairHours = getFairHours(10),
): Promise<DemoData> {
  const exhibitorRows = generateExhibitors();

  const fair = await api.createFair({
    name: 'Northwest Educator Fair',
    venue: 'Riverfront Convention Center',
    city: 'Portland',
    timeZone: 'America/Los_Angeles',
    about: ABOUT_FAIR,
    ...fairHours,
  });
  const exhibitors = await api.importExhibitors(fair.id, exhibitorRows);
  await api.uploadFloorPlan(fair.id, HALL_BOOTHS, HALL_ENTRANCE, drawHall());
  for (const [index, exhibitor] of exhibitors.entries()) {
    if (index % LOGO_INTERVAL === 0) {
      await api.uploadLogo(exhibitor.id, drawLogo(index / LOGO_INTERVAL));
    }
  }

  const smallFair = await api.createFair({
    name: 'High Desert Teacher Hiring Day',
    venue: 'Juniper Student Union',
    city: 'Bend',
    timeZone: 'America/Los_Angeles',
    ...getFairHours(38),
  });
  await api.importExhibitors(
    smallFair.id,
    exhibitorRows
      .filter(row => row.regions?.includes('Central Oregon'))
      .map((row, index) => ({ ...row, boothLabel: `A${index + 1}` })),
  );

  const recruiterExhibitor = exhibitors[0]!;
  const recruiter = await api.createRecruiter(recruiterExhibitor, {
    email: logins.recruiterEmail,
    displayName: 'Dana Whitfield',
  });
  const seeker = await api.createSeeker({
    email: logins.seekerEmail,
    displayName: 'Maya Okafor',
    profile: {
      certArea: 'Math',
      gradePrefs: ['Middle', 'High school'],
      resumeUrl: 'https://example.org/maya-okafor/resume.pdf',
      phone: '+1 503 555 0142',
      university: 'Portland State University',
    },
  });

  return { fair, exhibitors, smallFair, seeker, recruiter, recruiterExhibitor };
}
