import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { Avatar } from '@/components/layout/Avatar';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { makeStyles, useIsLargeText } from '@/lib/theme';
import type { Child } from '@/schemas/children';

import { OutcomeCounts } from './OutcomeCounts';
import { RecentDays } from './RecentDays';

type Props = { child: Child };

export function ChildCard({ child }: Props) {
  const styles = useStyles();
  const largeText = useIsLargeText();
  const { t } = useTranslation('children');
  const format = useFormat();
  const { id, name, lastStudiedAt, lockedUntil } = child;

  return (
    <Card aria-label={name} style={styles.card}>
      <View style={styles.head}>
        {!largeText && <Avatar name={name} />}
        <View style={styles.titles}>
          <Text role="heading" variant="cardTitle">
            {name}
          </Text>
          <Text variant="secondary" color="muted">
            {lastStudiedAt
              ? t('card.lastStudied', { day: format.relativeDay(lastStudiedAt) })
              : t('card.neverStudied')}
          </Text>
        </View>
        <IconButton
          icon="edit-2"
          variant="soft"
          label={t('card.edit', { name })}
          onPress={() => router.navigate(`/parent/children/${id}`)}
        />
      </View>
      {lockedUntil ? (
        <Notice
          tone="amber"
          icon="lock"
          title={t('card.locked', { time: format.time(lockedUntil) })}
          message={t('card.lockAdvice')}
        />
      ) : null}
      <OutcomeCounts
        alone={child.aloneCount}
        help={child.helpCount}
        unfinished={child.abandonedCount}
      />
      {lastStudiedAt ? (
        <>
          <View style={styles.rule} />
          <RecentDays days={child.recentDays} />
          <Button
            compact
            variant="soft"
            icon="message-circle"
            label={t('card.sessions')}
            aria-label={t('card.sessionsOf', { name })}
            onPress={() =>
              router.navigate({ pathname: '/parent/sessions', params: { childId: id } })
            }
          />
        </>
      ) : null}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { flexGrow: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
  rule: { height: 1, marginTop: 'auto', backgroundColor: colors.divider },
}));
