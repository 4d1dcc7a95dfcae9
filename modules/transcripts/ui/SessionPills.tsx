import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutcomeBadge } from '@/components/feedback/OutcomeBadge';
import { Pill } from '@/components/feedback/Pill';
import { useFormat } from '@/lib/i18n/useFormat';
import { makeStyles } from '@/lib/theme';
import type { SessionDetails } from '@/schemas/transcripts';

import { attemptsMade } from '../logic/session-facts';

type Props = { session: SessionDetails; withMinutes?: boolean };

export function SessionPills({ session, withMinutes }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('transcripts');
  const format = useFormat();
  const count = attemptsMade(session);
  return (
    <View style={styles.pills}>
      {session.outcome ? (
        <OutcomeBadge outcome={session.outcome} />
      ) : (
        <Pill tone="blue" icon="message-circle" label={t('stillGoing')} />
      )}
      <Pill icon="edit-3" label={count > 0 ? t('attempts', { count }) : t('noAttempts')} />
      {withMinutes && <Pill icon="clock" label={format.duration(session.minutes)} />}
      {session.flagged && <Pill tone="red" icon="alert-triangle" label={t('flagged')} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
