import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/feedback/QueryView';
import { CardGrid } from '@/components/layout/CardGrid';
import { CardStack } from '@/components/layout/CardStack';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useRefresh } from '@/lib/useRefresh';
import { familyQuery, useFamily } from '@/modules/auth/data/useFamily';
import { planOf } from '@/modules/billing/logic/plan';
import { PlanCard } from '@/modules/billing/ui/PlanCard';
import { subjectsQuery } from '@/modules/subjects/data/useSubjects';

import { AccountGroup } from './AccountGroup';
import { EmailInvitation } from './EmailInvitation';
import { FamilyGroup } from './FamilyGroup';
import { HelpGroup } from './HelpGroup';
import { LeavingGroup } from './LeavingGroup';
import { NotificationsGroup } from './NotificationsGroup';

const SHOWN = [familyQuery.queryKey, subjectsQuery.queryKey];

export function SettingsScreen() {
  const { t } = useTranslation('dashboard');
  const query = useFamily();
  const refresh = useRefresh(SHOWN);

  return (
    <Screen width="wide" header={<Header title={t('settings')} />} onRefresh={refresh}>
      <QueryView query={query}>
        {(family) => (
          <>
            <PlanCard plan={planOf(family)} />
            {family.email === null && <EmailInvitation />}
            <CardGrid>
              <CardStack key="family">
                <FamilyGroup family={family} />
                <NotificationsGroup family={family} />
              </CardStack>
              <CardStack key="parent">
                <AccountGroup family={family} />
                <HelpGroup />
                <LeavingGroup family={family} />
              </CardStack>
            </CardGrid>
          </>
        )}
      </QueryView>
      {!query.data && <LeavingGroup />}
    </Screen>
  );
}
