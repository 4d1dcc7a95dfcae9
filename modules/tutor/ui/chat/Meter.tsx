import { View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles, useTheme, type Tone } from '@/lib/theme';

type Props = { label: string; value: number; max: number; tone: Tone };

/** A count in words, over one segment a step for a child who would rather see it. */
export function Meter({ label, value, max, tone }: Props) {
  const styles = useStyles();
  const filled = { backgroundColor: useTheme().tones[tone].vivid };
  return (
    <View style={styles.meter}>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <View style={styles.segments}>
        {Array.from({ length: max }, (_, step) => (
          <View key={step} style={[styles.segment, step < value && filled]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  meter: { flexGrow: 1, gap: 3 },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.divider },
}));
