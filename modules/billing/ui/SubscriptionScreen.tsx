import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/feedback/QueryView';
import { CardGrid } from '@/components/layout/CardGrid';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useFamily } from '@/modules/auth/data/useFamily';

import { isSubscribed, planOf } from '../logic/plan';
import { Benefits } from './Benefits';
import { Offer } from './Offer';
import { SmallPrint } from './SmallPrint';
import { Subscribed } from './Subscribed';
import { SubscriptionHero } from './SubscriptionHero';

export function SubscriptionScreen() {
  const { t } = useTranslation('billing');
  const query = useFamily();
  const plan = query.data && planOf(query.data);

  return (
    <Screen
      gradient="violet"
      hero={plan && <SubscriptionHero plan={plan} />}
      header={!plan && <Header title={t('title')} back="/parent/settings" />}
    >
      <QueryView query={query}>
        {(family) => (
          <>
            <CardGrid>
              <Benefits key="benefits" />
              {isSubscribed(planOf(family)) ? <Subscribed key="plan" /> : <Offer key="plan" />}
            </CardGrid>
            <SmallPrint />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
