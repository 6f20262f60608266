// Draws the icons and the splash picture into this folder: node assets/draw.js
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BLUE = '#0a55bd';
const PALE_BLUE = '#eaeeff';
const GREY = '#b8b8b8';

// A kept photo in front of its fading copy, around the origin, about 680 units across.
const MARK = `
  <path d="M-165 -230 A76 76 0 0 1 -95 -305 M-28 -305 H37 M103 -305 H168 M235 -305 A70 70 0 0 1 305 -235
    M305 -168 V-103 M305 -37 V28 M305 95 A76 76 0 0 1 230 165" fill="none" stroke="${GREY}"
    stroke-width="30" stroke-linecap="round"/>
  <rect x="-315" y="-175" width="490" height="490" rx="76" fill="${BLUE}"/>
  <circle cx="50" cy="-45" r="50" fill="#fff"/>
  <path d="M-245 240 L-135 45 L-40 180 L15 115 L105 240 Z" fill="${PALE_BLUE}"
    stroke="${PALE_BLUE}" stroke-width="24" stroke-linejoin="round"/>`;

const PICTURES = [
  // The App Store refuses an icon with transparency.
  { name: 'icon', side: 1024, scale: 1.08, isOpaque: true },
  // A launcher may cut away all but the middle 61% of an adaptive icon, and a splash likewise.
  { name: 'adaptive-icon', side: 1024, scale: 0.72 },
  { name: 'splash', side: 1024, scale: 1.1 },
  { name: 'favicon', side: 48, scale: 1.45 },
];

for (const { name, side, scale, isOpaque } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"
    viewBox="-512 -512 1024 1024"><g transform="scale(${scale})">${MARK}</g></svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque ? { background: '#fff' } : false)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
