import type { BoothPosition } from '../../dev/backend/BackendClient';
import { renderSvg } from '../../dev/renderSvg';

const BOOTH_WIDTH = 150;
const BOOTH_HEIGHT = 130;
const AISLE_WIDTH = 150;
const MARGIN = 260;
export const BLOCK_ROW_COUNT = 4;

export interface BlockHall {
  booths: BoothPosition[];
  entrance: { x: number; y: number };
  png: Buffer;
}

/**
 * Draws a venue's plan with each number in the middle of its booth. An island is two columns of
 * booths, numbered 101, 102, … across, with an aisle after every `BLOCK_ROW_COUNT` rows.
 */
export function drawBlockHall(islandCount = 4, rowCount = 8): BlockHall {
  const centers = Array.from(
    { length: islandCount * rowCount * 2 },
    (_, index) => {
      const island = Math.floor(index / (rowCount * 2));
      const boothIndex = index % (rowCount * 2);
      const row = Math.floor(boothIndex / 2);
      return {
        label: String((island + 1) * 100 + boothIndex + 1),
        x:
          MARGIN +
          island * (2 * BOOTH_WIDTH + AISLE_WIDTH) +
          (boothIndex % 2) * BOOTH_WIDTH,
        y:
          MARGIN +
          row * BOOTH_HEIGHT +
          Math.floor(row / BLOCK_ROW_COUNT) * AISLE_WIDTH,
      };
    },
  );
  const width = Math.max(...centers.map(({ x }) => x)) + MARGIN;
  const height = Math.max(...centers.map(({ y }) => y)) + MARGIN * 1.5;
  const shapes = centers.map(
    ({ label, x, y }) => `
      <rect x="${x - BOOTH_WIDTH / 2}" y="${y - BOOTH_HEIGHT / 2}" width="${BOOTH_WIDTH}"
        height="${BOOTH_HEIGHT}" fill="#fff" stroke="#333" stroke-width="3"/>
      <text x="${x}" y="${y + 13}" font-size="36">${label}</text>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" text-anchor="middle">
      <rect width="${width}" height="${height}" fill="#fff"/>
      <rect x="90" y="90" width="${width - 180}" height="${height - 180}" fill="#f4f4f4"
        stroke="#111" stroke-width="6"/>
      ${shapes.join('')}
    </svg>`;
  return {
    booths: centers.map(({ label, x, y }) => ({
      label,
      x: x / width,
      y: y / height,
    })),
    entrance: { x: 0.5, y: 1 - 140 / height },
    png: renderSvg(svg, Math.min(width, 4000)),
  };
}
