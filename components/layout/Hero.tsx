import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { Backdrop } from './Backdrop';
import { Column } from './Column';
import { ScreenLook } from './screen-context';

type Props = {
  /** A line above the title, across the whole width. */
  overline?: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  stats?: readonly { icon: IconName; value: string | number; label: string }[];
  children?: ReactNode;
};

export function Hero({ overline, title, subtitle, leading, actions, stats, children }: Props) {
  const styles = useStyles();
  const { gradient, width } = use(ScreenLook);
  return (
    <Backdrop gradient={gradient}>
      <Column width={width} style={styles.hero}>
        {overline ? (
          <Text variant="label" color="onSolid" style={styles.overline}>
            {overline}
          </Text>
        ) : null}
        <View style={styles.top}>
          {leading}
          <View style={styles.titles}>
            <Text role="heading" variant="title" color="onSolid">
              {title}
            </Text>
            {subtitle ? <Text color="onSolid">{subtitle}</Text> : null}
          </View>
          {actions}
        </View>
        {stats && (
          <View style={styles.stats}>
            {stats.map(({ icon, value, label }) => (
              <View key={label} accessible style={styles.tile}>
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
        )}
        {children}
      </Column>
    </Backdrop>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  hero: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xl },
  overline: { marginBottom: -space.lg },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1, gap: 2 },
  stats: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    borderRadius: radius.card,
    backgroundColor: colors.glass,
  },
}));
