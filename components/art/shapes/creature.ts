import { paint } from '../../../lib/theme/art.ts';
import { dot, line, oval, place, soft, solid, type Shape } from './pen.ts';

const { amber, blush, coral, cream, gold, ink, orange, white, wood } = paint;

const eye = [solid(oval(0, 0, 5.6, 6.4), ink), dot(1.9, -2.4, 2, white)];

function openEyes(gazeX: number, gazeY: number, scale = 1): Shape[] {
  return [-12, 12].flatMap((x) => place({ x: x + gazeX, y: gazeY - 2.5, scale }, eye));
}

const heart = soft('M23 -29c-10 -6 -4 -13 0 -8c4 -5 10 2 0 8Z', coral, 2);

const expressions = {
  curious: openEyes(0, 0),
  thinking: [...openEyes(3, -3.5, 0.9), line('M-15 -19q4 -2.5 8 -1M8 -21q5 -3 9 1', wood, 2)],
  happy: [
    line('M-17.5 -1q5.5 -9 11 0M6.5 -1q5.5 -9 11 0', ink, 3.4),
    soft('M-6 6.5H6C6 16 -6 16 -6 6.5Z', orange, 2),
    solid('M-4.8 7.5H4.8C4.4 14.5 -4.4 14.5 -4.8 7.5Z', ink),
  ],
  caring: [
    ...openEyes(0, 0.5),
    heart,
    line('M-18 -10.5q3 -3 7.5 -3M18 -10.5q-3 -3 -7.5 -3', wood, 1.8),
  ],
  worried: [
    ...openEyes(2, 1, 0.9),
    line('M-16 -9.5q5 -0.5 8 -3.5M20 -9.5q-5 -0.5 -8 -3.5', wood, 2),
  ],
  asleep: [line('M-17.5 -2q5.5 6 11 0M6.5 -2q5.5 6 11 0', ink, 3)],
};

type Expression = keyof typeof expressions;

/** The hook of a question mark. On the creature it is the tuft, and the body is its dot. */
export function hook(colour: string): Shape {
  return line('M0 0v-3c0 -7 10 -7 10 -15c0 -5.5 -4.5 -9 -10 -9c-5 0 -9 3 -10 7.5', colour, 7.5);
}

const feather = 'M0 -4C10 -4 9 13 0 22C-9 13 -10 -4 0 -4Z';

const body = [
  ...place({ x: 0, y: -27 }, [hook(gold)]),
  ...place({ x: -5, y: -26, turn: 140, scale: 0.48 }, [soft(feather, gold)]),
  ...place({ x: -10, y: -24, turn: 118, scale: 0.4 }, [soft(feather, gold)]),
  solid('M0 -28C20 -28 33 -13 33 6C33 23 20 31 0 31S-33 23 -33 6C-33 -13 -20 -28 0 -28Z', gold),
  dot(-12, -2, 15, cream),
  dot(12, -2, 15, cream),
];

const cheeks = solid(oval(-17.5, 6.4, 3.8, 2.4) + oval(17.5, 6.4, 3.8, 2.4), blush);
const beak = soft('M-4 5Q0 2.5 4 5Q2.5 7.5 0 9Q-2.5 7.5 -4 5Z', orange, 2.6);
const chest = line('M-12 19q3 3.5 6 0M6 19q3 3.5 6 0M-3 23q3 3.5 6 0', amber, 1.8);
const wing = [soft(feather, amber)];
const feet = line('M-10 28v6M-15 35h8M10 28v6M7 35h8', orange, 4);

/** The askling without limbs, for close-ups. */
export function portrait(expression: Expression): Shape[] {
  return [...body, ...expressions[expression], cheeks, beak];
}

/**
 * The askling, centred on its body: 58 up to the top of the tuft, 37 down to the soles.
 * Each wing is lifted by an angle, from hanging (0) to straight up (180).
 */
export function creature(expression: Expression, leftWing = 22, rightWing = 22): Shape[] {
  return [
    feet,
    ...place({ x: -29, y: 2, turn: leftWing }, wing),
    ...place({ x: 29, y: 2, turn: -rightWing }, wing),
    ...portrait(expression),
    chest,
  ];
}

/** The brand mark, centred on (0, 0). It fits a square of 100. */
export const mark = place({ x: 0, y: 10.5 }, creature('curious', 38, 38));
