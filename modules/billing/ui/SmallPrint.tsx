import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { useLinks } from '@/components/useLinks';
import { makeStyles } from '@/lib/theme';

export function SmallPrint() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const { openLegalPage } = useLinks();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map((page) => (
        <Button
          key={page}
          compact
          variant="plain"
          tone="grey"
          icon="external-link"
          label={t(page)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -space.sm },
}));
