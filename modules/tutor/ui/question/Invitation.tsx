import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TutorFace } from '@/components/art/TutorFace';
import { IconButton } from '@/components/forms/IconButton';
import { Text } from '@/components/Text';
import { useLocale } from '@/lib/i18n';
import { makeStyles, useIsLargeText } from '@/lib/theme';

import { useReadAloud } from '../../data/useReadAloud';

/** The tutor asks for the question, aloud too for a child who barely reads. */
export function Invitation() {
  const styles = useStyles();
  const largeText = useIsLargeText();
  const { t } = useTranslation('tutor');
  const language = useLocale();
  const { readingId, toggle } = useReadAloud();
  const [question, ways] = [t('ask.invitation'), t('ask.ways')];

  return (
    <View style={styles.row}>
      {!largeText && <TutorFace size={56} />}
      <View style={styles.words}>
        <Text variant="cardTitle">{question}</Text>
        <Text variant="secondary" color="muted">
          {ways}
        </Text>
      </View>
      <IconButton
        icon={readingId ? 'stop-circle' : 'volume-2'}
        label={t(readingId ? 'listen.stop' : 'listen.start')}
        variant="soft"
        tone="green"
        onPress={() => toggle({ id: 'invitation', text: `${question} ${ways}`, language })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.xs },
  words: { flex: 1 },
}));
