import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Text } from '@/components/Text';
import { isApiError } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { makeStyles } from '@/lib/theme';
import { PIN_LENGTH } from '@/schemas/limits';

type Props = { entered: number; error: Error | null };

export function PinProgress({ entered, error }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const errorMessage = useErrorMessage();
  const triesLeft = isApiError(error, 'wrong_pin') && error.details.triesLeft;
  const problem = triesLeft
    ? t('pin.wrong', { count: triesLeft })
    : error
      ? errorMessage(error)
      : undefined;
  useAnnouncement(problem);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('pin.entered', { entered, length: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index < entered && styles.filled,
              error && entered === 0 && styles.wrong,
            ]}
          />
        ))}
      </View>
      <Text
        role={problem ? 'alert' : undefined}
        variant={problem ? 'label' : 'secondary'}
        color={problem ? 'red' : 'muted'}
        center
      >
        {problem ?? t('pin.forgot')}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, marginTop: space.xs },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: radius.round,
  },
  filled: { borderColor: tones.green.ink, backgroundColor: tones.green.ink },
  wrong: { borderColor: tones.red.ink },
}));
