import { Icon, type IconName } from '@/components/Icon';
import { useTheme, type Tone } from '@/lib/theme';

import { Disc } from './Disc';

type Props = {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** A tint under a coloured icon, in place of a solid under a white one. */
  soft?: boolean;
  /** A rounded square. */
  tile?: boolean;
};

export function IconDisc({ icon, tone = 'green', size = 48, soft, tile }: Props) {
  const { tones, radius } = useTheme();
  return (
    <Disc
      size={size}
      fill={soft ? tones[tone].tint : tones[tone].solid}
      radius={tile ? radius.control : undefined}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={soft ? tone : 'onSolid'} />
    </Disc>
  );
}
