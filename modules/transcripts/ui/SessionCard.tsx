import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { keepFormulasWhole } from '@/components/chat/formulas';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import { makeStyles } from '@/lib/theme';
import type { SessionDetails } from '@/schemas/transcripts';

import { SessionPills } from './SessionPills';

type Props = { session: SessionDetails; when: string; selected?: boolean; onPress: () => void };

export function SessionCard({ session, when, selected, onPress }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('transcripts');
  const subjectName = useSubjectName();
  return (
    <Card onPress={onPress} style={[styles.card, selected && styles.selected]}>
      <View style={styles.head}>
        <SubjectDrawing subjectKey={session.subject.key} size={40} />
        <View style={styles.names}>
          <Text variant="label" numberOfLines={1}>
            {session.childName}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {subjectName(session.subject)}
          </Text>
        </View>
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.3}>
          {when}
        </Text>
        <Icon name="chevron-right" size={18} color="muted" />
      </View>
      <Text variant="strong" numberOfLines={3} style={styles.question}>
        {keepFormulasWhole(session.question) || t('noQuestion')}
      </Text>
      <SessionPills session={session} />
    </Card>
  );
}

const useStyles = makeStyles(({ tones, space }) => ({
  card: { flexGrow: 1, gap: space.sm },
  selected: { boxShadow: `inset 0 0 0 2px ${tones.green.ink}` },
  head: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1, marginLeft: space.md, marginRight: space.sm },
  question: { flexGrow: 1 },
}));
