import { join } from 'node:path';
import sharp from 'sharp';

import { mark, portrait } from '../components/art/shapes/creature.ts';
import { box, place, solid, type Shape } from '../components/art/shapes/pen.ts';
import { paint } from '../lib/theme/art.ts';

const ASSETS = join(import.meta.dirname, '../assets');

// Android may crop a launcher icon to a circle 66/108 of its width.
const SAFE_ZONE_SCALE = 0.56;

const SEE_THROUGH: string[] = [paint.cream, paint.blush, paint.white];

function inColour(shapes: Shape[], recolour = (colour: string) => colour): string {
  const paths = shapes.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, transform = '' }) =>
      `<path d="${d}" fill="${recolour(fill)}" stroke="${recolour(stroke)}"
        stroke-width="${strokeWidth}" transform="${transform}"/>`
  );
  return `<g stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}

/** Android tints these icons itself and reads only their alpha, so the pale face is cut out. */
function asStencil(shapes: Shape[]): string {
  const mask = inColour(shapes, (colour) => {
    if (colour === 'none') return colour;
    return SEE_THROUGH.includes(colour) ? 'black' : 'white';
  });
  return `<mask id="cut">${mask}</mask><rect width="100" height="100" fill="white" mask="url(#cut)"/>`;
}

function centred(scale: number): Shape[] {
  return place({ x: 50, y: 50, scale }, mark);
}

const closeUp = [
  solid(box(0, 0, 100, 100, 0), paint.emerald),
  ...place({ x: 49, y: 75, scale: 1.16, turn: 6 }, portrait('curious')),
];
const head = place({ x: 50, y: 64.5, scale: 1.08 }, portrait('curious'));

const icons = [
  { name: 'icon', size: 1024, content: inColour(closeUp), opaque: true },
  { name: 'adaptive-icon', size: 1024, content: inColour(centred(SAFE_ZONE_SCALE)) },
  { name: 'adaptive-icon-monochrome', size: 1024, content: asStencil(centred(SAFE_ZONE_SCALE)) },
  { name: 'splash-icon', size: 1024, content: inColour(centred(0.86)) },
  { name: 'notification-icon', size: 96, content: asStencil(head) },
  { name: 'favicon', size: 48, content: inColour(head) },
];

for (const { name, size, content, opaque } of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 100 100">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (opaque) image.removeAlpha();
  await image.png({ palette: !opaque, dither: 0 }).toFile(join(ASSETS, `${name}.png`));
}
