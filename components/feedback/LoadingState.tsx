import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { makeStyles, useInk } from '@/lib/theme';

export function LoadingState() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.state}>
      <ActivityIndicator size="large" color={useInk('green')} aria-hidden />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: { flexGrow: 1, justifyContent: 'center', padding: space.xxl * 2 },
}));
