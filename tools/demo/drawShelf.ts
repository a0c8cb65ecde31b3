import sharp from 'sharp';
import { suppliers } from './businesses';
import { drawnPack } from './drawPicture';
import { roll } from './roll';

const WALLS = ['#E7E5E4', '#E2E8F0', '#FEF3C7', '#DCFCE7'];
const SHELVES = [96, 188, 280];
const FACINGS = 9;
const packs = Object.values(suppliers[0]?.categories ?? {}).flat();

function shelfAt(y: number, key: string, hasGaps: boolean): string {
  const facings = Array.from({ length: FACINGS }, (_, facing) => {
    const pack = packs[roll(`${key} ${y} ${Math.floor(facing / 3)}`, packs.length)];
    if (!pack || (hasGaps && roll(`${key} ${y} ${facing} gap`, 5) < 2)) return '';
    return `<g transform="translate(${facing * 41 - 12} ${y - 84}) scale(.95)">${drawnPack(pack[3], pack[4])}</g>`;
  });
  const tags = [62, 185, 308].map((x) => `<rect x="${x}" y="${y + 2}" width="26" height="6" rx="1" fill="#FDE047"/>`);
  const board = `<rect y="${y}" width="400" height="10" fill="#64748B"/><rect y="${y + 10}" width="400" height="7" opacity=".1"/>`;
  return facings.join('') + board + tags.join('');
}

/** Three shelves of the first supplier's goods. One key always gives one picture. */
export function drawShelf(key: string, hasGaps = false): Promise<Buffer> {
  const wall = `<rect width="400" height="300" fill="${WALLS[roll(key, WALLS.length)]}"/>`;
  const uprights = '<path d="M0 0h8v300H0zM392 0h8v300h-8z" fill="#475569"/>';
  const drawing = wall + SHELVES.map((y) => shelfAt(y, key, hasGaps)).join('') + uprights;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="750" viewBox="0 0 400 300">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
