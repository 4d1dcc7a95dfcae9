import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, useIsTablet } from '@/lib/theme';

import { InDetailPane } from './screen-context';

type Props = { list: ReactNode; detail: ReactNode };

/** A list beside its detail, if it has one, on a tablet. A phone shows the list alone. */
export function Split({ list, detail }: Props) {
  const styles = useStyles();
  const beside = useIsTablet() && Boolean(detail);
  return (
    <View style={styles.split}>
      <View style={beside ? styles.list : styles.fill}>{list}</View>
      {beside && (
        <View style={styles.fill}>
          <InDetailPane value>{detail}</InDetailPane>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: {
    width: '42%',
    minWidth: 320,
    maxWidth: size.form,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  fill: { flex: 1 },
}));
