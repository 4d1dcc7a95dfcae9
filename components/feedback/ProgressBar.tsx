import { View } from 'react-native';

import { makeStyles, useTheme, type Tone } from '@/lib/theme';

type Props = { label: string; value: number; max: number; tone?: Tone };

export function ProgressBar({ label, value, max, tone = 'green' }: Props) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].vivid;
  const filled = Math.min(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={filled}
      style={styles.track}
    >
      <View style={[styles.fill, { flex: filled, backgroundColor }]} />
      <View style={{ flex: max - filled }} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  fill: { borderRadius: radius.round },
}));
