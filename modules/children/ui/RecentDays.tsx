import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Disc } from '@/components/layout/Disc';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { makeStyles, useTheme } from '@/lib/theme';
import type { Child } from '@/schemas/children';

import { sessionsIn } from '../logic/totals';

type Props = { days: Child['recentDays'] };

export function RecentDays({ days }: Props) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { t } = useTranslation(['children', 'dashboard']);
  const format = useFormat();
  const sessions = (count: number) => t('dashboard:sessionCount', { count });
  const spoken = days.map((day) => `${format.weekday(day.date)}: ${sessions(day.sessions)}`);

  return (
    <View style={styles.strip}>
      <View accessible style={styles.row}>
        <Text variant="label">{t('card.recentDays')}</Text>
        <Text variant="secondary" color="muted">
          {sessions(sessionsIn(days))}
        </Text>
      </View>
      <View accessible role="img" aria-label={spoken.join(', ')} style={styles.row}>
        {days.map((day, index) => (
          <View key={day.date} style={styles.day}>
            <Disc size={32} fill={day.sessions > 0 ? tones.green.solid : colors.quiet}>
              {day.sessions > 0 && (
                <Text variant="label" color="onSolid" allowFontScaling={false}>
                  {day.sessions}
                </Text>
              )}
            </Disc>
            <Text
              variant="caption"
              color={index === days.length - 1 ? 'green' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {format.weekday(day.date)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  strip: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: space.xs },
}));
