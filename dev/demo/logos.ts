import { renderSvg } from '../renderSvg';

const COLORS = [
  '#1e3a8a',
  '#9f1239',
  '#166534',
  '#b45309',
  '#5b21b6',
  '#0e7490',
  '#334155',
];

// Mountains, fir, open book, sunrise, shield, waves, lighthouse and leaf.
const EMBLEM_PATHS = [
  'M14 72l25-42 15 24 10-14 22 32zM68 20a7 7 0 1 0 .1 0z',
  'M50 16l17 24h-8l15 18H63l13 15H54v11h-8V73H24l13-15H26l15-18h-8z',
  'M47 34c-8-6-18-7-28-5v40c10-2 20-1 28 5zM53 34c8-6 18-7 28-5v40c-10-2-20-1-28 5z',
  'M29 60a21 21 0 0 1 42 0zM17 65h66v5H17zM30 75h40v5H30zM47 20h6v13h-6zM20 35l4-4 9 9-4 4zM80 35l-4-4-9 9 4 4z',
  'M50 17l27 9v24c0 16-11 27-27 34-16-7-27-18-27-34V26zM50 33l-4 11H34l10 7-4 12 10-7 10 7-4-12 10-7H54z',
  'M18 32q8-8 16 0t16 0 16 0 16 0v8q-8 8-16 0t-16 0-16 0-16 0zM18 47q8-8 16 0t16 0 16 0 16 0v8q-8 8-16 0t-16 0-16 0-16 0zM18 62q8-8 16 0t16 0 16 0 16 0v8q-8 8-16 0t-16 0-16 0-16 0z',
  'M50 15l11 10H39zM42 28h16v11H42zM41 42h18l6 34H35zM27 79h46v5H27zM37 31l-19-6v17l19-6zM63 31l19-6v17l-19-6z',
  'M78 22C42 20 22 36 26 64l-7 12 5 3 7-10c30 8 49-12 47-47zM35 62c8-13 18-22 30-28-10 8-19 17-27 30z',
];

/** Draws a logo. The lists' lengths are coprime, so 56 consecutive indexes differ. */
export function drawLogo(logoIndex: number): Buffer {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      <rect width="100" height="100" fill="${COLORS[logoIndex % COLORS.length]}"/>
      <path d="${EMBLEM_PATHS[logoIndex % EMBLEM_PATHS.length]}" fill="#ffffff" fill-rule="evenodd"/>
    </svg>`;
  return renderSvg(svg, 256);
}
