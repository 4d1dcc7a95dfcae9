import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceSheet } from '@/components/feedback/ChoiceSheet';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { Touchable } from '@/components/forms/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import { LESSON_LANGUAGES } from '@/schemas/languages';

import { chooseLessonLanguage, useLessonLanguage } from '../../data/useLessonLanguage';
import { LANGUAGE_NAMES } from '../../logic/lesson-languages';

type Props = { roomy: boolean; listening: boolean; onPress: () => unknown };

const LANGUAGES = LESSON_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** The microphone, joined to the language that it listens in. */
export function DictationButtons({ roomy, listening, onPress }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('tutor', { keyPrefix: 'dictation' });
  const language = useLessonLanguage();
  const code = language.toUpperCase();
  const [choosing, setChoosing] = useState(false);

  const microphone = listening
    ? ({ icon: 'square', label: t('stop'), variant: 'solid', tone: 'red' } as const)
    : ({ icon: 'mic', label: t('start'), variant: 'soft', tone: 'blue' } as const);

  return (
    <View style={[styles.pair, roomy && styles.roomy]}>
      {roomy ? (
        <Button {...microphone} onPress={onPress} style={styles.speak} />
      ) : (
        <IconButton {...microphone} onPress={onPress} />
      )}
      <View style={styles.rule} />
      <Touchable
        aria-label={`${t('language')}: ${LANGUAGE_NAMES[language]} (${code})`}
        disabled={listening}
        onPress={() => setChoosing(true)}
        style={styles.language}
      >
        <Text variant="caption" color="blue" onTint>
          {code}
        </Text>
        <Icon name="chevron-down" size={12} color="blue" onTint />
      </Touchable>
      <ChoiceSheet
        visible={choosing}
        title={t('language')}
        options={LANGUAGES}
        value={language}
        onChange={chooseLessonLanguage}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, size }) => ({
  pair: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: tones.blue.tint },
  roomy: { flexGrow: 1, borderRadius: radius.control },
  speak: { flexGrow: 1, paddingHorizontal: space.sm },
  rule: { width: 1, marginVertical: space.md, backgroundColor: colors.outline },
  language: {
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
}));
