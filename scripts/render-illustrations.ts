import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const ILLUSTRATION_DIRECTORY = 'dev/seed/illustrations';
const WALL_FILE_NAME = 'wall.svg';

/** The JPEGs are committed, because rendering the SVG filters would double the duration of each seed. */
async function renderOnWall(fileName: string): Promise<void> {
  const svgPath = path.join(ILLUSTRATION_DIRECTORY, fileName);
  await sharp(path.join(ILLUSTRATION_DIRECTORY, WALL_FILE_NAME))
    .composite([{ input: svgPath }])
    .jpeg({ quality: 85, mozjpeg: true })
    .toFile(svgPath.replace(/svg$/, 'jpg'));
}

const subjectFileNames = readdirSync(ILLUSTRATION_DIRECTORY).filter(
  (fileName) => fileName.endsWith('.svg') && fileName !== WALL_FILE_NAME,
);
void Promise.all(subjectFileNames.map(renderOnWall));
