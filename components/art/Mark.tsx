import { Drawing } from './Drawing';
import { mark } from './shapes/creature';
import { place } from './shapes/pen';

const shapes = place({ x: 50, y: 50 }, mark);

type Props = { size?: number };

export function Mark({ size = 72 }: Props) {
  return <Drawing shapes={shapes} canvas={[100, 100]} width={size} />;
}
