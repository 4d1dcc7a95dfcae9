import { Text } from '@/components/Text';
import { useTheme, type Tone } from '@/lib/theme';

import { Disc } from './Disc';

type Props = {
  name: string;
  size?: number;
  /** A white rim, to stand out from a gradient. */
  ringed?: boolean;
};

const TONES: Tone[] = ['green', 'blue', 'amber', 'violet'];

/** A name's initial on a disc, whose colour is the same wherever the name appears. */
export function Avatar({ name, size = 48, ringed }: Props) {
  const { colors, tones } = useTheme();
  const letters = Array.from(name);
  const sum = letters.reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return (
    <Disc
      size={size}
      rim={ringed ? colors.onSolid : undefined}
      fill={tones[TONES[sum % TONES.length] ?? 'green'].solid}
    >
      <Text
        variant="title"
        color="onSolid"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.62 }}
      >
        {letters[0]?.toUpperCase()}
      </Text>
    </Disc>
  );
}
