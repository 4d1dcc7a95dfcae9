import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles, useIsLargeText } from '@/lib/theme';

import { Backdrop } from './Backdrop';
import { Column } from './Column';
import { ScreenLook } from './screen-context';
import { StatTiles, type Stat } from './StatTiles';

type Props = {
  /** A line above the title, across the whole width. */
  overline?: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  stats?: readonly Stat[];
  children?: ReactNode;
};

export function Hero({ overline, title, subtitle, leading, actions, stats, children }: Props) {
  const styles = useStyles();
  const largeText = useIsLargeText();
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
          <View style={[styles.titles, largeText && styles.unsqueezed]}>
            <Text role="heading" variant="title" color="onSolid">
              {title}
            </Text>
            {subtitle ? <Text color="onSolid">{subtitle}</Text> : null}
          </View>
          {actions}
        </View>
        {stats && <StatTiles stats={stats} />}
        {children}
      </Column>
    </Backdrop>
  );
}

const useStyles = makeStyles(({ space }) => ({
  hero: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xl },
  overline: { marginBottom: -space.lg },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  unsqueezed: { flexBasis: 'auto' },
}));
