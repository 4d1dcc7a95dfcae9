import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { CardGrid } from '@/components/layout/CardGrid';
import { CardStack } from '@/components/layout/CardStack';
import { Screen } from '@/components/layout/Screen';
import { useRefresh } from '@/lib/useRefresh';
import { summaryFilterSchema } from '@/schemas/summary';

import { SUMMARY_KEY, useWeekSummary } from '../data/useWeekSummary';
import { ByChild } from './ByChild';
import { BySubject } from './BySubject';
import { NeededHelp } from './NeededHelp';
import { OutcomeChart } from './OutcomeChart';
import { SummaryHero } from './SummaryHero';
import { WeekChange } from './WeekChange';

const SHOWN = [SUMMARY_KEY];

const showWeek = (week: string | undefined) => router.setParams({ week });

export function SummaryScreen() {
  const { t } = useTranslation('summary');
  const params = useLocalSearchParams<{ week?: string }>();
  const week = summaryFilterSchema.shape.weekStart.safeParse(params.week).data;
  const query = useWeekSummary(week);
  const refresh = useRefresh(SHOWN);
  const isPast = Boolean(query.data?.laterWeek);
  const quiet = isPast ? 'quietWeek' : 'notYet';

  return (
    <Screen
      gradient="blue"
      width="wide"
      onRefresh={refresh}
      hero={<SummaryHero week={week} summary={query.data} onShow={showWeek} />}
    >
      <QueryView
        query={query}
        isEmpty={({ total }) => total.sessions === 0}
        empty={
          <EmptyState
            scene="week"
            title={t(`${quiet}.title`)}
            message={t(`${quiet}.message`)}
            action={{
              label: t(`${quiet}.action`),
              variant: 'soft',
              onPress: () => (isPast ? showWeek(undefined) : router.navigate('/parent')),
            }}
          />
        }
      >
        {(summary) => (
          <>
            <CardGrid>
              <CardStack key="week">
                <OutcomeChart tally={summary.total} />
                <WeekChange summary={summary} />
              </CardStack>
              <CardStack key="parts">
                <ByChild summary={summary} />
                <BySubject summary={summary} />
              </CardStack>
            </CardGrid>
            {summary.neededHelp.length > 0 && <NeededHelp sessions={summary.neededHelp} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
