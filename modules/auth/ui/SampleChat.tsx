import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

/** Shows in two lines what the tutor does: it answers a question with a smaller one. */
export function SampleChat() {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  return (
    <View style={styles.chat}>
      <View style={[styles.bubble, styles.question]}>
        <Text variant="strong" color="onSolid">
          {t('welcome.sampleQuestion')}
        </Text>
      </View>
      <View style={[styles.bubble, styles.reply]}>
        <Text color="onSolid">{t('welcome.sampleReply')}</Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  chat: {
    width: '100%',
    maxWidth: 310,
    gap: space.sm,
    marginTop: space.xl,
    marginBottom: space.sm,
  },
  bubble: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.bubble },
  question: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: tones.blue.solid,
  },
  reply: {
    maxWidth: '80%',
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: colors.glassEdge,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.glass,
  },
}));
