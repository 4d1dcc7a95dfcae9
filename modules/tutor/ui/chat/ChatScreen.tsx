import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/feedback/QueryView';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';

import { useChat } from '../../data/useChat';
import { TutorChat } from './TutorChat';

export function ChatScreen() {
  const { t } = useTranslation('chat');
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const chat = useChat(sessionId);
  if (chat.data) return <TutorChat key={sessionId} chat={chat.data} />;

  return (
    <Screen header={<Header title={t('conversation')} back="/child" />}>
      <QueryView query={chat}>{() => null}</QueryView>
    </Screen>
  );
}
