import { Stack } from 'expo-router';

import { AppFrame } from '@/components/layout/AppFrame';
import { useSignIn } from '@/state/sign-in';

import { useFamily } from '../data/useFamily';

/** One area is open at a time. The router drops the others' screens and history. */
export function RootNavigator() {
  const role = useSignIn(({ person }) => person?.role);
  const consented = useFamily().data?.consented;
  const area = role === 'parent' && consented === false ? 'consent' : (role ?? 'index');

  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={area === 'index'} redirectTo={area}>
          <Stack.Screen name="index" />
          <Stack.Screen name="sign-in/parent" />
          <Stack.Screen name="sign-in/child" />
          <Stack.Screen name="sign-in/pin" />
        </Stack.Protected>
        {['consent', 'parent', 'child'].map((name) => (
          <Stack.Protected key={name} guard={area === name} redirectTo={area}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
    </AppFrame>
  );
}
