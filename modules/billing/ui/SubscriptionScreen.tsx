import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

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

// On a shorter phone the price goes first, or it would lie below the fold.
const ROOM_FOR_BOTH_CARDS = 720;

export function SubscriptionScreen() {
  const { t } = useTranslation('billing');
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < ROOM_FOR_BOTH_CARDS;
  const query = useFamily();
  const plan = query.data && planOf(query.data);

  return (
    <Screen
      gradient="violet"
      hero={plan && <SubscriptionHero plan={plan} />}
      header={!plan && <Header title={t('title')} back="/parent/settings" />}
    >
      <QueryView query={query}>
        {(family) => {
          const subscribed = isSubscribed(planOf(family));
          const cards = [
            <Benefits key="benefits" />,
            subscribed ? <Subscribed key="plan" /> : <Offer key="plan" />,
          ];
          return (
            <>
              <CardGrid>{subscribed || isShort ? cards.reverse() : cards}</CardGrid>
              <SmallPrint />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
