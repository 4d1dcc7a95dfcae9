import { Stack } from 'expo-router';

export function ParentNavigator() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
