import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

type Props = { locked: boolean; attemptsLeft: number; waiting: boolean; onPress: () => void };

export function ShowMeButton({ locked, attemptsLeft, waiting, onPress }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('tutor', { keyPrefix: 'progress' });

  if (!locked) {
    return (
      <Button
        compact
        icon="unlock"
        variant="soft"
        tone="amber"
        label={t('showMe')}
        disabled={waiting}
        onPress={onPress}
      />
    );
  }
  // Not faded like other disabled buttons, because it has something to say.
  return (
    <View accessible role="button" aria-disabled style={styles.locked}>
      <Icon name="lock" size={16} color="muted" />
      <View style={styles.words}>
        <Text variant="label" color="muted" maxFontSizeMultiplier={1.5}>
          {t('showMe')}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5} style={styles.condition}>
          {t('unlocksAfter', { count: attemptsLeft })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, typography, space, radius, size }) => ({
  locked: {
    minHeight: size.touch,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.quiet,
  },
  words: { flexShrink: 1, alignItems: 'flex-start' },
  condition: { fontFamily: typography.body.fontFamily },
}));
