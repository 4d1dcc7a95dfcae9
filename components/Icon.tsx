import Feather from '@expo/vector-icons/Feather';

import { useInk, type Ink } from '@/lib/theme';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; color?: Ink; onTint?: boolean };

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text', onTint }: Props) {
  return <Feather name={name} size={size} color={useInk(color, onTint)} aria-hidden />;
}
