import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles, useIsLargeText, useTheme, type Tone } from '@/lib/theme';

type Props = { picture: ReactNode; label: string; hint?: string; tone?: Tone; onPress: () => void };

/** A large answer to "who are you?". */
export function PersonButton({ picture, label, hint, tone = 'grey', onPress }: Props) {
  const styles = useStyles();
  const largeText = useIsLargeText();
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor }]}>
      {picture}
      <View style={styles.texts}>
        <Text variant="cardTitle">{label}</Text>
        {hint ? (
          <Text variant="secondary" color={tone} onTint>
            {hint}
          </Text>
        ) : null}
      </View>
      {!largeText && <Icon name="chevron-right" color={tone} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  button: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
}));
