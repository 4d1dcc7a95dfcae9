import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { HoppingDots } from '../HoppingDots';

/** Not announced: the microphone would take the screen reader's voice for the child's. */
export function Listening() {
  const styles = useStyles();
  const { t } = useTranslation('tutor');
  return (
    <View style={styles.row}>
      <HoppingDots tone="red" />
      <Text variant="label" color="red" maxFontSizeMultiplier={1.3}>
        {t('dictation.listening')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingLeft: space.xs,
  },
}));
