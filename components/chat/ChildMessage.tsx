import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/feedback/Pill';
import { Touchable } from '@/components/forms/Touchable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { needsCare, type ChatMessage, type Reader } from './chat-message';
import { MessagePhoto } from './MessagePhoto';
import { MessageTime } from './MessageTime';

type Props = {
  message: ChatMessage;
  reader: Reader;
  name?: string;
  onOpenPhoto: (message: ChatMessage) => void;
};

export function ChildMessage({ message, reader, name, onOpenPhoto }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { text, judged, flagged, inputMode } = message;
  // A phone's screen reader skips a group's name, so the text carries it too.
  const speaker = name ?? t('you');
  const hasPhoto = Boolean(message.imageKey ?? message.photoUri);

  return (
    <View role="group" aria-label={speaker} style={styles.row}>
      <View style={[styles.bubble, hasPhoto && styles.withPhoto]}>
        {hasPhoto && (
          <Touchable aria-label={t('photo.open')} onPress={() => onOpenPhoto(message)}>
            <MessagePhoto message={message} fit="cover" style={styles.photo} />
          </Touchable>
        )}
        {text ? (
          <Text selectable accessibilityHint={speaker} color="onSolid" style={styles.text}>
            {text}
          </Text>
        ) : null}
      </View>
      {reader === 'parent' ? (
        <View style={styles.notes}>
          {flagged && <Pill tone="red" icon="alert-triangle" label={t('flagged')} />}
          {judged === 'correct' && <Pill tone="green" icon="check" label={t('correct')} />}
          {judged === 'incorrect' && <Pill tone="amber" icon="x" label={t('incorrect')} />}
          {inputMode === 'voice' && <Pill icon="mic" label={t('dictated')} />}
          <MessageTime message={message} />
        </View>
      ) : (
        flagged && !needsCare(message) && <Pill tone="amber" icon="shield" label={t('refused')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  row: { alignItems: 'flex-end', gap: space.xs, paddingBottom: space.lg },
  bubble: {
    maxWidth: '80%',
    padding: space.xs,
    borderRadius: radius.bubble,
    borderBottomRightRadius: space.xs,
    backgroundColor: tones.blue.solid,
  },
  withPhoto: { width: 248 },
  // A fixed height, so that the list doesn't jump when the photo loads.
  photo: { height: 180, borderRadius: radius.card, backgroundColor: colors.quiet },
  text: { paddingHorizontal: space.md, paddingVertical: space.sm },
  notes: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
}));
