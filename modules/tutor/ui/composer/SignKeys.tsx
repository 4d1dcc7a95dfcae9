import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import { Text } from '@/components/Text';
import { useServices } from '@/lib/services';
import { makeStyles, useTheme } from '@/lib/theme';
import type { SubjectKey } from '@/schemas/subjects';

import { SIGNS, signsFor } from '../../logic/signs';

type Props = { subjectKey: SubjectKey | null; onPress: (sign: string) => void };

export const SignKeys = memo(function SignKeys({ subjectKey, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('tutor');
  const { haptics } = useServices();
  const names = signsFor(subjectKey);
  if (names.length === 0) return null;

  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        role="toolbar"
        aria-label={t('composer.signs')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.keys}
      >
        {names.map((name) => (
          <Touchable
            key={name}
            aria-label={t(`signs.${name}`)}
            style={styles.key}
            onPress={() => {
              haptics.play('selection');
              onPress(SIGNS[name]);
            }}
          >
            <View style={styles.cap}>
              {/* A raised or lowered digit is a speck unless it has something to lean on. */}
              {/\p{No}/u.test(SIGNS[name]) && <View style={styles.base} />}
              <Text variant="header" allowFontScaling={false}>
                {SIGNS[name]}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <LinearGradient
        colors={[`${colors.card}00`, `${colors.card}CC`]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.fade}
      />
    </View>
  );
});

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  frame: { flexShrink: 1 },
  keys: { paddingRight: space.xxl },
  // Hints that the row goes on, however many keys happen to fit.
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 32, pointerEvents: 'none' },
  key: { width: size.touch, height: size.touch, padding: 2 },
  cap: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.quiet,
  },
  base: {
    width: 9,
    height: 11,
    marginRight: 1,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: 2,
  },
}));
