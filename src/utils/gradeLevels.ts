/** Ordered from the youngest students to the oldest. */
export const GRADE_LEVELS = [
  'Early childhood',
  'Elementary',
  'Middle',
  'High school',
] as const;
