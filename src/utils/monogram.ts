import { monogramColors } from './theme';

type MonogramColors = (typeof monogramColors)[number];

/** Returns the first letter or digit of the first two words of `name`, or "?" when it has none. */
export function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase() || '?';
}

/** Hashes `name`, so that a monogram has the same colors on every screen and device. */
export function getMonogramColors(name: string): MonogramColors {
  const hash = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return monogramColors[hash % monogramColors.length] ?? monogramColors[0];
}
