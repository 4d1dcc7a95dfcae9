import { Stack } from 'expo-router';

import { useInterruptedPhoto } from '../data/useDraftPhoto';

export function ChildNavigator() {
  useInterruptedPhoto();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      {/* A new question turns into its chat where it stands. */}
      <Stack.Screen name="chat/[sessionId]" options={{ animation: 'fade' }} />
    </Stack>
  );
}
