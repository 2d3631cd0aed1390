import path from 'node:path';

import sharp from 'sharp';

export type IllustrationName =
  | 'cable-seal'
  | 'door-closer'
  | 'exit-sign'
  | 'extinguisher'
  | 'fire-damper'
  | 'fire-door'
  | 'open-penetration'
  | 'pipe-collars'
  | 'smoke-detector';

const IMAGE_WIDTH = 1200;
const IMAGE_HEIGHT = 900;
const ZOOM_LEVEL_COUNT = 3;
const MARGIN_RATIO_PER_ZOOM_LEVEL = 0.06;

/** Returns a JPEG of the subject on a concrete wall. `variantIndex` varies how closely it is cropped. */
export function renderIllustration(name: IllustrationName, variantIndex = 0): Promise<Buffer> {
  const marginRatio = (variantIndex % ZOOM_LEVEL_COUNT) * MARGIN_RATIO_PER_ZOOM_LEVEL;
  const left = Math.round(IMAGE_WIDTH * marginRatio);
  const top = Math.round(IMAGE_HEIGHT * marginRatio);
  return sharp(path.join(__dirname, 'illustrations', `${name}.jpg`))
    .extract({ left, top, width: IMAGE_WIDTH - 2 * left, height: IMAGE_HEIGHT - 2 * top })
    .jpeg()
    .toBuffer();
}
