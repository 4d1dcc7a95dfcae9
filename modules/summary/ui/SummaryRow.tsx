import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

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
  return (
    <View role="group" aria-label={title} style={styles.entry}>
      <View accessible style={styles.row}>
        {leading}
        <View style={styles.titles}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
}));
