import type { BoothPosition } from '../backend/BackendClient';
import { renderSvg } from '../renderSvg';

const WIDTH = 1300;
const HEIGHT = 1900;
const BOOTH_WIDTH = 108;
const BOOTH_HEIGHT = 80;
const ISLAND_COUNT = 4;
const ROWS_PER_ISLAND = 16;
const ROWS_PER_BLOCK = 4;
const AISLE_WIDTH = 80;
const CROSS_AISLE_WIDTH = 56;
const GRID_LEFT = 98;
const GRID_TOP = 240;

interface BoothCell {
  label: string;
  left: number;
  top: number;
}

/** An island is two columns of booths, back to back, numbered 101, 102, … from the top. */
function layOutIsland(islandIndex: number): BoothCell[] {
  return Array.from({ length: ROWS_PER_ISLAND * 2 }, (_, boothIndex) => {
    const rowIndex = Math.floor(boothIndex / 2);
    return {
      label: String((islandIndex + 1) * 100 + boothIndex + 1),
      left:
        GRID_LEFT +
        islandIndex * (2 * BOOTH_WIDTH + AISLE_WIDTH) +
        (boothIndex % 2) * BOOTH_WIDTH,
      top:
        GRID_TOP +
        rowIndex * BOOTH_HEIGHT +
        Math.floor(rowIndex / ROWS_PER_BLOCK) * CROSS_AISLE_WIDTH,
    };
  });
}

const BOOTH_CELLS = Array.from({ length: ISLAND_COUNT }, (_, islandIndex) =>
  layOutIsland(islandIndex),
).flat();

export const HALL_BOOTHS: BoothPosition[] = BOOTH_CELLS.map(cell => ({
  label: cell.label,
  x: (cell.left + BOOTH_WIDTH / 2) / WIDTH,
  y: (cell.top + BOOTH_HEIGHT / 2) / HEIGHT,
}));

export const HALL_ENTRANCE = { x: 0.5, y: 0.94 };

function drawBooth({ label, left, top }: BoothCell): string {
  return `
    <rect x="${left + 3}" y="${top + 3}" width="${BOOTH_WIDTH - 6}" height="${BOOTH_HEIGHT - 6}"
      rx="12" fill="#ffffff" stroke="#cfdad6" stroke-width="3"/>
    <text x="${left + BOOTH_WIDTH / 2}" y="${top + BOOTH_HEIGHT / 2 + 9}" font-size="26" fill="#566862">${label}</text>`;
}

function drawRoom(
  name: string,
  left: number,
  top: number,
  width: number,
  fill: string,
): string {
  return `
    <rect x="${left}" y="${top}" width="${width}" height="104" rx="20" fill="${fill}"/>
    <text x="${left + width / 2}" y="${top + 63}" font-size="31" fill="#2b433b">${name}</text>`;
}

export function drawHall(): Buffer {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" text-anchor="middle">
      <rect width="${WIDTH}" height="${HEIGHT}" fill="#ffffff"/>
      <path d="M540 1872H64a36 36 0 0 1-36-36V64a36 36 0 0 1 36-36h1172a36 36 0 0 1 36 36v1772a36 36 0 0 1-36 36H760"
        fill="#f1f5f3" stroke="#b4c4be" stroke-width="8" stroke-linecap="round"/>
      ${drawRoom('Interview tables', 101, 76, 300, '#d8f3ec')}
      ${drawRoom('Workshop stage', 425, 76, 300, '#e3ecfa')}
      ${drawRoom('Restrooms', 749, 76, 210, '#e2e9e6')}
      ${BOOTH_CELLS.map(drawBooth).join('')}
      ${drawRoom('Check-in', 101, 1730, 360, '#d8f3ec')}
      ${drawRoom('Café and lounge', 839, 1730, 360, '#eef4df')}
      <text x="650" y="1883" font-size="31" fill="#0c2620">Main doors</text>
    </svg>`;
  return renderSvg(svg, WIDTH * 1.5);
}
