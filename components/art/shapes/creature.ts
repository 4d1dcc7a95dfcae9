import { paint } from '../../../lib/theme/art.ts';
import { dot, line, oval, place, soft, solid, type Shape } from './pen.ts';

const { amber, blush, cream, gold, ink, orange, white } = paint;

const eye = [solid(oval(0, 0, 5, 6), ink), dot(1.7, -2.3, 1.8, white)];

function openEyes(gazeX: number, gazeY: number, scale = 1): Shape[] {
  return [-12, 12].flatMap((x) => place({ x: x + gazeX, y: gazeY - 3, scale }, eye));
}

const expressions = {
  curious: openEyes(0, 0),
  thinking: [...openEyes(3, -2.5, 0.85), line('M-16 -12.5h8M9 -19q5 -3 10 1', ink, 2)],
  happy: [
    line('M-17.5 -1q5.5 -9 11 0M6.5 -1q5.5 -9 11 0', ink, 3.4),
    solid(oval(0, 10, 4.6, 6), orange),
    solid(oval(0, 10.5, 2.8, 3.6), ink),
  ],
  caring: [...openEyes(0, 1.5, 0.9), line('M-18 -9q5 -0.5 8 -3.5M18 -9q-5 -0.5 -8 -3.5', ink, 2)],
  asleep: [line('M-17.5 -2q5.5 6 11 0M6.5 -2q5.5 6 11 0', ink, 3)],
};

export type Expression = keyof typeof expressions;

/** The hook of a question mark. On the creature it is the tuft, and the body is its dot. */
export function hook(colour: string): Shape {
  return line('M0 0v-3c0 -7 10 -7 10 -15c0 -5.5 -4.5 -9 -10 -9c-5 0 -9 3 -10 7.5', colour, 7);
}

const body = [
  ...place({ x: 0, y: -27 }, [hook(gold)]),
  solid('M0 -28C20 -28 33 -13 33 6C33 23 20 31 0 31S-33 23 -33 6C-33 -13 -20 -28 0 -28Z', gold),
  line('M-12 19q3 3.5 6 0M6 19q3 3.5 6 0M-3 23q3 3.5 6 0', amber, 1.8),
  dot(-12, -2, 15, cream),
  dot(12, -2, 15, cream),
  solid(oval(-18, 6, 4, 2.6) + oval(18, 6, 4, 2.6), blush),
];

const beak = soft('M-4 5Q0 2.5 4 5Q2.5 8 0 9.5Q-2.5 8 -4 5Z', orange, 2.6);
const wing = [soft('M0 -4C9 -4 8 12 0 21C-8 12 -9 -4 0 -4Z', amber, 2)];
const feet = line('M-10 28v6M-15 35h8M10 28v6M7 35h8', orange, 4);

/**
 * The askling, centred on its body: 58 up to the top of the tuft, 37 down to the soles.
 * Each wing is lifted by an angle, from hanging (0) to straight up (180).
 */
export function creature(expression: Expression, leftWing = 22, rightWing = 22): Shape[] {
  return [
    feet,
    ...place({ x: -29, y: 2, turn: leftWing }, wing),
    ...place({ x: 29, y: 2, turn: -rightWing }, wing),
    ...body,
    ...expressions[expression],
    beak,
  ];
}

/** The brand mark, on a square of 100. */
export const mark = place({ x: 50, y: 60.5 }, creature('curious'));
