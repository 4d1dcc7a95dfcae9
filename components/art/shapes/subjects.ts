import { paint } from '../../../lib/theme/art.ts';
import type { SubjectKey } from '../../../schemas/subjects.ts';
import { box, dot, line, oval, place, soft, solid, type Picture } from './pen.ts';

// Every subject is drawn on a square of 48.
export const subjects: Record<SubjectKey | 'custom', Picture> = {
  mathematics: {
    tint: 'blue',
    shapes: [
      solid(box(9, 9, 14, 14, 4.5), paint.blue),
      solid(box(25, 9, 14, 14, 4.5), paint.amber),
      solid(box(9, 25, 14, 14, 4.5), paint.coral),
      solid(box(25, 25, 14, 14, 4.5), paint.green),
      line(
        'M12.7 16h6.6M16 12.7v6.6M28.7 16h6.6M13.5 29.5l5 5m0 -5l-5 5M29 30h6m-6 4h6',
        paint.white,
        2.1
      ),
    ],
  },
  english: {
    tint: 'rose',
    shapes: [
      solid(box(7.5, 10, 33, 24, 8), paint.coral),
      soft('M15 32v7l8 -7Z', paint.coral, 2),
      line(
        'M13.5 27.5l4.5 -11.5l4.5 11.5M15 24.3h6M34 20.5v7' + oval(30.4, 24, 3.5),
        paint.white,
        2.4
      ),
    ],
  },
  biology: {
    tint: 'green',
    shapes: [
      soft('M37 10C21 9 10 15 11 26c0.5 5 5 9 11 9c11 0 16 -11 15 -25Z', paint.green, 2),
      line('M16 31L31 16M21 26v-7M26 21h5', paint.mint, 1.8),
      line('M9.5 38l5 -5.5', paint.green, 2.8),
      dot(30.5, 27.5, 3.2, paint.ink),
      dot(33, 33, 6.5, paint.coral),
      line('M30.5 27.5l5 11', paint.ink, 1),
      solid(
        oval(29.7, 33.5, 1.2) + oval(35, 30.3, 1.2) + oval(32, 37, 1) + oval(36.8, 34.3, 1),
        paint.ink
      ),
    ],
  },
  geography: {
    tint: 'teal',
    shapes: [
      line('M34 10.5A15 15 0 0 1 12.5 31.5M23.5 36v4M17.5 40.5h12', paint.amber, 2.6),
      dot(23, 20.5, 11.5, paint.blue),
      solid(
        'M15 12.2c3 -0.5 7 0.5 6.5 3.5s-4 2 -3.5 4.5s4 2 3.5 5s-2 4.5 -3.5 4s-1 -4 -2.5 -5.5s-3 -1.5 -4 -3.2A11.5 11.5 0 0 1 15 12.2Z',
        paint.mint
      ),
      solid(
        'M29 10.7c-3 1.5 -4 4 -2 5.5s-2 3 -1 5.5s3.5 1 4 3s0 3 1.5 3.5A11.5 11.5 0 0 0 29 10.7Z',
        paint.mint
      ),
    ],
  },
  reading: {
    tint: 'orange',
    shapes: [
      solid(box(6.5, 15, 35, 21.5, 3) + box(20, 33, 8, 5.5, 2.5), paint.orange),
      soft('M24 15c-4 -3 -9 -3.5 -13.5 -2.5v19c4.5 -1 9.5 -0.5 13.5 2Z', paint.white, 1.5),
      soft('M24 15c4 -3 9 -3.5 13.5 -2.5v19c-4.5 -1 -9.5 -0.5 -13.5 2Z', paint.cream, 1.5),
      line(
        'M24 15v18.5M13.5 17.5q4 -0.5 7 1M13.5 22q4 -0.5 7 1M13.5 26.5q4 -0.5 7 1',
        paint.amber,
        1.5
      ),
      soft('M29 11.8l5 -0.8v13l-2.5 -2l-2.5 2.6Z', paint.green, 1),
    ],
  },
  physics: {
    tint: 'indigo',
    shapes: [
      ...[0, 60, 120].flatMap((turn) =>
        place({ x: 24, y: 24, turn }, [line(oval(0, 0, 15.5, 6.3), paint.blue, 2.1)])
      ),
      dot(24, 24, 3.8, paint.coral),
      dot(32, 11, 2.7, paint.amber),
      dot(9, 25.5, 2.7, paint.amber),
      dot(32, 37, 2.7, paint.amber),
    ],
  },
  chemistry: {
    tint: 'violet',
    shapes: [
      soft('M21 14h6v8l8 15H13l8 -15Z', paint.lilac, 5),
      soft('M16.7 30q4 -2 7.3 -0.5t7 0l4 7.5H13Z', paint.violet, 5),
      line('M17.5 12.5h13', paint.violet, 3),
      solid(oval(20, 34.5, 1.9) + oval(27.5, 33, 1.3) + oval(24.5, 22.5, 1.5), paint.white),
      dot(35.5, 16, 2.5, paint.green),
      dot(37.5, 9.5, 1.6, paint.amber),
    ],
  },
  economics: {
    tint: 'lime',
    shapes: [
      solid(
        box(9.5, 30, 8, 9, 2.5) + box(20, 24, 8, 15, 2.5) + box(30.5, 13, 8, 26, 2.5),
        paint.green
      ),
      dot(16, 15.5, 7.5, paint.amber),
      dot(16, 15.5, 5.3, paint.gold),
      line('M16 13v5', paint.cream, 2.2),
    ],
  },
  custom: {
    tint: 'grey',
    shapes: [
      solid(box(10.5, 9, 23, 30, 4), paint.blue),
      solid(box(17, 15, 11.5, 7, 2), paint.white),
      line('M9 16h4M9 24h4M9 32h4', paint.sky, 2.2),
      ...place({ x: 34, y: 29, turn: 28 }, [
        solid(box(-3, -13, 6, 8, 2), paint.coral),
        solid('M-3 -9h6V7h-6Z', paint.gold),
        solid('M-3 7h6l-3 6Z', paint.cream),
        soft('M-0.8 11h1.6l-0.8 1.8Z', paint.ink, 0.8),
      ]),
    ],
  },
};
