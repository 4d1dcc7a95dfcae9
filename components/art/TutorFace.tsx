import { paint } from '@/lib/theme/art';

import { Drawing } from './Drawing';
import { portrait } from './shapes/creature';
import { dot, place } from './shapes/pen';

const HEAD_TILTS = { curious: 0, thinking: -9, happy: 0, caring: 9 };

type Props = { size?: number; mood?: keyof typeof HEAD_TILTS };

export function TutorFace({ size = 32, mood = 'curious' }: Props) {
  const shapes = [
    dot(50, 50, 50, paint.emerald),
    ...place({ x: 50, y: 73, scale: 1.18, turn: HEAD_TILTS[mood] }, portrait(mood)),
  ];
  return <Drawing shapes={shapes} canvas={[100, 100]} width={size} radius={size / 2} />;
}
