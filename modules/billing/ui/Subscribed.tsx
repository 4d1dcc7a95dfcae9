import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { Card } from '@/components/layout/Card';
import { IconDisc } from '@/components/layout/IconDisc';
import { Text } from '@/components/Text';
import { goBack } from '@/lib/navigation';
import { makeStyles } from '@/lib/theme';

import { ManageButton } from './ManageButton';

export function Subscribed() {
  const styles = useStyles();
  const { t } = useTranslation('billing');
  return (
    <Card style={styles.card}>
      <View style={styles.news}>
        <IconDisc icon="check" size={56} />
        <Text role="heading" variant="header" center>
          {t('subscribed.title')}
        </Text>
        <Text color="muted" center>
          {t('subscribed.message')}
        </Text>
      </View>
      <Button
        tone="violet"
        label={t('subscribed.done')}
        onPress={() => goBack('/parent/settings')}
      />
      <ManageButton />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { flexGrow: 1 },
  news: { flexGrow: 1, alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
}));
