import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/forms/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

type Props = { sessionId: string };

/** Warns that a new question ends the open one, and leads back to it. */
export function StillOpenNote({ sessionId }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('tutor', { keyPrefix: 'ask' });
  return (
    <Touchable style={styles.note} onPress={() => router.replace(`/child/chat/${sessionId}`)}>
      <Text variant="secondary" color="blue" onTint style={styles.words}>
        {t('stillOpen')}{' '}
        <Text variant="label" color="blue" onTint>
          {t('goBack')}
        </Text>
      </Text>
      <Icon name="chevron-right" color="blue" onTint />
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones, space, radius }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: tones.blue.tint,
  },
  words: { flex: 1 },
}));
