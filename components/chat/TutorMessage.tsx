import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import { Icon } from '@/components/Icon';
import { makeStyles } from '@/lib/theme';
import type { Message } from '@/schemas/sessions';

import { Caption } from './Caption';
import { needsCare, type Reader } from './chat-message';
import { MessageTime } from './MessageTime';
import { ReplyText } from './ReplyText';
import { FACE_SIZE, TutorBubble } from './TutorBubble';
import { WorkedSolution } from './WorkedSolution';

type Props = {
  message: Message;
  reader: Reader;
  actions?: ReactNode;
  onReport: (message: Message) => void;
};

const HINT_NAMES = [undefined, 'idea', 'step', 'example'] as const;

export function TutorMessage({ message, reader, actions, onReport }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { text, solution, hintLevel } = message;
  const caring = needsCare(message);
  const hint = HINT_NAMES[hintLevel ?? 0];

  return (
    <View role="group" aria-label={t('tutor')}>
      <TutorBubble mood={caring ? 'caring' : solution ? 'happy' : 'curious'}>
        {caring && <Caption icon="heart" tone="blue" label={t('caring')} />}
        {hint && <Caption icon="zap" tone="amber" label={t(`hints.${hint}`)} />}
        {solution ? (
          <WorkedSolution solution={solution} />
        ) : (
          <ReplyText text={text} caring={caring} />
        )}
      </TutorBubble>
      <View style={styles.actions}>
        {reader === 'parent' && (
          <View style={styles.time}>
            <MessageTime message={message} />
          </View>
        )}
        {actions}
        <Touchable
          aria-label={t('report.open')}
          onPress={() => onReport(message)}
          style={styles.report}
        >
          <Icon name="flag" size={15} color="muted" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', paddingLeft: FACE_SIZE + space.md },
  time: { paddingLeft: space.md },
  report: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
}));
