import { useLocalSearchParams } from 'expo-router';

import { TranscriptView } from './TranscriptView';

export function TranscriptScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TranscriptView key={id} id={id} back="/parent/sessions" />;
}
