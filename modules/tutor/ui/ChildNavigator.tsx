import { Stack } from 'expo-router';

import { useCatchUp } from '@/lib/useCatchUp';

import { useInterruptedPhoto } from '../data/useDraftPhoto';
import { saveHeldLanguage } from '../data/useLessonLanguage';

export function ChildNavigator() {
  useInterruptedPhoto();
  useCatchUp(saveHeldLanguage);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      {/* A new question turns into its chat where it stands. */}
      <Stack.Screen name="chat/[sessionId]" options={{ animation: 'fade' }} />
    </Stack>
  );
}
