import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/feedback/QueryView';
import { CardGrid } from '@/components/layout/CardGrid';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { makeStyles } from '@/lib/theme';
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
  const styles = useStyles();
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
              <View key="family" style={styles.column}>
                <FamilyGroup family={family} />
                <NotificationsGroup family={family} />
              </View>
              <View key="parent" style={styles.column}>
                <AccountGroup family={family} />
                <HelpGroup />
                <LeavingGroup family={family} />
              </View>
            </CardGrid>
          </>
        )}
      </QueryView>
      {!query.data && <LeavingGroup />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({ column: { gap: space.lg } }));
