import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

type Props = { title: string; note?: string; children: ReactNode };

export function SummaryCard({ title, note, children }: Props) {
  const styles = useStyles();
  return (
    <Card title={title} style={styles.card}>
      {children}
      {note ? (
        <Text variant="secondary" color="muted">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.lg },
}));
