import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MessageList } from '@/components/chat/MessageList';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Avatar } from '@/components/layout/Avatar';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { isApiError } from '@/lib/api';
import { useFormat } from '@/lib/i18n/useFormat';

import { useTranscript } from '../data/useTranscript';
import { TranscriptHead } from './TranscriptHead';

type Props = { id: string; back?: Href };

export function TranscriptView({ id, back }: Props) {
  const { t } = useTranslation('transcripts');
  const format = useFormat();
  const query = useTranscript(id);
  const gone = isApiError(query.error, 'not_found');
  const session = gone ? undefined : query.data?.session;

  return (
    <Screen
      scroll={!session}
      header={
        <Header
          back={back}
          leading={session && <Avatar name={session.childName} size={36} />}
          title={session?.childName ?? t('transcript')}
          subtitle={session && format.dateTime(session.startedAt)}
        />
      }
    >
      {gone ? (
        <EmptyState
          scene="lost"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{ label: t('gone.action'), onPress: () => router.dismissTo('/parent/sessions') }}
        />
      ) : (
        <QueryView query={query}>
          {(transcript) => (
            <MessageList
              reader="parent"
              sessionId={id}
              childName={transcript.session.childName}
              messages={transcript.messages}
              header={<TranscriptHead transcript={transcript} />}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
