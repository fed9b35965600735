import sharp from 'sharp';
import { getCyclicItem } from './demoContext.js';
import { getSeededFraction } from './getSeededFraction.js';
import { BLUE, NAVY, ORANGE, RED, WHITE } from './palette.js';

const TILE_SIZE = 80;
const TILES_PER_SIDE = 9;
const IMAGE_SIZE = TILE_SIZE * TILES_PER_SIDE;
const WALL_COLORS = ['#AEBED6', '#D0BC9E', '#A3C8C0', '#CDB4AD', '#B5BDC8', '#A3C2DD'];

/** Each tile has its own shade, so two photos differ for the similar-photo check. */
function drawTiles(seed: string): string {
  const color = getCyclicItem(
    WALL_COLORS,
    Math.floor(getSeededFraction(`wall:${seed}`) * WALL_COLORS.length),
  );
  return Array.from({ length: TILES_PER_SIDE ** 2 }, (_, index) => {
    const x = (index % TILES_PER_SIDE) * TILE_SIZE + 1;
    const y = Math.floor(index / TILES_PER_SIDE) * TILE_SIZE + 1;
    const opacity = 0.25 + getSeededFraction(`tile:${seed}:${index}`) * 0.75;
    return `<rect x="${x}" y="${y}" width="${TILE_SIZE - 2}" height="${TILE_SIZE - 2}" fill="${color}" fill-opacity="${opacity}"/>`;
  }).join('');
}

function drawHeater(seed: string): string {
  const x = 150 + getSeededFraction(`x:${seed}`) * 180;
  const y = 60 + getSeededFraction(`y:${seed}`) * 110;
  const scale = 2.1 + getSeededFraction(`scale:${seed}`) * 0.6;
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <rect x="27" y="150" width="8" height="200" fill="${RED}"/>
    <rect x="65" y="150" width="8" height="200" fill="${BLUE}"/>
    <rect x="23" y="178" width="16" height="9" rx="2" fill="#94A3B8"/>
    <rect x="61" y="178" width="16" height="9" rx="2" fill="#94A3B8"/>
    <rect x="4" y="5" width="100" height="160" rx="34" fill="${NAVY}" fill-opacity="0.08"/>
    <rect width="100" height="160" rx="34" fill="${WHITE}"/>
    <path d="M78 2.2A34 34 0 0 1 100 34v92a34 34 0 0 1-22 31.8z" fill="#E8EDF4"/>
    <circle cx="50" cy="52" r="17" fill="${NAVY}"/>
    <path d="M50 52l8-8" stroke="${ORANGE}" stroke-width="4.5" stroke-linecap="round"/>
    <rect x="31" y="122" width="38" height="12" rx="6" fill="${ORANGE}"/>
  </g>`;
}

/** Draws a heater on a tiled wall as a JPEG. Equal seeds give equal images. */
export function drawInstallationPhoto(seed: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
    <rect width="100%" height="100%" fill="#EEF2F7"/>${drawTiles(seed)}${drawHeater(seed)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
