import { normalizeSearchText } from './searchText';

const MAX_PART_LENGTH = 60;

/** Joins `parts` into an ASCII name, which every share target accepts. */
export function buildFileName(parts: string[], extension: string): string {
  const slugs = parts.map(part =>
    normalizeSearchText(part)
      .slice(0, MAX_PART_LENGTH)
      .split(/[^a-z0-9]+/)
      .filter(Boolean)
      .join('-'),
  );
  return `${slugs.filter(Boolean).join('_')}.${extension}`;
}
