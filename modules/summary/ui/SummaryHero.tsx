import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { Hero } from '@/components/layout/Hero';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { makeStyles } from '@/lib/theme';
import type { WeekSummary } from '@/schemas/summary';

type Props = {
  /** The week that was asked for. Without one, it is this week. */
  week: string | undefined;
  summary: WeekSummary | undefined;
  onShow: (week: string | undefined) => void;
};

const NOT_LOADED = '–';

export function SummaryHero({ week, summary, onShow }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('summary');
  const format = useFormat();
  const { weekStart = week, earlierWeek, laterWeek, total } = summary ?? {};
  const isPast = Boolean(summary ? laterWeek : week);

  return (
    <Hero
      title={t('title')}
      actions={
        <View style={styles.action}>
          {isPast && (
            <Button
              compact
              variant="glass"
              label={t('thisWeek')}
              onPress={() => onShow(undefined)}
            />
          )}
        </View>
      }
      stats={[
        { icon: 'message-circle', value: total?.sessions ?? NOT_LOADED, label: t('sessions') },
        { icon: 'clock', value: total?.minutes ?? NOT_LOADED, label: t('minutes') },
        { icon: 'star', value: total?.outcomes.solved_alone ?? NOT_LOADED, label: t('alone') },
      ]}
    >
      <View style={styles.switcher}>
        <IconButton
          icon="chevron-left"
          variant="glass"
          label={t('earlier')}
          disabled={!earlierWeek}
          onPress={() => onShow(earlierWeek ?? undefined)}
        />
        <View accessible aria-live="polite" style={styles.week}>
          {!isPast && (
            <Text variant="strong" color="onSolid" center>
              {t('thisWeek')}
            </Text>
          )}
          {weekStart ? (
            <Text variant={isPast ? 'strong' : 'secondary'} color="onSolid" center>
              {format.week(weekStart)}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="chevron-right"
          variant="glass"
          label={t('later')}
          disabled={!laterWeek}
          onPress={() => onShow(laterWeek ?? undefined)}
        />
      </View>
    </Hero>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  // Keeps its height without the button, so that the arrows stay under the finger.
  action: { minHeight: size.touch },
  switcher: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  week: { flex: 1 },
}));
