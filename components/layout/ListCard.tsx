import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { Card } from './Card';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  pills?: ReactNode;
  /** The row whose detail is open beside the list. */
  selected?: boolean;
  onPress?: () => void;
  /** Goes under the row, at the card's full width. */
  children?: ReactNode;
};

export function ListCard({ leading, title, subtitle, pills, selected, onPress, children }: Props) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={selected && styles.selected}>
      <View style={styles.row}>
        {leading}
        <View style={styles.body}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {pills ? <View style={styles.pills}>{pills}</View> : null}
        </View>
        {onPress && <Icon name="chevron-right" color="muted" />}
      </View>
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ tones, space }) => ({
  selected: { boxShadow: `inset 0 0 0 2px ${tones.green.ink}` },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  body: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.sm },
}));
