import { formatNumber } from './formatNumber';

/** Formats `count` with a noun whose plural ends in "s": "1 note", "1,200 notes". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
