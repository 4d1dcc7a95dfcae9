import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Mark } from '@/components/art/Mark';
import { IconButton } from '@/components/forms/IconButton';
import { Backdrop } from '@/components/layout/Backdrop';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';
import { goBack } from '@/lib/navigation';
import { makeStyles, useIsTablet } from '@/lib/theme';

import { isSubscribed, type Plan } from '../logic/plan';
import { usePlanSummary } from './usePlanSummary';

type Props = { plan: Plan };

export function SubscriptionHero({ plan }: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['billing', 'common']);
  const summary = usePlanSummary(plan);
  const isTablet = useIsTablet();
  return (
    <Backdrop gradient="violet">
      <View style={styles.close}>
        <IconButton
          icon="x"
          variant="glass"
          label={t('common:close')}
          onPress={() => goBack('/parent/settings')}
        />
      </View>
      <Column style={[styles.hero, isTablet && styles.roomy]}>
        <Mark size={isTablet ? 112 : 76} />
        <Text role="heading" variant="title" color="onSolid" center style={styles.title}>
          {t(isSubscribed(plan) ? 'subscribed.headline' : 'headline')}
        </Text>
        <Text color="onSolid" center>
          {summary}
        </Text>
      </Column>
    </Backdrop>
  );
}

const useStyles = makeStyles(({ space }) => ({
  close: { position: 'absolute', zIndex: 1, top: space.md, right: space.lg },
  hero: { alignItems: 'center', gap: space.xs, padding: space.xl },
  roomy: { paddingVertical: space.xl * 2 },
  title: { marginTop: space.xs },
}));
