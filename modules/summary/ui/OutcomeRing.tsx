import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { OUTCOME_LOOK } from '@/components/feedback/OutcomeBadge';
import { Icon } from '@/components/Icon';
import { Disc } from '@/components/layout/Disc';
import { Text } from '@/components/Text';
import { useTheme } from '@/lib/theme';
import type { Tally } from '@/schemas/summary';

import { slicesOf } from '../logic/tally';

type Props = { tally: Tally };

const SIZE = 132;
const THICKNESS = 26;
const SIGN = 20;
const CENTER = SIZE / 2;
const RADIUS = CENTER - THICKNESS / 2;
const LENGTH = 2 * Math.PI * RADIUS;

/** Where a sign goes, this part of a turn clockwise from the top. */
const signPlace = (turn: number) => ({
  left: CENTER + RADIUS * Math.sin(2 * Math.PI * turn) - SIGN / 2,
  top: CENTER - RADIUS * Math.cos(2 * Math.PI * turn) - SIGN / 2,
});

/** Gaps part the slices and each carries its outcome's sign, so the ring needs no colour. */
export function OutcomeRing({ tally }: Props) {
  const { t } = useTranslation('summary');
  const { colors, tones } = useTheme();
  const slices = slicesOf(tally).map((slice) => ({ ...slice, ...OUTCOME_LOOK[slice.outcome] }));
  const gap = slices.length > 1 ? 3 : 0;
  // A sliver has no room for a sign. The legend, in the same order, names it.
  const signed = slices.filter(({ share }) => share * LENGTH >= SIGN);

  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {slices.map(({ outcome, tone, start, share }) => (
          <Circle
            key={outcome}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={tones[tone].vivid}
            strokeWidth={THICKNESS}
            strokeDasharray={[Math.max(share * LENGTH - gap, 1), LENGTH]}
            transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      {signed.map(({ outcome, tone, icon, start, share }) => (
        <View key={outcome} style={[styles.sign, signPlace(start + (share - gap / LENGTH) / 2)]}>
          <Disc size={SIGN} fill={colors.card}>
            <Icon name={icon} size={13} color={tone} />
          </Disc>
        </View>
      ))}
      <Text variant="title" allowFontScaling={false}>
        {tally.sessions}
      </Text>
      <Text variant="caption" color="muted" allowFontScaling={false}>
        {t('chart.total')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  sign: { position: 'absolute' },
});
