import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

export const WORKSHEET_QUESTION = 'Solve for x: 3x + 5 = 20';

const WORKSHEET = join(import.meta.dirname, '../../assets/worksheet.jpg');
/** In grey levels of 255. Resizing and compressing again move a thumbnail by one or two. */
const TOLERANCE = 5;

const thumbnail = (image: Buffer) =>
  sharp(image).resize(32, 32, { fit: 'fill' }).greyscale().raw().toBuffer();

export async function isWorksheet(jpeg: Buffer) {
  const [seen, known] = await Promise.all([thumbnail(jpeg), readFile(WORKSHEET).then(thumbnail)]);
  const distance = seen.reduce((sum, grey, index) => sum + Math.abs(grey - (known[index] ?? 0)), 0);
  return distance / seen.length < TOLERANCE;
}
