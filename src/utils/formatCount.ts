/** Formats `count` with a noun whose plural ends in "s": "1 note", "1,200 notes". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
