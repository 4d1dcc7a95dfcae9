import { Drawing } from './Drawing';
import { mark } from './shapes/creature';

type Props = { size?: number };

export function Mark({ size = 72 }: Props) {
  return <Drawing shapes={mark} canvas={[100, 100]} width={size} />;
}
