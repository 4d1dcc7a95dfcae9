import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { IconDisc } from '@/components/layout/IconDisc';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

const BENEFITS = [
  { key: 'sessions', icon: 'message-circle', tone: 'blue' },
  { key: 'children', icon: 'users', tone: 'green' },
  { key: 'progress', icon: 'trending-up', tone: 'amber' },
  { key: 'noAds', icon: 'shield', tone: 'violet' },
] as const;

export function Benefits() {
  const styles = useStyles();
  const { t } = useTranslation('billing');
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ key, ...disc }) => (
        <View key={key} accessible style={styles.benefit}>
          <IconDisc {...disc} size={40} soft tile />
          <View style={styles.texts}>
            <Text variant="strong">{t(`benefits.${key}.title`)}</Text>
            <Text variant="secondary" color="muted">
              {t(`benefits.${key}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { flexGrow: 1, justifyContent: 'space-around' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
}));
