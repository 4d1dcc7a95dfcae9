import { paint } from '../../../lib/theme/art.ts';
import { hook } from './creature.ts';
import { box, dot, line, oval, place, soft, solid, type Shape } from './pen.ts';

// The things that share a scene with the creature, each drawn around (0, 0).

export function questionMark(colour: string): Shape[] {
  return [hook(colour), dot(0, 11, 4.4, colour)];
}

export const eggInNest = [
  solid(
    'M0 -28C12 -28 20 -9 20 2C20 14 11 20 0 20S-20 14 -20 2C-20 -9 -12 -28 0 -28Z',
    paint.white
  ),
  solid(oval(-6, -13, 3) + oval(9, -4, 4) + oval(-10, 1, 2.2) + oval(5, -18, 1.6), paint.mint),
  soft('M-24 9Q0 15 24 9C22 20 13 23 0 23S-22 20 -24 9Z', paint.wood, 5),
  line('M-18 14q7 3 14 2.5M4 16.5q7 0 13 -2.5M-6 21h11', paint.gold, 1.6),
];

export const plusBadge = [dot(0, 0, 11, paint.green), line('M-5 0h10M0 -5v10', paint.white, 3)];

export const speechBubble = [
  solid(box(-26, -17, 52, 34, 14), paint.blue),
  soft('M-17 12l-4 11l15 -8Z', paint.blue),
  ...[-12, 0, 12].map((x) => dot(x, 0, 3.6, paint.white)),
];

export const magnifier = [
  line('M0 22v22', paint.wood, 7),
  dot(0, 0, 23, paint.blue),
  dot(0, 0, 17.5, paint.white),
  line('M-11.5 2A12 12 0 0 1 -5 -10.5', paint.sky, 3.2),
];

export const calendar = [
  solid(box(-27, -24, 54, 50, 8), paint.white),
  solid('M-27 -10v-7a8 8 0 0 1 8 -8h38a8 8 0 0 1 8 8v7Z', paint.violet),
  line('M-13 -29v8M13 -29v8', paint.lilac, 4),
  ...[-21, -10, 1, 12].map((x) => solid(box(x, -3, 8.5, 8.5, 2.5), paint.mist)),
  ...[-21, -10, 1].map((x) => solid(box(x, 9, 8.5, 8.5, 2.5), paint.mist)),
];

export const snore = [line('M-4 -4h8l-8 8h8', paint.violet, 2.4)];

export const cloudWithoutSignal = [
  solid('M-20 20a15 15 0 0 1 -3 -29.7a21 21 0 0 1 40.5 -3.3a16.6 16.6 0 0 1 1.5 33Z', paint.white),
  line('M-15 -2q14 -12 28 0M-9 5q8 -7 16 0', paint.slate, 3.4),
  dot(-1, 11.5, 2.6, paint.slate),
  line('M-12 -12l23 25', paint.white, 7.5),
  line('M-12 -12l23 25', paint.coral, 3.4),
];

function block(colour: string, sign: string): Shape[] {
  return [solid(box(-11, -11, 22, 22, 5), colour), line(sign, paint.white, 3)];
}

export const tumblingBlocks = [
  ...place({ x: -12, y: 0 }, block(paint.blue, oval(0, 0, 4.5))),
  ...place({ x: 17, y: -2.5, turn: 24 }, block(paint.green, 'M0 -4.5l5 8.5h-10Z')),
  ...place({ x: -3, y: -31, turn: 16, scale: 1.2 }, block(paint.coral, 'M0 -5.5v6M0 5.5v0.1')),
  line('M-17 -52l-3 -5M-3 -53v-6M11 -49l4 -5', paint.coral, 2.2),
];

export const signpost = [
  line('M0 -42v82', paint.wood, 6),
  ...place({ x: 0, y: -27, turn: -6 }, [
    soft('M-17 -7h33l8 7l-8 7h-33Z', paint.green, 4),
    line('M-9 0h20', paint.white, 2.6),
  ]),
  ...place({ x: 0, y: -3, turn: -5 }, [
    soft('M17 -7h-33l-8 7l8 7h33Z', paint.coral, 4),
    line('M-11 0h20', paint.white, 2.6),
  ]),
  line('M7 42l3 -8M12 42l6 -5M-7 42l-3 -6', paint.green, 2.4),
];

export const padlock = [
  line('M-13 -16v-12a13 13 0 0 1 26 0v12', paint.slate, 7),
  solid(box(-24, -19, 48, 40, 10), paint.violet),
  line('M-17 -5v-3q0 -4 4 -4', paint.lilac, 2.4),
  dot(0, -2, 5.5, paint.white),
  line('M0 0v9', paint.white, 4.5),
];

export const lightBulb = [
  line('M0 -25v-6M-18 -18l-4 -4M18 -18l4 -4M-25 0h-6M25 0h6', paint.amber, 3),
  solid(box(-7, 16, 14, 13, 4.5), paint.slate),
  soft(
    'M-7 18c0 -7 -9.5 -9 -9.5 -18.5a16.5 16.5 0 0 1 33 0c0 9.5 -9.5 11.5 -9.5 18.5Z',
    paint.gold
  ),
  line('M0 17V6l-5 -5M0 6l5 -5M-11 -3q1 -6 7 -8', paint.cream, 2.6),
];

export const sentEnvelope = [
  line('M-42 -7h9M-46 2h13', paint.blue, 2.6),
  solid(box(-27, -19, 54, 38, 6), paint.white),
  line('M-21 13l12 -11M21 13L9 2', paint.mist, 2),
  soft('M-22 -16.5h44L0 2Z', paint.sky, 5),
  dot(23, 16, 10, paint.green),
  line('M18.5 16l3.2 3.5l6 -6.5', paint.white, 2.8),
];

export function shadow(x: number, halfWidth: number): Shape {
  return { ...solid(oval(x, 112, halfWidth, 3.5), paint.ink), opacity: 0.14 };
}
