import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles, useIsTablet } from '@/lib/theme';

type Props = { children: ReactElement[] };

/** Keyed cards, in one column on a phone and in two on a tablet. */
export function CardGrid({ children }: Props) {
  const styles = useStyles();
  const width = useIsTablet() ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {children.map((card) => (
        <View key={card.key} style={[styles.cell, { width }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  cell: { padding: space.sm },
}));
