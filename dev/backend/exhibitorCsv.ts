import Papa from 'papaparse';

export interface ExhibitorRow {
  name: string;
  type?: 'public' | 'charter' | 'private' | 'district' | 'other';
  city?: string;
  state?: string;
  description?: string;
  gradeLevels?: string[];
  subjects?: string[];
  regions?: string[];
  openPositions?: number;
  startingSalary?: number;
  incentives?: string[];
  website?: string;
  applicationUrl?: string;
  contactEmail?: string;
  boothLabel?: string;
}

/** Formats `rows` with the columns of the organizer's spreadsheet template. */
export function formatExhibitorCsv(rows: ExhibitorRow[]): string {
  return Papa.unparse(
    rows.map(row => ({
      Name: row.name,
      Type: row.type,
      City: row.city,
      State: row.state,
      Booth: row.boothLabel,
      'Grade Levels': row.gradeLevels?.join(';'),
      Subjects: row.subjects?.join(';'),
      'Hiring Regions': row.regions?.join(';'),
      'Open Positions': row.openPositions,
      'Starting Salary': row.startingSalary,
      Incentives: row.incentives?.join(';'),
      Website: row.website,
      'Application Link': row.applicationUrl,
      'Public Contact Email': row.contactEmail,
      Description: row.description,
    })),
  );
}
