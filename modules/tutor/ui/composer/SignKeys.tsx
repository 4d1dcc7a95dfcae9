import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import { Disc } from '@/components/layout/Disc';
import { Text } from '@/components/Text';
import { useServices } from '@/lib/services';
import { makeStyles, useTheme } from '@/lib/theme';
import type { SubjectKey } from '@/schemas/subjects';

import { SIGNS, signsFor } from '../../logic/signs';

type Props = { subjectKey: SubjectKey | null; onPress: (sign: string) => void };

export function SignKeys({ subjectKey, onPress }: Props) {
  const styles = useStyles();
  const { colors, radius } = useTheme();
  const { t } = useTranslation('tutor');
  const { haptics } = useServices();
  const names = signsFor(subjectKey);
  if (names.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('composer.signs')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.keys}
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
          <Disc size={40} radius={radius.control} fill={colors.quiet}>
            <Text variant="header" allowFontScaling={false}>
              {/* A raised or lowered digit is a speck unless it has something to lean on. */}
              {/\p{No}/u.test(SIGNS[name]) && (
                <Text color="muted" allowFontScaling={false}>
                  x
                </Text>
              )}
              {SIGNS[name]}
            </Text>
          </Disc>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ size }) => ({
  keys: { flexGrow: 0 },
  key: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
}));
