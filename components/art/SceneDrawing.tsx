import { Drawing } from './Drawing';
import { solid } from './shapes/pen';
import { backdrop, scenes } from './shapes/scenes';
import { useTint } from './useTint';

export type Scene = keyof typeof scenes;

type Props = { scene: Scene; size?: number };

export function SceneDrawing({ scene, size = 160 }: Props) {
  const { tint, shapes } = scenes[scene];
  const patch = solid(backdrop, useTint(tint));
  return <Drawing shapes={[patch, ...shapes]} canvas={[160, 128]} width={size} />;
}
