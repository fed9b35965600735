import sharp from 'sharp';
import { GOLD, LIGHT_NAVY, NAVY, ORANGE, RED, WHITE } from './palette.js';

const IMAGE_SIZE = 720;

const DARK_ORANGE = '#D95700';
const STEEL = '#A7B4C7';
const DARK_STEEL = '#7C8CA5';
const WARM_BACKGROUND = '#FFE9D9';
const COOL_BACKGROUND = '#DCEBFA';

function drawBrandMark(x: number, y: number, size: number, fill = ORANGE): string {
  return `<g transform="translate(${x} ${y}) scale(${size / 48})">
    <path d="M24 2C24 2 7 19.5 7 30a17 16 0 0 0 34 0C41 19.5 24 2 24 2z" fill="${fill}"/>
    <path d="M16 30.5l6 6 11-12" fill="none" stroke="${NAVY}" stroke-width="4.5"/></g>`;
}

function drawWrench(x: number, scale: number): string {
  return `<g transform="translate(${x} 156) scale(${scale})">
    <path d="M-6-118a16 16 0 0 0 0 30v68h12v-68a16 16 0 0 0 0-30v13l-6 4-6-4z" fill="${DARK_STEEL}"/>
    <circle cy="-12" r="9.5" fill="none" stroke="${DARK_STEEL}" stroke-width="6"/>
    <rect x="-8" y="-80" width="16" height="50" rx="6" fill="${ORANGE}"/>
    <rect x="-2" y="-72" width="4" height="34" rx="2" fill="${NAVY}"/></g>`;
}

/** Shapes on a 200 × 200 canvas, with their background colour. */
const ARTWORK = {
  cap: [
    WARM_BACKGROUND,
    `<rect x="108" y="52" width="14" height="9" rx="4" fill="${ORANGE}"/>
    <path d="M62 116c0-38 22-59 53-59s51 24 51 66c-34 8-72 4-104-7z" fill="${NAVY}"/>
    <path d="M115 58c16 14 23 40 22 68 10 0 20-1 29-3 0-42-20-65-51-65z" fill="${LIGHT_NAVY}"/>
    <path d="M62 113c24-3 50 2 75 13-20 6-30 22-52 20-20-2-34-12-56-8 4-12 18-22 33-25z" fill="${ORANGE}"/>
    ${drawBrandMark(84, 73, 32)}`,
  ],
  tapeMeasure: [
    COOL_BACKGROUND,
    `<rect x="110" y="126" width="58" height="15" fill="${GOLD}"/>
    <path d="M132 127v7M140 127v4M148 127v7M156 127v4" stroke="${NAVY}" stroke-width="1.6"/>
    <path d="M168 125v22" stroke="${DARK_STEEL}" stroke-width="5"/>
    <rect x="100" y="60" width="26" height="14" rx="5" fill="${NAVY}" transform="rotate(40 113 67)"/>
    <path d="M32 102a46 46 0 0 1 92 0v36a8 8 0 0 1-8 8H56a24 24 0 0 1-24-24z" fill="${ORANGE}"/>
    <path d="M34 132h90v6a8 8 0 0 1-8 8H56a24 24 0 0 1-22-14z" fill="${DARK_ORANGE}"/>
    <circle cx="78" cy="100" r="28" fill="${NAVY}"/>${drawBrandMark(61, 82, 34)}`,
  ],
  thermos: [
    COOL_BACKGROUND,
    `<rect x="62" y="36" width="42" height="28" rx="8" fill="${DARK_STEEL}"/>
    <rect x="56" y="58" width="54" height="106" rx="13" fill="${NAVY}"/>
    <rect x="56" y="72" width="54" height="8" fill="${ORANGE}"/>
    <path d="M102 90v60" stroke="${LIGHT_NAVY}" stroke-width="4"/>${drawBrandMark(66, 102, 30)}
    <path d="M150 133a10 10 0 0 1 0 20" fill="none" stroke="${DARK_ORANGE}" stroke-width="5"/>
    <path d="M118 126h34v27a11 11 0 0 1-11 11h-12a11 11 0 0 1-11-11z" fill="${ORANGE}"/>
    <path d="M129 117c-6-8 6-11 0-20M141 117c-6-8 6-11 0-20" fill="none" stroke="${STEEL}" stroke-width="3"/>`,
  ],
  wrenchSet: [WARM_BACKGROUND, drawWrench(62, 1) + drawWrench(103, 0.86) + drawWrench(139, 0.72)],
  toolbox: [
    WARM_BACKGROUND,
    `<path d="M76 78V64a8 8 0 0 1 8-8h32a8 8 0 0 1 8 8v14" fill="none" stroke="${NAVY}" stroke-width="9"/>
    <rect x="38" y="90" width="124" height="62" rx="10" fill="${NAVY}"/>
    <path d="M34 88a12 12 0 0 1 12-12h108a12 12 0 0 1 12 12v16H34z" fill="${ORANGE}"/>
    <rect x="34" y="99" width="132" height="6" fill="${DARK_ORANGE}"/>
    <rect x="54" y="93" width="14" height="24" rx="4" fill="${WHITE}"/>
    <rect x="132" y="93" width="14" height="24" rx="4" fill="${WHITE}"/>${drawBrandMark(85, 113, 30)}`,
  ],
  jacket: [
    COOL_BACKGROUND,
    `<path d="M78 50 54 60c-7 3-11 9-12 16l-11 70 21 4 12-52h72l12 52 21-4-11-70c-1-7-5-13-12-16l-24-10z" fill="${LIGHT_NAVY}"/>
    <path d="M78 50 62 57v103h76V57l-16-7z" fill="${NAVY}"/>
    <path d="M78 50 62 57v23h76V57l-16-7z" fill="${ORANGE}"/>
    <path d="M82 40h36l6 12-14 14-10-10-10 10-14-14z" fill="${NAVY}"/>
    <path d="M62 130h76v7H62zM34 126l22 5-1.6 7-21.5-5zM166 126l-22 5 1.6 7 21.5-5z" fill="${WHITE}"/>
    <path d="M100 58v101" stroke="${STEEL}" stroke-width="2.5"/>
    <rect x="70" y="92" width="21" height="20" rx="3" fill="${LIGHT_NAVY}"/>${drawBrandMark(108, 89, 23)}`,
  ],
  drill: [
    COOL_BACKGROUND,
    `<path d="M26 72h20" stroke="${DARK_STEEL}" stroke-width="5"/>
    <path d="M42 64l14-5h14v26H56l-14-5z" fill="${NAVY}"/>
    <path d="M57 64v16M63 64v16" stroke="${LIGHT_NAVY}" stroke-width="2"/>
    <rect x="97" y="92" width="16" height="16" rx="4" fill="${DARK_ORANGE}"/>
    <path d="M106 88h30l10 52h-31z" fill="${NAVY}"/>
    <path d="M68 58a8 8 0 0 1 8-8h66a22 22 0 0 1 0 44H76a8 8 0 0 1-8-8z" fill="${ORANGE}"/>
    <path d="M132 63h16M132 72h20M132 81h16" stroke="${NAVY}" stroke-width="3.5"/>
    <rect x="92" y="134" width="64" height="26" rx="7" fill="${NAVY}"/>
    <path d="M92 141a7 7 0 0 1 7-7h50a7 7 0 0 1 7 7v3H92z" fill="${ORANGE}"/>${drawBrandMark(84, 58, 27, WHITE)}`,
  ],
  laserLevel: [
    WARM_BACKGROUND,
    `<path d="M22 72h156M100 22v30" stroke="${RED}" stroke-width="2"/>
    <path d="M100 118v44M94 118l-28 44M106 118l28 44" stroke="${DARK_STEEL}" stroke-width="7"/>
    <rect x="84" y="108" width="32" height="15" rx="4" fill="${NAVY}"/>
    <rect x="68" y="44" width="64" height="68" rx="14" fill="${ORANGE}"/>
    <rect x="78" y="53" width="44" height="38" rx="9" fill="${NAVY}"/>
    <circle cx="100" cy="72" r="11" fill="${RED}"/><circle cx="100" cy="72" r="4" fill="${WHITE}"/>
    <path d="M88 101h24" stroke="${WHITE}" stroke-width="5"/>`,
  ],
} satisfies Record<string, [background: string, shapes: string]>;

export type GiftArtworkName = keyof typeof ARTWORK;

export function drawGiftImage(name: GiftArtworkName): Promise<Buffer> {
  const [background, shapes] = ARTWORK[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
    viewBox="-15 -15 230 230" stroke-linecap="round" stroke-linejoin="round">
    <rect x="-15" y="-15" width="230" height="230" fill="${background}"/>
    <circle cx="100" cy="100" r="80" fill="${WHITE}" opacity="0.6"/>${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
