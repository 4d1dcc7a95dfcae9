import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardGrid } from '@/components/layout/CardGrid';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { makeStyles } from '@/lib/theme';
import { SessionCard } from '@/modules/transcripts/ui/SessionCard';
import type { SessionDetails } from '@/schemas/transcripts';

type Props = { sessions: SessionDetails[] };

export function NeededHelp({ sessions }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('summary');
  const format = useFormat();
  return (
    <View role="group" aria-label={t('neededHelp.title')} style={styles.section}>
      <View>
        <Text role="heading" variant="header">
          {t('neededHelp.title')}
        </Text>
        <Text variant="secondary" color="muted">
          {t('neededHelp.note')}
        </Text>
      </View>
      <CardGrid>
        {sessions.map((session) => (
          <SessionCard
            key={session.id}
            session={session}
            when={format.weekday(session.startedAt)}
            onPress={() => router.navigate(`/parent/transcript/${session.id}`)}
          />
        ))}
      </CardGrid>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ section: { gap: space.md, marginTop: space.sm } }));
