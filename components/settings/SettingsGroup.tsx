import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

type Props = { title?: string; note?: string; children: ReactNode };

export function SettingsGroup({ title, note, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="label" color="muted" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card aria-label={title} style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.ruled}>{row}</View>
        ))}
      </Card>
      {note ? (
        <Text variant="secondary" color="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  group: { gap: space.sm },
  title: {
    marginTop: space.sm,
    paddingHorizontal: space.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  card: { gap: 0, padding: 0 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  note: { paddingHorizontal: space.xs },
}));
