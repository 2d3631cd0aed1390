import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const LOGO_SVG = readFileSync('assets/logo.svg', 'utf8');
const LOGO_SIZE = 64;
const LOGO_COLOR = '#D4AF37';
const BACKDROP_SVG = `
  <radialGradient id="glow" cx="0.85" cy="0" r="1.1">
    <stop offset="0" stop-color="#14332F"/>
    <stop offset="0.5" stop-color="#08121F"/>
    <stop offset="1" stop-color="#050A12"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#glow)"/>`;

type Icon = { filePath: string; size: number; logoRatio: number; color?: string; isOpaque?: boolean };

const ICONS: Icon[] = [
  { filePath: 'assets/icon.png', size: 1024, logoRatio: 0.72, isOpaque: true },
  // Launchers may crop an adaptive icon to its central 61%.
  { filePath: 'assets/adaptive-icon.png', size: 1024, logoRatio: 0.5 },
  { filePath: 'assets/splash-icon.png', size: 1024, logoRatio: 0.8 },
  { filePath: 'assets/notification-icon.png', size: 96, logoRatio: 1, color: '#FFFFFF' },
  { filePath: 'dev/public/favicon.png', size: 64, logoRatio: 1 },
];

async function renderIcon({
  filePath,
  size,
  logoRatio,
  color = LOGO_COLOR,
  isOpaque = false,
}: Icon): Promise<void> {
  const margin = (size * (1 - logoRatio)) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      ${isOpaque ? BACKDROP_SVG : ''}
      <g transform="translate(${margin} ${margin}) scale(${(size * logoRatio) / LOGO_SIZE})">
        ${LOGO_SVG.replaceAll(LOGO_COLOR, color)}
      </g>
    </svg>`;
  await sharp(Buffer.from(svg)).flatten(isOpaque).png({ compressionLevel: 9 }).toFile(filePath);
}

void Promise.all(ICONS.map(renderIcon));
