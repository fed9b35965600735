import sharp from 'sharp';
import { BLUE, GOLD, LIGHT_NAVY, NAVY, ORANGE, RED, WHITE } from './palette.js';

const PEACH = '#FFE2CC';
const GREEN = '#047857';

function positionShape(shape: string, x: number, y: number, scale = 1, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${degrees})">${shape}</g>`;
}

function drawBackground(fill: string, circleFill: string, sparkleFill: string): string {
  const sparkle = `<path d="M0-9Q1.5-1.5 9 0Q1.5 1.5 0 9Q-1.5 1.5-9 0Q-1.5-1.5 0-9z" fill="${sparkleFill}"/>`;
  return `<rect width="320" height="180" fill="${fill}"/>
    <g fill="${circleFill}">
      <circle cx="160" cy="108" r="128" opacity="0.45"/><circle cx="160" cy="108" r="94"/>
      <circle cx="6" cy="176" r="20"/><circle cx="312" cy="10" r="26"/>
    </g>
    ${positionShape(sparkle, 44, 38)}${positionShape(sparkle, 26, 62, 0.5)}
    ${positionShape(sparkle, 284, 128, 0.8)}${positionShape(sparkle, 266, 34, 0.5)}`;
}

const HEATER = `<path d="M-19 150v160" stroke="${RED}" stroke-width="8"/>
  <path d="M19 150v160" stroke="${BLUE}" stroke-width="8"/>
  <rect x="-50" width="100" height="160" rx="34" fill="${WHITE}"/>
  <path d="M28 2.2A34 34 0 0 1 50 34v92a34 34 0 0 1-22 31.8z" fill="#E2E8F0"/>
  <circle cy="52" r="17" fill="${NAVY}"/><path d="M0 52l8-8" stroke="${ORANGE}" stroke-width="4.5"/>
  <rect x="-19" y="122" width="38" height="12" rx="6" fill="${ORANGE}"/>`;

const COIN = `<circle r="16" fill="${GOLD}"/>
  <circle r="12" stroke="${ORANGE}" stroke-opacity="0.5" stroke-width="1.5"/>
  <path d="M0-8C4-3 5.5 0 5.5 2a5.5 5.5 0 0 1-11 0C-5.5 0-4-3 0-8z" fill="${ORANGE}"/>`;

const CHECK_BADGE = `<circle r="19" fill="${GREEN}" stroke="${WHITE}" stroke-width="3"/>
  <path d="M-8 0l6 6 11-12" stroke="${WHITE}" stroke-width="4.5"/>`;

const ARROW_BADGE = `<circle r="30" fill="${ORANGE}"/>
  <path d="M0 14v-27M-12-2L0-14 12-2" stroke="${NAVY}" stroke-width="7"/>`;

const PHONE = `<rect x="-48" width="96" height="190" rx="16" fill="${NAVY}"/>
  <svg x="-42" y="14" width="84" height="112">
    <rect width="84" height="112" rx="6" fill="#B9C6DC"/>${positionShape(HEATER, 42, 18, 0.44)}
  </svg>
  <path d="M-34 36v-13h13M34 36v-13h-13M-34 104v13h13M34 104v13h-13" stroke="${ORANGE}" stroke-width="3.5"/>
  <circle cy="144" r="11" stroke="${WHITE}" stroke-width="2"/><circle cy="144" r="7.5" fill="${WHITE}"/>`;

const DRILL = `<path d="M30 0h26" stroke="#5B6B82" stroke-width="4"/>
  <rect x="16" y="-8" width="20" height="16" rx="4" fill="${NAVY}"/>
  <path d="M-24 10h20l-5 42h-20z" fill="${NAVY}"/><rect x="-6" y="16" width="7" height="11" rx="3" fill="${GOLD}"/>
  <rect x="-38" y="-15" width="60" height="30" rx="12" fill="${ORANGE}"/>
  <path d="M-27-5v10M-20-5v10M-13-5v10" stroke="${NAVY}" stroke-width="2.5"/>
  <rect x="-36" y="48" width="42" height="16" rx="5" fill="${ORANGE}"/>`;

function drawGiftBox(fill: string, ribbonFill: string): string {
  return `<path d="M0-72C-34-108-44-68 0-72C44-68 34-108 0-72z" stroke="${ribbonFill}" stroke-width="6"/>
    <rect x="-36" y="-58" width="72" height="58" rx="6" fill="${fill}"/>
    <rect x="-42" y="-72" width="84" height="18" rx="5" fill="${fill}"/>
    <rect x="-7" y="-72" width="14" height="72" fill="${ribbonFill}"/>
    <rect x="-36" y="-54" width="72" height="5" fill="${NAVY}" opacity="0.25"/>`;
}

function drawBankCard(fill: string): string {
  return `<rect x="-68" y="-43" width="136" height="86" rx="12" fill="${fill}"/>
    <rect x="-52" y="-22" width="24" height="18" rx="4" fill="${GOLD}"/>
    <path d="M-50 14h100" stroke="${WHITE}" stroke-width="5" stroke-dasharray="17 10.5"/>
    <path d="M-50 28h36" stroke="${WHITE}" stroke-opacity="0.45" stroke-width="4"/>
    <path d="M42-26q4 6 0 12M49-30q7 10 0 20" stroke="${WHITE}" stroke-width="2.5"/>`;
}

const LAYERS_BY_COVER = {
  promo: [
    drawBackground(NAVY, LIGHT_NAVY, GOLD),
    positionShape(HEATER, 152, 22, 0.8),
    positionShape(ARROW_BADGE, 206, 58, 0.95),
    positionShape(COIN, 84, 84, 1.15, -15),
    positionShape(COIN, 98, 130, 0.8, 12),
    positionShape(COIN, 222, 124, 1.3, 14),
  ],
  models: [
    drawBackground(ORANGE, '#FF8A3D', WHITE),
    positionShape(HEATER, 84, 74, 0.48),
    positionShape(HEATER, 148, 52, 0.62),
    positionShape(HEATER, 226, 26, 0.78),
  ],
  photos: [
    drawBackground('#E0F2FE', '#BAE0FB', ORANGE),
    positionShape(PHONE, 154, 16, 1, -6),
    positionShape(CHECK_BADGE, 214, 56, 1.15),
  ],
  gifts: [
    drawBackground('#FFF1E7', PEACH, ORANGE),
    `<path d="M44 153h232" stroke="${NAVY}" stroke-width="4"/>`,
    positionShape(drawGiftBox(GOLD, ORANGE), 78, 151, 0.58),
    positionShape(drawGiftBox(LIGHT_NAVY, ORANGE), 148, 151, 1.15),
    positionShape(DRILL, 234, 97, 0.85),
  ],
  payouts: [
    drawBackground('#ECFDF5', '#C9F2DF', GREEN),
    positionShape(drawBankCard(ORANGE), 174, 76, 0.95, 9),
    positionShape(drawBankCard(NAVY), 150, 102, 1, -8),
    positionShape(CHECK_BADGE, 222, 130),
    positionShape(COIN, 72, 138, 1.1, -12),
  ],
};

export type CoverName = keyof typeof LAYERS_BY_COVER;

/** Draws a 16:9 cover without text as a JPEG. */
export function drawNewsCover(coverName: CoverName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1120" height="630" viewBox="0 0 320 180"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${LAYERS_BY_COVER[coverName].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
}
