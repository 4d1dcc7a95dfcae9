import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Button } from '@/components/forms/Button';
import { CardGrid } from '@/components/layout/CardGrid';
import { Hero } from '@/components/layout/Hero';
import { Screen } from '@/components/layout/Screen';
import { useIsTablet } from '@/lib/theme';
import { useRefresh } from '@/lib/useRefresh';
import { familyQuery, useFamily } from '@/modules/auth/data/useFamily';
import { PlanReminder } from '@/modules/billing/ui/PlanReminder';
import { NotificationInvitation } from '@/modules/notifications/ui/NotificationInvitation';
import { alertsQuery } from '@/modules/transcripts/data/useAlerts';
import { SafetyAlerts } from '@/modules/transcripts/ui/SafetyAlerts';

import { childrenQuery, useChildren } from '../data/useChildren';
import { familyTotals } from '../logic/totals';
import { ChildCard } from './ChildCard';
import { HandOverButton } from './HandOverButton';
import { SignInGuide } from './SignInGuide';

const SHOWN = [childrenQuery.queryKey, alertsQuery.queryKey, familyQuery.queryKey];

export function ChildrenScreen() {
  const { t } = useTranslation('children');
  const isTablet = useIsTablet();
  const query = useChildren();
  const name = useFamily().data?.displayName;
  const refresh = useRefresh(SHOWN);
  const totals = query.data?.length ? familyTotals(query.data) : undefined;
  const addChild = {
    label: t('add'),
    icon: 'plus',
    onPress: () => router.navigate('/parent/children/new'),
  } as const;

  const hero = (
    <Hero
      overline={name && t('greeting', { name })}
      title={t('title')}
      subtitle={query.data?.length === 0 ? t('welcome') : undefined}
      actions={
        totals && (
          <>
            {isTablet && <HandOverButton />}
            <Button {...addChild} variant="glass" compact />
          </>
        )
      }
      stats={
        totals && [
          { icon: 'message-circle', value: totals.sessions, label: t('totals.sessions') },
          { icon: 'star', value: totals.alone, label: t('totals.alone') },
          { icon: 'life-buoy', value: totals.help, label: t('totals.help') },
        ]
      }
    >
      {totals && !isTablet && <HandOverButton />}
    </Hero>
  );

  return (
    <Screen hero={hero} width="wide" onRefresh={refresh}>
      <SafetyAlerts />
      <QueryView
        query={query}
        isEmpty={(children) => children.length === 0}
        empty={
          <EmptyState
            scene="children"
            title={t('empty.title')}
            message={t('empty.message')}
            action={addChild}
          />
        }
      >
        {(children) => (
          <>
            <PlanReminder />
            <NotificationInvitation />
            <CardGrid>
              {children.map((child) => (
                <ChildCard key={child.id} child={child} />
              ))}
            </CardGrid>
            {children.some(({ lastStudiedAt }) => !lastStudiedAt) && <SignInGuide />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
