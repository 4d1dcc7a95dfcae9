import type { SubjectKey } from '@/schemas/subjects';

import { Drawing } from './Drawing';
import { box, solid } from './shapes/pen';
import { subjects } from './shapes/subjects';
import { useTint } from './useTint';

type Props = { subjectKey: SubjectKey | null; size?: number };

export function SubjectDrawing({ subjectKey, size = 48 }: Props) {
  const { tint, shapes } = subjects[subjectKey ?? 'custom'];
  const tile = solid(box(0, 0, 48, 48, 12), useTint(tint));
  return <Drawing shapes={[tile, ...shapes]} canvas={[48, 48]} width={size} />;
}
