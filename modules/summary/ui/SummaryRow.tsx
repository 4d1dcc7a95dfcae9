import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles, useIsLargeText } from '@/lib/theme';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle: string;
  trailing: ReactNode;
  /** Goes under the row, at its full width. */
  children?: ReactNode;
};

export function SummaryRow({ leading, title, subtitle, trailing, children }: Props) {
  const styles = useStyles();
  const largeText = useIsLargeText();
  return (
    <View role="group" aria-label={title} style={styles.entry}>
      <View accessible style={styles.row}>
        {!largeText && leading}
        <View style={largeText ? styles.wholeLine : styles.titles}>
          <Text variant="strong">{title}</Text>
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  entry: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  wholeLine: { width: '100%' },
  titles: { flex: 1 },
}));
