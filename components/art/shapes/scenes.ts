import { paint } from '../../../lib/theme/art.ts';
import { creature } from './creature.ts';
import { dot, line, place, sparkle, type Picture, type Shape } from './pen.ts';
import {
  calendar,
  cloudWithoutSignal,
  eggInNest,
  lightBulb,
  magnifier,
  padlock,
  plusBadge,
  questionMark,
  sentEnvelope,
  shadow,
  signpost,
  snore,
  speechBubble,
  tumblingBlocks,
} from './things.ts';

const { amber, blue, coral, green, violet } = paint;

// Every scene is drawn on 160 by 128, over this patch of its tint.
export const backdrop =
  'M88 4C134 3 159 32 159 78C159 118 140 126 82 126C22 126 1 118 1 80C1 36 36 5 88 4Z';

function onTheLeft(shapes: Shape[], turn = 0): Shape[] {
  return [shadow(50, 24), ...place({ x: 50 + turn / 2, y: 79.5, scale: 0.88, turn }, shapes)];
}

export const scenes = {
  children: {
    tint: 'green',
    shapes: [
      ...onTheLeft(creature('caring', 22, 110), 4),
      shadow(117, 20),
      ...place({ x: 117, y: 87 }, eggInNest),
      ...place({ x: 117, y: 39 }, plusBadge),
      sparkle(87, 32, 5, amber),
    ],
  },
  sessions: {
    tint: 'blue',
    shapes: [
      ...onTheLeft(creature('curious', 130)),
      ...place({ x: 114, y: 47, turn: -4 }, speechBubble),
      sparkle(124, 88, 6, amber),
      dot(108, 98, 2.2, blue),
    ],
  },
  search: {
    tint: 'teal',
    shapes: [
      ...place({ x: 118, y: 55, turn: 42 }, magnifier),
      ...onTheLeft(creature('thinking', 22, 92), 4),
      ...place({ x: 119, y: 60, scale: 0.42 }, questionMark(blue)),
    ],
  },
  week: {
    tint: 'violet',
    shapes: [
      shadow(116, 27),
      ...place({ x: 116, y: 86 }, calendar),
      ...onTheLeft(creature('asleep', 10, 10), -6),
      ...place({ x: 78, y: 48, scale: 0.8, turn: -10 }, snore),
      ...place({ x: 92, y: 33, scale: 1.2, turn: 8 }, snore),
    ],
  },
  offline: {
    tint: 'grey',
    shapes: [
      ...place({ x: 112, y: 49, scale: 0.95 }, cloudWithoutSignal),
      line('M102 77l-2 6M116 80l-2 6M130 77l-2 6M107 93l-2 6M122 94l-2 6', blue, 2.6),
      ...onTheLeft(creature('worried')),
    ],
  },
  error: {
    tint: 'rose',
    shapes: [
      shadow(116, 27),
      ...place({ x: 114, y: 101 }, tumblingBlocks),
      ...onTheLeft(creature('worried', 48, 60), -3),
    ],
  },
  lost: {
    tint: 'teal',
    shapes: [
      shadow(118, 18),
      ...place({ x: 116, y: 69 }, signpost),
      ...onTheLeft(creature('thinking', 22, 100), -4),
    ],
  },
  locked: {
    tint: 'violet',
    shapes: [
      shadow(116, 25),
      ...place({ x: 116, y: 91 }, padlock),
      ...onTheLeft(creature('caring'), 4),
      sparkle(94, 30, 5, amber),
    ],
  },
  solved: {
    tint: 'green',
    shapes: [
      shadow(80, 20),
      ...place({ x: 80, y: 68, scale: 0.92, turn: -6 }, creature('happy', 135, 135)),
      sparkle(34, 40, 7, amber),
      sparkle(134, 84, 6, amber),
      line('M112 22q7 0 6 6t6 6M26 92l5 3', coral, 3),
      line('M16 70q4 -5 8 -1t8 -1M137 50l4 -4', violet, 3),
      line('M50 22l3 5M118 101l4 -4', blue, 3),
      dot(100, 20, 2.5, green),
      dot(42, 104, 2.5, green),
      dot(144, 66, 2.2, coral),
    ],
  },
  revealed: {
    tint: 'indigo',
    shapes: [
      ...place({ x: 112, y: 51, turn: 10 }, lightBulb),
      ...onTheLeft(creature('happy', 22, 130), 3),
      sparkle(130, 94, 5, violet),
    ],
  },
  mail: {
    tint: 'blue',
    shapes: [
      ...place({ x: 117, y: 52, turn: -12, scale: 0.92 }, sentEnvelope),
      ...onTheLeft(creature('curious', 22, 120)),
      sparkle(116, 94, 5, amber),
    ],
  },
} satisfies Record<string, Picture>;
