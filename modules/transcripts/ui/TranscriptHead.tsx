import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { keepFormulasWhole } from '@/components/chat/formulas';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import { makeStyles } from '@/lib/theme';
import type { Transcript } from '@/schemas/transcripts';

import { SafetyGuidance } from './SafetyGuidance';
import { SessionPills } from './SessionPills';

type Props = { transcript: Transcript };

export function TranscriptHead({ transcript: { session, messages } }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('transcripts');
  const subjectName = useSubjectName();
  const worrying = messages.findLast(({ safety }) => safety === 'self_harm');

  return (
    <View style={styles.head}>
      {worrying && <SafetyGuidance sessionId={session.id} messageId={worrying.id} />}
      <Card aria-label={t('question')}>
        <View style={styles.subject}>
          <SubjectDrawing subjectKey={session.subject.key} size={36} />
          <Text variant="label" color="muted" style={styles.subjectName}>
            {subjectName(session.subject)}
          </Text>
        </View>
        <Text selectable variant="cardTitle">
          {keepFormulasWhole(session.question) || t('noQuestion')}
        </Text>
        <SessionPills withMinutes session={session} />
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  head: { gap: space.md },
  subject: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  subjectName: { flex: 1 },
}));
