import { View } from 'react-native';

import { makeStyles, useIsLargeText } from '@/lib/theme';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

export type Stat = { icon: IconName; value: string | number; label: string };

type Props = { stats: readonly Stat[] };

/** A hero's figures: side by side, or one a line when the text is large. */
export function StatTiles({ stats }: Props) {
  const styles = useStyles();
  const largeText = useIsLargeText();
  return (
    <View style={[styles.stats, !largeText && styles.sideBySide]}>
      {stats.map(({ icon, value, label }) => (
        <View key={label} accessible style={[styles.tile, largeText ? styles.line : styles.third]}>
          <Icon name={icon} size={18} color="onSolid" />
          <Text variant="header" color="onSolid" center>
            {value}
          </Text>
          <Text variant="caption" color="onSolid" center>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  stats: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.glassEdge,
    borderRadius: radius.card,
    backgroundColor: colors.glass,
  },
  third: { flex: 1, gap: 2, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
}));
