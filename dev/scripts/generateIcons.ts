import path from 'node:path';
import sharp from 'sharp';
import { LIGHT_COLORS } from '@tallygrove/frontend/src/theme/tokens';
import { BRAND_MARK } from '@tallygrove/frontend/src/ui/brandMark';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../frontend/assets');

interface IconDefinition {
  fileName: string;
  size: number;
  /** Space around the 100 × 100 mark. */
  padding: number;
  /** Without it the background is transparent. */
  backgroundRadius?: number;
  color?: string;
}

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', size: 1024, padding: 12, backgroundRadius: 0 },
  // Android can mask an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', size: 1024, padding: 36 },
  { fileName: 'splash.png', size: 512, padding: 0 },
  { fileName: 'notification-icon.png', size: 96, padding: 0, color: '#FFFFFF' },
  { fileName: 'favicon.png', size: 96, padding: 2, backgroundRadius: 24 },
];

function buildSvg({
  size,
  padding,
  backgroundRadius,
  color = LIGHT_COLORS.onHero,
}: IconDefinition): string {
  const extent = 100 + 2 * padding;
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${backgroundRadius}" fill="${LIGHT_COLORS.hero}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${extent} ${extent}">
    ${background}
    <g transform="translate(${padding} ${padding})">
      <path d="${BRAND_MARK.strokePath}" stroke="${color}" stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round"/>
      <path d="${BRAND_MARK.leafPath}" fill="${color}"/>
    </g>
  </svg>`;
}

for (const icon of ICONS) {
  await sharp(Buffer.from(buildSvg(icon))).toFile(path.join(ASSET_DIRECTORY, icon.fileName));
}
