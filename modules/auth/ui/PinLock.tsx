import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SceneDrawing } from '@/components/art/SceneDrawing';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Button } from '@/components/forms/Button';
import { Text } from '@/components/Text';
import { goBack } from '@/lib/navigation';
import { makeStyles } from '@/lib/theme';

import { asClock } from '../logic/clock';

type Props = { secondsLeft: number };

export function PinLock({ secondsLeft }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  useAnnouncement(t('pin.lockedTitle'));

  return (
    <>
      <View role="alert" style={styles.reason}>
        <SceneDrawing scene="locked" size={130} />
        <Text role="heading" variant="header" center>
          {t('pin.lockedTitle')}
        </Text>
        <Text color="muted" center>
          {t('pin.lockedMessage')}
        </Text>
      </View>
      <View accessible role="timer" style={styles.timer}>
        <Text variant="cardTitle" color="amber" onTint center>
          {t('pin.lockedFor', { time: asClock(secondsLeft) })}
        </Text>
      </View>
      <Button
        compact
        variant="plain"
        label={t('pin.backToNames')}
        onPress={() => goBack('/sign-in/child')}
      />
    </>
  );
}

const useStyles = makeStyles(({ tones, space, radius }) => ({
  reason: { alignItems: 'center', gap: space.xs },
  timer: { padding: space.md, borderRadius: radius.control, backgroundColor: tones.amber.tint },
}));
