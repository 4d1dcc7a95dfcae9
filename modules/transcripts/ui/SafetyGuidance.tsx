import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { useClearAlert } from '../data/useClearAlert';

type Props = { sessionId: string; messageId: string };

const STEPS = [
  { key: 'talk', icon: 'heart' },
  { key: 'ask', icon: 'message-circle' },
  { key: 'help', icon: 'phone' },
] as const;

/** What a parent can do after a safety alert. Seeing it is what clears the alert. */
export function SafetyGuidance({ sessionId, messageId }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('transcripts');
  useClearAlert(sessionId, messageId);
  return (
    <Card title={t('guidance.title')} style={styles.card}>
      <Text variant="secondary">{t('guidance.intro')}</Text>
      {STEPS.map(({ key, icon }) => (
        <View key={key} style={styles.step}>
          <Icon name={icon} size={18} color="blue" onTint />
          <Text variant="secondary" style={styles.advice}>
            {t(`guidance.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ tones, space }) => ({
  card: { backgroundColor: tones.blue.tint },
  step: { flexDirection: 'row', gap: space.md },
  advice: { flex: 1 },
}));
